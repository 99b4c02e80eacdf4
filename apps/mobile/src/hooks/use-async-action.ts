import { useRef, useState } from 'react';
import { usePorts } from '../session/context';
import { RequestError, getErrorMessage } from '../sync/request-error';

interface AsyncAction<Args extends unknown[]> {
  /** Ignored while an earlier call is pending, which makes a double tap harmless. */
  run: (...args: Args) => void;
  isPending: boolean;
  errorMessage: string | null;
}

/** Tracks the progress and failure of an action that the user started. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const { crashReporter } = usePorts();
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleError(error: unknown) {
    if (!(error instanceof RequestError)) crashReporter.recordError(error);
    setErrorMessage(getErrorMessage(error));
  }

  function run(...args: Args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setErrorMessage(null);

    void Promise.resolve()
      .then(() => action(...args))
      .catch(handleError)
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending, errorMessage };
}
