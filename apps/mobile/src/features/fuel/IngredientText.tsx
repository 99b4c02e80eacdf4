import { capitalizeFirstLetter } from '@muster/core/lib/text';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/ui/Text';

interface IngredientTextProps {
  name: string;
  amount: string;
  isChecked?: boolean;
}

/** A name and an amount at the two ends of the parent row. */
export function IngredientText({ name, amount, isChecked }: IngredientTextProps) {
  const color = isChecked ? 'muted' : 'text';
  return (
    <>
      <Text color={color} style={[styles.name, isChecked && styles.checked]}>
        {capitalizeFirstLetter(name)}
      </Text>
      <Text variant="bodyStrong" color={color} align="right">
        {amount}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  checked: { textDecorationLine: 'line-through' },
});
