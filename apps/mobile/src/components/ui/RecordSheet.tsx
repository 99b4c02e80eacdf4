import { useState, type ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/use-async-action';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface RecordSheetProps {
  title: string;
  isDirty: boolean;
  onSave: () => Promise<unknown>;
  /** Omitted for a record that is not saved yet. `title` and `message` ask for confirmation. */
  deletion?: { title: string; message: string; onConfirm: () => Promise<unknown> };
  onClose: () => void;
  /** The form's fields. */
  children: ReactNode;
}

/** A sheet that adds, edits or deletes one record. */
export function RecordSheet({ onSave, deletion, children, ...sheet }: RecordSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const saveAction = useAsyncAction(onSave);
  const deleteAction = useAsyncAction(async () => {
    setIsConfirming(false);
    await deletion?.onConfirm();
  });

  return (
    <Sheet {...sheet}>
      {children}
      <Notice tone="red" message={saveAction.errorMessage ?? deleteAction.errorMessage} />
      <Button
        variant="primary"
        label="Save"
        isLoading={saveAction.isPending}
        onPress={saveAction.run}
      />
      {deletion ? (
        <Button variant="danger" label="Delete" onPress={() => setIsConfirming(true)} />
      ) : null}
      {deletion && isConfirming ? (
        <ConfirmDialog
          title={deletion.title}
          message={deletion.message}
          confirmLabel="Delete it"
          onConfirm={deleteAction.run}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </Sheet>
  );
}
