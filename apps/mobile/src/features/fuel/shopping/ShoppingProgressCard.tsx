import { formatCount } from '@muster/core/lib/text';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { Figure } from '../../../components/ui/Figure';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Row } from '../../../components/ui/Row';
import { useSave } from '../../../hooks/use-save';
import { useAppSelector } from '../../../store/hooks';
import { selectCheckedIds, selectItemCount } from './selectors';
import { clearCheckedItems } from './shopping-actions';

export function ShoppingProgressCard({ onAddItem }: { onAddItem: () => void }) {
  const itemCount = useAppSelector(selectItemCount);
  const checkedCount = useAppSelector((state) => selectCheckedIds(state).length);
  const [isConfirming, setIsConfirming] = useState(false);
  const save = useSave();

  function confirmClearing() {
    setIsConfirming(false);
    void save(clearCheckedItems(), 'Checked items cleared');
  }

  return (
    <Card
      label="In your basket"
      accessory={<Figure value={String(checkedCount)} unit={`of ${itemCount}`} />}
    >
      <ProgressBar fraction={checkedCount / itemCount} color="green" />
      <Row>
        <Button fill icon="add" label="Add item" onPress={onAddItem} />
        <Button
          fill
          label="Clear checked"
          isDisabled={checkedCount === 0}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming ? (
        <ConfirmDialog
          title={`Clear ${formatCount(checkedCount, 'checked item')}?`}
          message="Ingredients from your plan come back if you build the list again."
          confirmLabel="Clear"
          onConfirm={confirmClearing}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </Card>
  );
}
