import { Button } from './Button';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({ isDestructive = true, ...props }: ConfirmDialogProps) {
  return (
    <SheetFrame title={props.title} onClose={props.onCancel}>
      <Text color="muted">{props.message}</Text>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={props.confirmLabel}
        onPress={props.onConfirm}
      />
      <Button label="Cancel" onPress={props.onCancel} />
    </SheetFrame>
  );
}
