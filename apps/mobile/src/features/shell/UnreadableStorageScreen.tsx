import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useSessionManager } from '../../session/context';

export function UnreadableStorageScreen() {
  const restore = useAsyncAction(useSessionManager().restore);
  return (
    <Screen title="Muster">
      <EmptyState
        icon="lock-closed-outline"
        title="Your data could not be opened"
        message="Nothing has been changed or removed. Unlock your phone, free some space if it is full, and retry."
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
