import { getTrailingRange } from '@muster/core/lib/dates';
import { ScrollView } from 'react-native';
import { screenContentStyle } from '../../../components/ui/Screen';
import { selectToday } from '../../../store/app-slice';
import { useAppSelector } from '../../../store/hooks';
import { selectReadinessInputs } from '../../readiness/selectors';
import { selectFatigue } from '../selectors';
import { BaselineTrendCard } from './BaselineTrendCard';
import { FatigueWatchCard } from './FatigueWatchCard';
import { ReadinessTrendCard } from './ReadinessTrendCard';
import { SleepWeekCard } from './SleepWeekCard';

export function RecoverySection({ dayCount }: { dayCount: number }) {
  const today = useAppSelector(selectToday);
  const inputs = useAppSelector(selectReadinessInputs);
  const fatigue = useAppSelector(selectFatigue);
  const range = getTrailingRange(today, dayCount);
  const { hrv, restingHr, sleep } = fatigue.evidence;

  return (
    <ScrollView tabIndex={0} contentContainerStyle={screenContentStyle}>
      <ReadinessTrendCard range={range} inputs={inputs} />
      <FatigueWatchCard fatigue={fatigue} />
      {hrv ? (
        <BaselineTrendCard field="hrvMs" trend={hrv} range={range} metrics={inputs.metrics} />
      ) : null}
      {restingHr ? (
        <BaselineTrendCard
          field="restingHr"
          trend={restingHr}
          range={range}
          metrics={inputs.metrics}
        />
      ) : null}
      {sleep ? <SleepWeekCard sleep={sleep} /> : null}
    </ScrollView>
  );
}
