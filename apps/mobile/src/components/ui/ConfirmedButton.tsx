import { useState } from 'react';
import { useAsyncAction } from '../../hooks/use-async-action';
import { Button, type ButtonProps } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Notice } from './Notice';

interface ConfirmedButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  title: string;
  message: string;
  confirmLabel: string;
  action: () => Promise<unknown>;
}

/** Runs `action` after a confirmation, and shows its progress and failure. */
export function ConfirmedButton({ label, icon, variant, action, ...dialog }: ConfirmedButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { run, isPending, errorMessage } = useAsyncAction(action);

  function confirmAction() {
    setIsConfirming(false);
    run();
  }

  return (
    <>
      <Notice tone="red" message={errorMessage} />
      <Button
        label={label}
        icon={icon}
        variant={variant}
        isLoading={isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmDialog
          {...dialog}
          onConfirm={confirmAction}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
