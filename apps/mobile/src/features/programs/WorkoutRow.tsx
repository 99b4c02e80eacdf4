import type { Workout } from '@muster/core/catalogue/workout';
import { joinDetails } from '@muster/core/lib/text';
import type { Prescription } from '@muster/core/training/prescription';
import type { ReactNode } from 'react';
import { Badge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { summarizeWorkout } from './descriptions';

interface WorkoutRowProps {
  prescription: Prescription;
  /** Appended to the workout's summary. */
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

function WorkoutBadge({ isTest, isKey }: Pick<Workout, 'isTest' | 'isKey'>) {
  if (isKey) return <Badge label="Key" tone="accent" />;
  return isTest ? <Badge label="Test" tone="info" /> : null;
}

export function WorkoutRow({ prescription, detail, ...row }: WorkoutRowProps) {
  const units = useAppSelector(selectUnits);
  return (
    <ListRow
      {...row}
      title={prescription.title}
      subtitle={joinDetails(summarizeWorkout(prescription, units), detail)}
      badge={<WorkoutBadge isTest={prescription.isTest} isKey={prescription.isKey} />}
    />
  );
}
