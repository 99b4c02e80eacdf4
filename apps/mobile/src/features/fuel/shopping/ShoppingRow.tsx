import { formatAmount, formatExactAmount } from '@muster/core/fuel/amount-format';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { colors, sizes, spacing } from '../../../components/theme';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { IngredientText } from '../IngredientText';
import { selectShoppingItemsById } from './selectors';
import { setItemChecked } from './shopping-actions';

export function ShoppingRow({ itemId }: { itemId: string }) {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  // Compared by value, because the acknowledgement and the pull each bring a new copy.
  const item = useAppSelector((state) => selectShoppingItemsById(state).get(itemId), shallowEqual);
  if (!item) return null;

  // A manual item reads back as it was typed.
  const amount = item.manual ? formatExactAmount(item) : formatAmount(item, units);

  return (
    <Touchable
      role="checkbox"
      aria-label={`${item.name}, ${amount}`}
      aria-checked={item.checked}
      onPress={() => void dispatch(setItemChecked(item, !item.checked))}
      style={styles.row}
    >
      <Icon
        name={item.checked ? 'checkmark-circle' : 'ellipse-outline'}
        color={item.checked ? 'green' : 'outline'}
        size={24}
      />
      <IngredientText name={item.name} amount={amount} isChecked={item.checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
});
