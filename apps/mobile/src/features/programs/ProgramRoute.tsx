import type { Program } from '@muster/core/catalogue/program';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack } from '../../components/navigation';
import { LoadingState } from '../../components/ui/LoadingState';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectProgramTitle } from './selectors';
import { useProgram } from './use-program';

/** Renders a screen for the route's `programId` once that program is available. */
export function ProgramRoute({ children }: { children: (program: Program) => ReactNode }) {
  const { programId } = useLocalSearchParams<{ programId: string }>();
  const title = useAppSelector((state) => selectProgramTitle(state, programId));
  const { program, ...loading } = useProgram(programId);

  if (program) return children(program);
  return (
    <Screen title={title} onBack={goBack}>
      <LoadingState {...loading} />
    </Screen>
  );
}
