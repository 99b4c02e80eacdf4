import { useEffect } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useAsyncAction } from '../../hooks/use-async-action';
import { usePorts, useSessionManager } from '../../session/context';

const ADVICE = Platform.select({
  web: 'Close any other Muster tab, and retry.',
  default: 'Unlock your phone, free some space if it is full, and retry.',
});

export function UnreadableStorageScreen() {
  const { lifecycle } = usePorts();
  const sessionManager = useSessionManager();
  const restore = useAsyncAction(sessionManager.restore);

  // iOS can launch the app before the first unlock, when storage is still encrypted.
  useEffect(
    () =>
      lifecycle.subscribe((event) => {
        if (event === 'foreground') void sessionManager.restore();
      }),
    [lifecycle, sessionManager],
  );

  return (
    <Screen title="Muster">
      <EmptyState
        icon="lock-closed-outline"
        title="Your data could not be opened"
        message={`Nothing has been changed or removed. ${ADVICE}`}
      >
        <Button
          variant="primary"
          label="Retry"
          isLoading={restore.isPending}
          onPress={restore.run}
        />
      </EmptyState>
    </Screen>
  );
}
