import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { goBack } from '../../components/navigation';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { usePorts } from '../../session/context';

/** Replaces a screen that threw. The session lives outside React, so it keeps saving and syncing. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = usePorts();
  useEffect(() => {
    crashReporter.recordError(error);
  }, [crashReporter, error]);

  return (
    <Screen title="Muster" onBack={goBack}>
      <EmptyState
        icon="warning-outline"
        title="This screen stopped working"
        message="Everything you saved is safe, including an open workout."
      >
        <Button variant="primary" label="Try again" onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
