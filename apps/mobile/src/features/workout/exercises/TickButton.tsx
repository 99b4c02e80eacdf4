import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../../components/theme';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import type { SetStatus } from '../../history/sets/FigureInput';

interface TickButtonProps {
  label: string;
  status: SetStatus;
  onTick: () => void;
  onUntick: () => void;
}

export function TickButton({ label, status, onTick, onUntick }: TickButtonProps) {
  const isCompleted = status === 'completed';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isCompleted}
      onPress={isCompleted ? onUntick : onTick}
      style={[styles.button, styles[status]]}
    >
      <Icon name="checkmark" size={26} color={status === 'pending' ? 'muted' : 'onAccent'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    borderRadius: radii.control,
  },
  completed: { backgroundColor: colors.green },
  next: { backgroundColor: colors.accent },
  pending: { backgroundColor: colors.raised },
});
