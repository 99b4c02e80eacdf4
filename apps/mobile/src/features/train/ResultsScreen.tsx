import type { Enrollment } from '@muster/core/training/enrollment';
import { useLocalSearchParams } from 'expo-router';
import { goBack } from '../../components/navigation';
import { EmptyState } from '../../components/ui/EmptyState';
import { LoadingState } from '../../components/ui/LoadingState';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectEnrollments } from '../programs/selectors';
import { useProgram } from '../programs/use-program';
import { ProgramResults } from './ProgramResults';

function EnrollmentResults({ enrollment }: { enrollment: Enrollment }) {
  const { program, ...loading } = useProgram(enrollment.programId);
  if (!program) return <LoadingState {...loading} />;
  return <ProgramResults program={program} enrollment={enrollment} />;
}

export function ResultsScreen() {
  const { enrollmentId } = useLocalSearchParams<{ enrollmentId: string }>();
  const enrollment = useAppSelector(selectEnrollments).find(({ id }) => id === enrollmentId);

  return (
    <Screen title="Your results" onBack={goBack}>
      {enrollment ? (
        <EnrollmentResults enrollment={enrollment} />
      ) : (
        <EmptyState
          icon="search-outline"
          title="No such program"
          message="Go back to your plan, which lists the programs that you have finished."
        />
      )}
    </Screen>
  );
}
