import type { ErrorBoundaryProps } from 'expo-router';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { usePorts } from '../../session/context';

/** The root error boundary. The session lives outside React, so it keeps saving and syncing. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = usePorts();
  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  function restartNavigation() {
    router.replace('/');
    void retry();
  }

  return (
    <Screen title="Muster">
      <EmptyState
        icon="warning-outline"
        title="That screen stopped working"
        message="Everything you saved is safe, including an open workout."
      >
        <Button variant="primary" label="Back to Muster" onPress={restartNavigation} />
      </EmptyState>
    </Screen>
  );
}
