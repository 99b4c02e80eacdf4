import { StyleSheet } from 'react-native';
import { colors, radii, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isRaised?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, size = 24, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={props.isDisabled}
      onPress={() => onPress()}
      style={[styles.button, props.isRaised && styles.raised]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.pill },
  raised: { backgroundColor: colors.raised },
});
