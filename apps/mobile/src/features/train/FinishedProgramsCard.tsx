import { sortBy } from '@muster/core/lib/arrays';
import { formatDate } from '@muster/core/lib/dates';
import type { Enrollment } from '@muster/core/training/enrollment';
import { router } from 'expo-router';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useAppSelector } from '../../store/hooks';
import { DividedList } from '../programs/DividedList';
import { selectEnrollments, selectProgramTitle } from '../programs/selectors';

function FinishedRow({ enrollment }: { enrollment: Enrollment }) {
  const title = useAppSelector((state) => selectProgramTitle(state, enrollment.programId));
  return (
    <ListRow
      icon="trophy-outline"
      title={title}
      subtitle={formatDate(enrollment.endDate ?? enrollment.startDate, 'D MMM YYYY')}
      onPress={() => router.push(`/results/${enrollment.id}`)}
    />
  );
}

export function FinishedProgramsCard() {
  const finished = useAppSelector(selectEnrollments).filter(({ status }) => status === 'completed');
  if (finished.length === 0) return null;

  const newestFirst = sortBy(finished, ({ endDate, startDate }) => endDate ?? startDate).reverse();
  return (
    <Card label="Finished" gap="sm">
      <DividedList>
        {newestFirst.map((enrollment) => (
          <FinishedRow key={enrollment.id} enrollment={enrollment} />
        ))}
      </DividedList>
    </Card>
  );
}
