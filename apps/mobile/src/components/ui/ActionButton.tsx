import type { useAsyncAction } from '../../hooks/use-async-action';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

interface ActionButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  action: ReturnType<typeof useAsyncAction<[]>>;
}

/** Runs `action`, and shows its progress on the button and its failure above it. */
export function ActionButton({ action, ...button }: ActionButtonProps) {
  return (
    <>
      <Notice tone="red" message={action.errorMessage} />
      <Button {...button} isLoading={action.isPending} onPress={action.run} />
    </>
  );
}
