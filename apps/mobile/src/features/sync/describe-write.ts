import { formatDate } from '@muster/core/lib/dates';
import type { CollectionName } from '@muster/core/sync/collections';
import type { Write } from '../../sync/queue-entry';

const COLLECTION_LABELS: Record<CollectionName, string> = {
  metrics: 'Sleep and recovery',
  metricExclusions: 'A night set aside',
  logs: 'Workout',
  maxes: 'Max',
  benchmarks: 'Benchmark',
  enrollments: 'Program',
  activities: 'Recorded activity',
  activityDismissals: 'Hidden activity',
  deviceLinks: 'Device',
  mealLogs: 'Meal',
  macroTargets: 'Fuel target',
  favorites: 'Favourite recipe',
  mealPlanEntries: 'Meal plan',
  shoppingItems: 'Shopping list',
};

export function describeWrite(write: Write): string {
  if (write.kind === 'profile') return 'Profile';
  if (write.kind === 'records') return COLLECTION_LABELS[write.collection];

  const { title, date, isDeleted } = write.version;
  return `${isDeleted ? 'Deleted workout' : title || 'Workout'}, ${formatDate(date)}`;
}
