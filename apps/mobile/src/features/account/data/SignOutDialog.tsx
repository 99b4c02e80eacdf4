import { formatCount } from '@muster/core/lib/text';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { useServices } from '../../../session/context';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { selectDraft, selectQueueEntries } from '../../../sync/queue-slice';
import { selectOutboxEntries } from '../../chat/state/outbox-slice';
import type { ClosableProps } from '../SheetRow';

/** Null when the server has everything. */
function selectUnsyncedWarning(state: RootState): string | null {
  const changeCount = selectQueueEntries(state).length;
  const messageCount = selectOutboxEntries(state).length;
  const sentences = [];
  if (changeCount > 0) {
    sentences.push(
      `Not synced yet: ${formatCount(changeCount, 'change')}. Only this phone has a copy, and sends it when you sign in here again.`,
    );
  }
  if (selectDraft(state)) sentences.push('Your open workout will wait on this phone.');
  if (messageCount > 0)
    sentences.push(`${formatCount(messageCount, 'unsent message')} will be lost.`);
  return sentences.length > 0 ? sentences.join(' ') : null;
}

export function SignOutDialog({ onClose }: ClosableProps) {
  const { endSession } = useServices();
  const warning = useAppSelector(selectUnsyncedWarning);

  function signOut() {
    onClose();
    void endSession('signed_out');
  }

  return (
    <ConfirmDialog
      title="Sign out?"
      message={warning ?? 'Everything is synced, and will be here when you sign in again.'}
      confirmLabel={warning ? 'Sign out anyway' : 'Sign out'}
      isDestructive={warning !== null}
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
