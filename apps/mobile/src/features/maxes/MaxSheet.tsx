import { zodResolver } from '@hookform/resolvers/zod';
import { maxSchema, type Max } from '@muster/core/training/max';
import { WEIGHT_UNITS } from '@muster/core/units/units';
import { useForm } from 'react-hook-form';
import { ChoiceField } from '../../components/ui/ChoiceField';
import { DateField } from '../../components/ui/DateField';
import { NumberField } from '../../components/ui/NumberField';
import { RecordSheet } from '../../components/ui/RecordSheet';
import { useField } from '../../hooks/use-field';
import { useSave } from '../../hooks/use-save';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { deleteRecords } from '../../sync/writes';
import { MAX_KIND_LABELS } from './descriptions';
import { EstimateFields } from './EstimateFields';
import { saveMax } from './max-actions';
import type { Lift } from './selectors';

const formSchema = maxSchema.pick({ valueKg: true, kind: true, date: true });

const KIND_OPTIONS = maxSchema.shape.kind.options.map((value) => ({
  value,
  label: MAX_KIND_LABELS[value],
}));

interface MaxSheetProps {
  lift: Lift;
  /** The max to edit. Omitted to add one. */
  max?: Max;
  onClose: () => void;
}

export function MaxSheet({ lift, max, onClose }: MaxSheetProps) {
  const save = useSave(onClose);
  const today = useAppSelector(selectToday);
  const units = useAppSelector(selectUnits);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: max ?? { kind: 'tested', date: today },
  });
  const weight = useField(control, 'valueKg');
  const kind = useField(control, 'kind');
  const date = useField(control, 'date');

  const handleSave = handleSubmit((values) =>
    save(saveMax({ ...values, id: max?.id, movementId: lift.movementId }), 'Max saved'),
  );

  return (
    <RecordSheet
      title={`${lift.name} max`}
      isDirty={formState.isDirty}
      onSave={handleSave}
      onClose={onClose}
      deletion={
        max && {
          title: 'Delete this max?',
          message:
            lift.maxes.length > 1
              ? 'Workouts will take their loads from the latest max that is left.'
              : 'Workouts will ask you to choose the load for this lift.',
          onConfirm: () => save(deleteRecords('maxes', [max.id]), 'Max deleted'),
        }
      }
    >
      <ChoiceField {...kind} label="How you know" options={KIND_OPTIONS} />
      {kind.value === 'estimated' ? (
        <EstimateFields units={units} onEstimate={weight.onChange} />
      ) : null}
      <NumberField {...weight} label="One-rep max" unit={WEIGHT_UNITS[units]} />
      <DateField {...date} label="Date" max={today} />
    </RecordSheet>
  );
}
