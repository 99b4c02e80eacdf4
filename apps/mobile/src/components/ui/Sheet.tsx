import { useState } from 'react';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

interface SheetProps extends SheetFrameProps {
  /** Set while a form has unsaved changes, so that closing asks first. */
  isDirty?: boolean;
}

/** A bottom sheet, open while mounted. iOS requires a second sheet to be rendered inside the first. */
export function Sheet({ title, onClose, isDirty, children }: SheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <SheetFrame title={title} onClose={isDirty ? () => setIsConfirming(true) : onClose}>
      {children}
      {isConfirming ? (
        <DiscardChangesDialog onConfirm={onClose} onCancel={() => setIsConfirming(false)} />
      ) : null}
    </SheetFrame>
  );
}
