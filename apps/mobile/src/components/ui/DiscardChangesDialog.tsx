import { ConfirmDialog } from './ConfirmDialog';

export function DiscardChangesDialog(props: { onConfirm: () => void; onCancel: () => void }) {
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message="Your changes will be lost."
      confirmLabel="Discard changes"
      {...props}
    />
  );
}
