import { formatLongDate } from '@muster/core/lib/dates';
import { router } from 'expo-router';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { RecordedActivities } from '../activities/RecordedActivities';
import { DeviceBanner } from '../devices/DeviceBanner';
import { FuelRemainingCard } from '../fuel/FuelRemainingCard';
import { FatigueNotice } from '../progress/FatigueNotice';
import { SyncProblemCard } from '../sync/SyncProblemCard';
import { ReadinessCard } from './ReadinessCard';
import { TrainingSection } from './TrainingSection';

export function TodayScreen() {
  const today = useAppSelector(selectToday);
  return (
    <Screen
      eyebrow={formatLongDate(today)}
      title="Today"
      action={
        <IconButton
          isRaised
          icon="person-outline"
          size={22}
          label="Profile"
          onPress={() => router.push('/profile')}
        />
      }
    >
      <DeviceBanner />
      <ReadinessCard />
      <FatigueNotice />
      <TrainingSection />
      <RecordedActivities />
      <SyncProblemCard />
      <FuelRemainingCard />
    </Screen>
  );
}
