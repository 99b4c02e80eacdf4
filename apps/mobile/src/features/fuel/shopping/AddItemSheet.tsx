import { zodResolver } from '@hookform/resolvers/zod';
import { ingredientCategorySchema } from '@muster/core/fuel/ingredient';
import { manualItemSchema } from '@muster/core/fuel/shopping-list';
import { useForm } from 'react-hook-form';
import { ChoiceField } from '../../../components/ui/ChoiceField';
import { Column } from '../../../components/ui/Column';
import { NumberField } from '../../../components/ui/NumberField';
import { RecordSheet } from '../../../components/ui/RecordSheet';
import { Row } from '../../../components/ui/Row';
import { TextField } from '../../../components/ui/TextField';
import { useField } from '../../../hooks/use-field';
import { useSave } from '../../../hooks/use-save';
import { INGREDIENT_CATEGORY_LABELS } from './categories';
import { addManualItem } from './shopping-actions';

const CATEGORY_OPTIONS = ingredientCategorySchema.options.map((value) => ({
  value,
  label: INGREDIENT_CATEGORY_LABELS[value],
}));

export function AddItemSheet({ onClose }: { onClose: () => void }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(manualItemSchema),
    defaultValues: { name: '', qty: null, unit: '', category: 'other' },
  });
  const name = useField(control, 'name');
  const quantity = useField(control, 'qty');
  const unit = useField(control, 'unit', { deps: 'qty' });
  const category = useField(control, 'category');
  const save = useSave(onClose);
  const saveItem = handleSubmit((item) => save(addManualItem(item), 'Added to your list'));

  return (
    <RecordSheet title="Add item" isDirty={formState.isDirty} onSave={saveItem} onClose={onClose}>
      <TextField {...name} label="Name" />
      <Row align="flex-start">
        <Column fill>
          <NumberField {...quantity} label="Quantity" placeholder="As needed" />
        </Column>
        <Column fill>
          <TextField {...unit} label="Unit" placeholder="Optional" autoCapitalize="none" />
        </Column>
      </Row>
      <ChoiceField {...category} label="Category" options={CATEGORY_OPTIONS} />
    </RecordSheet>
  );
}
