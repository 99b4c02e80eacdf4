import { useState } from 'react';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { SheetFrame } from './SheetFrame';
import type { SheetContent } from './SheetPanel';

interface SheetProps extends SheetContent {
  /** Set while a form has unsaved changes, so that closing asks first. */
  isDirty?: boolean;
}

/** A bottom sheet, open while mounted. Render a second sheet inside the first, not beside it. */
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
