import type { MealPlanEntry } from '@muster/core/fuel/meal-plan';
import { formatCount } from '@muster/core/lib/text';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useSave } from '../../../hooks/use-save';
import { useAppSelector } from '../../../store/hooks';
import { showFuelSection } from '../navigation';
import { selectCheckedIds } from '../shopping/selectors';
import { rebuildShoppingList } from '../shopping/shopping-actions';

interface BuildListButtonProps {
  entries: readonly MealPlanEntry[];
  isDisabled: boolean;
}

/** Asks before it keeps checked items, which may be left from an earlier week's shopping. */
export function BuildListButton({ entries, isDisabled }: BuildListButtonProps) {
  const checkedCount = useAppSelector((state) => selectCheckedIds(state).length);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const save = useSave(() => showFuelSection('shopping'));

  function buildList(options?: { keepsChecked: boolean }) {
    setIsSheetOpen(false);
    void save(rebuildShoppingList(entries, options), 'Shopping list built');
  }

  return (
    <>
      <Button
        variant="primary"
        icon="cart"
        label="Build shopping list"
        isDisabled={isDisabled}
        onPress={() => (checkedCount > 0 ? setIsSheetOpen(true) : buildList())}
      />
      {isSheetOpen ? (
        <Sheet title="A new shopping trip?" onClose={() => setIsSheetOpen(false)}>
          <Text color="muted">
            {`Your list still has ${formatCount(checkedCount, 'checked item')}. Start fresh to shop for everything in this plan.`}
          </Text>
          <Button
            variant="primary"
            label="Start fresh"
            onPress={() => buildList({ keepsChecked: false })}
          />
          <Button label="Keep what I checked" onPress={() => buildList()} />
        </Sheet>
      ) : null}
    </>
  );
}
