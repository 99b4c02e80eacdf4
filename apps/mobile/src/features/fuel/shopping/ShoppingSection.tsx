import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../components/theme';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { List } from '../../../components/ui/List';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { showFuelSection } from '../navigation';
import { AddItemSheet } from './AddItemSheet';
import { INGREDIENT_CATEGORY_LABELS } from './categories';
import { selectListEntries, type ListEntry } from './selectors';
import { ShoppingProgressCard } from './ShoppingProgressCard';
import { ShoppingRow } from './ShoppingRow';

/** About one screen of headings and items. */
const INITIAL_ENTRY_COUNT = 12;

function getEntryKey({ category, itemId }: ListEntry): string {
  return itemId ?? category;
}

function renderEntry({ item: { category, itemId } }: { item: ListEntry }) {
  if (itemId !== null) return <ShoppingRow itemId={itemId} />;
  return (
    <Text role="heading" variant="label" color="muted" style={styles.heading}>
      {INGREDIENT_CATEGORY_LABELS[category]}
    </Text>
  );
}

export function ShoppingSection() {
  const entries = useAppSelector(selectListEntries);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <List
        testID="shopping-list"
        data={entries}
        keyExtractor={getEntryKey}
        renderItem={renderEntry}
        ListHeaderComponent={
          entries.length > 0 ? <ShoppingProgressCard onAddItem={() => setIsAdding(true)} /> : null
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
        initialNumToRender={INITIAL_ENTRY_COUNT}
        ItemSeparatorComponent={null}
        ListHeaderComponentStyle={null}
      />
      {isAdding ? <AddItemSheet onClose={() => setIsAdding(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
});
