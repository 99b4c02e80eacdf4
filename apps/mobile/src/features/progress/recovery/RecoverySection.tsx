import { getTrailingRange } from '@muster/core/lib/dates';
import { ScrollView } from 'react-native';
import { screenContentStyle } from '../../../components/ui/Screen';
import { selectToday } from '../../../store/app-slice';
import { useAppSelector } from '../../../store/hooks';
import { selectReadinessInputs } from '../../readiness/selectors';
import { selectFatigue } from '../selectors';
import { FatigueWatchCard } from './FatigueWatchCard';
import { NightlyTrends } from './NightlyTrends';
import { ReadinessTrendCard } from './ReadinessTrendCard';

export function RecoverySection({ dayCount }: { dayCount: number }) {
  const today = useAppSelector(selectToday);
  const inputs = useAppSelector(selectReadinessInputs);
  const fatigue = useAppSelector(selectFatigue);
  const range = getTrailingRange(today, dayCount);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={screenContentStyle}>
      <ReadinessTrendCard range={range} inputs={inputs} />
      <FatigueWatchCard fatigue={fatigue} />
      <NightlyTrends evidence={fatigue.evidence} range={range} metrics={inputs.metrics} />
    </ScrollView>
  );
}
