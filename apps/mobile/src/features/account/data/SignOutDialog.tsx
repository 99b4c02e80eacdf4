import { formatCount, formatList } from '@muster/core/lib/text';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { useServices } from '../../../session/context';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { selectDraft, selectQueueEntries } from '../../../sync/queue-slice';
import type { ClosableProps } from '../SheetRow';

/** Null when the server has everything. */
function selectUnsyncedWarning(state: RootState): string | null {
  const changeCount = selectQueueEntries(state).length;
  const items = [];
  if (changeCount > 0) items.push(formatCount(changeCount, 'change'));
  if (selectDraft(state)) items.push('an open workout');
  if (items.length === 0) return null;
  return `Not synced yet: ${formatList(items)}. Only this phone has a copy, and it waits here until you sign in again.`;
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
