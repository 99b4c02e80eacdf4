import type { IngredientCategory } from '@muster/core/fuel/ingredient';
import { groupShoppingItems, type ShoppingItem } from '@muster/core/fuel/shopping-list';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../components/theme';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { screenContentStyle } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { showFuelSection } from '../navigation';
import { AddItemSheet } from './AddItemSheet';
import { INGREDIENT_CATEGORY_LABELS } from './categories';
import { selectShoppingItems } from './selectors';
import { ShoppingProgressCard } from './ShoppingProgressCard';
import { ShoppingRow } from './ShoppingRow';

/** A category's heading, or an item under it. */
type ListEntry = IngredientCategory | ShoppingItem;

function getEntryKey(entry: ListEntry): string {
  return typeof entry === 'string' ? entry : entry.id;
}

function renderEntry({ item: entry }: { item: ListEntry }) {
  if (typeof entry !== 'string') return <ShoppingRow item={entry} />;
  return (
    <Text role="heading" variant="label" color="muted" style={styles.heading}>
      {INGREDIENT_CATEGORY_LABELS[entry]}
    </Text>
  );
}

export function ShoppingSection() {
  const items = useAppSelector(selectShoppingItems);
  const [isAdding, setIsAdding] = useState(false);
  const checkedCount = items.filter((item) => item.checked).length;

  return (
    <>
      <FlatList
        testID="shopping-list"
        data={groupShoppingItems(items).flatMap((group) => [group.category, ...group.items])}
        keyExtractor={getEntryKey}
        renderItem={renderEntry}
        ListHeaderComponent={
          items.length > 0 ? (
            <ShoppingProgressCard
              itemCount={items.length}
              checkedCount={checkedCount}
              onAddItem={() => setIsAdding(true)}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="cart-outline"
            title="Your list is empty"
            message="Build it from your meal plan, or add items by hand."
          >
            <Button
              variant="primary"
              label="Open meal plan"
              onPress={() => showFuelSection('plan')}
            />
            <Button label="Add item" onPress={() => setIsAdding(true)} />
          </EmptyState>
        }
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={[screenContentStyle, styles.content]}
      />
      {isAdding ? <AddItemSheet onClose={() => setIsAdding(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.none },
  heading: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
});
