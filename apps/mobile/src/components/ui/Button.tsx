import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: 'onAccent', backgroundColor: colors.accent },
  secondary: { color: 'text', backgroundColor: colors.raised },
  plain: { color: 'text', backgroundColor: colors.transparent },
  danger: tones.red,
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Use `primary` for the one main action of a screen. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the free width of a row. */
  fill?: boolean;
}

export function Button({ label, variant = 'secondary', icon, isLoading, ...props }: ButtonProps) {
  const { color, backgroundColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={props.isDisabled || isLoading}
      onPress={() => props.onPress()}
      style={[styles.button, props.fill && styles.fill, { backgroundColor }]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[color]} /> : null}
      {icon && !isLoading ? <Icon name={icon} size={18} color={color} /> : null}
      <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  label: { fontSize: 16 },
});
