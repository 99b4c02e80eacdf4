import { zodResolver } from '@hookform/resolvers/zod';
import { LOG_KIND_LABELS } from '@muster/core/history/log-format';
import { buildQuickLogContent, isOutingKind, quickLogSchema } from '@muster/core/history/quick-log';
import { logKindSchema, type LogKind } from '@muster/core/training/log';
import { useForm, useFormState } from 'react-hook-form';
import { ChoiceField } from '../../components/ui/ChoiceField';
import { DateField } from '../../components/ui/DateField';
import { NumberField } from '../../components/ui/NumberField';
import { RecordSheet } from '../../components/ui/RecordSheet';
import { useField } from '../../hooks/use-field';
import { useSave } from '../../hooks/use-save';
import { usePorts } from '../../session/context';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { saveLog } from '../../sync/writes';
import { RpeField } from './RpeField';
import { EnduranceFields } from './sets/EnduranceFields';
import { useDurationCheck } from './use-duration-check';

const KIND_OPTIONS = logKindSchema.options.map((value) => ({
  value,
  label: LOG_KIND_LABELS[value],
}));

/** Logs training that was not done in the player, so that it counts toward load. */
export function QuickLogSheet({ onClose }: { onClose: () => void }) {
  const saveWrite = useSave(onClose);
  const { createUuid } = usePorts();
  const today = useAppSelector(selectToday);
  const { confirmDuration, durationDialog } = useDurationCheck();

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(quickLogSchema),
    defaultValues: { date: today, kind: 'unit_training', outing: {} },
  });
  const { isDirty } = useFormState({ control });
  const date = useField(control, 'date');
  const kind = useField(control, 'kind');
  const duration = useField(control, 'durationMin');
  const outing = useField(control, 'outing');
  const sessionRpe = useField(control, 'sessionRpe');

  function handleKindChange(newKind: LogKind) {
    kind.onChange(newKind);
    // A hidden invalid value would block the save.
    if (!isOutingKind(newKind)) outing.onChange({});
  }

  const saveQuickLog = handleSubmit(async (quickLog) => {
    if (!(await confirmDuration(quickLog.durationMin))) return;
    await saveWrite(saveLog(createUuid(), buildQuickLogContent(quickLog)), 'Workout saved');
  });

  return (
    <RecordSheet title="Quick log" isDirty={isDirty} onSave={saveQuickLog} onClose={onClose}>
      <ChoiceField {...kind} label="Kind" options={KIND_OPTIONS} onChange={handleKindChange} />
      <DateField {...date} label="Date" max={today} />
      <NumberField {...duration} label="Minutes" />
      {isOutingKind(kind.value) ? (
        <EnduranceFields
          label={LOG_KIND_LABELS[kind.value]}
          values={outing.value}
          onEdit={(field, value) => outing.onChange({ ...outing.value, [field]: value })}
        />
      ) : null}
      <RpeField {...sessionRpe} />
      {durationDialog}
    </RecordSheet>
  );
}
