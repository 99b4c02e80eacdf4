import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio option that needs a description. */
export function OptionCard({ isSelected, onPress, ...row }: OptionCardProps) {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} />
  ) : (
    <Icon name="ellipse-outline" size={24} color="muted" />
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <ListRow {...row} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.inactive,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text },
});
