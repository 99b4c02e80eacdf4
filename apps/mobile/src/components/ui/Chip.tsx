import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
}

export function Chip({ label, role, isSelected, onPress, accessibilityLabel }: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="bodyStrong" color={isSelected ? 'onAccent' : 'text'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.text },
});
