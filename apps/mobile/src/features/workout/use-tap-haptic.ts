import { usePorts } from '../../session/context';

export function useTapHaptic(): () => void {
  const { workoutFeedback, crashReporter } = usePorts();
  return () => {
    workoutFeedback.playHaptic('tap').catch((error: unknown) => crashReporter.recordError(error));
  };
}
