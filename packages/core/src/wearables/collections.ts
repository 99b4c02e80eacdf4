import { defineCollection } from '../sync/collection';
import { activityDismissalSchema, activitySchema } from './activity';
import { deviceLinkSchema } from './device-link';

const ACTIVITY_RETENTION_DAYS = 30;

export const wearableCollections = {
  activities: defineCollection({
    schema: activitySchema,
    writePath: '/activities',
    retentionDays: ACTIVITY_RETENTION_DAYS,
    hasReusableIds: true,
    getId: (activity) => activity.id,
    getDate: (activity) => activity.date,
  }),
  // Separate from `activities`, so that a source that revises an activity cannot undo the dismissal.
  activityDismissals: defineCollection({
    schema: activityDismissalSchema,
    writePath: '/activity-dismissals',
    retentionDays: ACTIVITY_RETENTION_DAYS,
    getId: (dismissal) => dismissal.id,
    getDate: (dismissal) => dismissal.date,
  }),
  deviceLinks: defineCollection({
    schema: deviceLinkSchema,
    hasReusableIds: true,
    getId: (link) => link.source,
  }),
};
