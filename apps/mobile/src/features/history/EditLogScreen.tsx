import { zodResolver } from '@hookform/resolvers/zod';
import { buildLogBenchmark } from '@muster/core/history/log-benchmark';
import { getLogTitle } from '@muster/core/history/log-format';
import { logContentSchema } from '@muster/core/training/log';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { goBack } from '../../components/navigation';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DateField } from '../../components/ui/DateField';
import { Notice } from '../../components/ui/Notice';
import { NumberField } from '../../components/ui/NumberField';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useField } from '../../hooks/use-field';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { useSave } from '../../hooks/use-save';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { saveLogWithBenchmark } from './log-actions';
import { LogGate, type LoadedLog } from './LogGate';
import { NotesField } from './NotesField';
import { RpeField } from './RpeField';
import { selectLogBenchmark } from './selectors';
import { SetsEditor } from './sets/SetsEditor';
import { useDurationCheck } from './use-duration-check';

function EditLogForm({ log, content }: LoadedLog) {
  const today = useAppSelector(selectToday);
  const hasBenchmark = useAppSelector((state) => selectLogBenchmark(state, log.id) !== undefined);
  // The save replaces only this version, so that one that arrives meanwhile is kept as a conflict.
  const [original] = useState(content);
  const { confirmDuration, durationDialog } = useDurationCheck(original.prescription);

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(logContentSchema),
    defaultValues: { ...original, title: getLogTitle(original), notes: original.notes ?? '' },
  });
  const { isDirty, errors } = useFormState({ control });
  const { leaveScreen, leaveDialog } = useLeaveGuard(isDirty);
  const saveWrite = useSave(leaveScreen);
  const title = useField(control, 'title');
  const date = useField(control, 'date');
  const duration = useField(control, 'durationMin');
  const sessionRpe = useField(control, 'sessionRpe');
  const notes = useField(control, 'notes');
  const sets = useField(control, 'sets');

  const save = useAsyncAction(
    handleSubmit(async (edited) => {
      const isDurationChanged = edited.durationMin !== original.durationMin;
      if (isDurationChanged && !(await confirmDuration(edited.durationMin))) return;
      // A deleted id cannot be written again, so a benchmark outlives the result that it came from.
      const isBenchmarkOrphaned = hasBenchmark && !buildLogBenchmark(log.id, edited);
      await saveWrite(
        saveLogWithBenchmark(log.id, edited, [original.versionId]),
        isBenchmarkOrphaned
          ? 'Saved. Its benchmark stays until you delete it in Progress.'
          : 'Workout saved',
      );
    }),
  );
  const hasErrors = Object.keys(errors).length > 0;

  return (
    <Screen
      title="Edit workout"
      onBack={goBack}
      footer={
        <>
          <Notice
            tone="red"
            message={hasErrors ? 'Check the figures marked in red.' : save.errorMessage}
          />
          <Button variant="primary" label="Save" isLoading={save.isPending} onPress={save.run} />
        </>
      }
    >
      <Card gap="lg">
        <TextField {...title} label="Name" value={title.value ?? ''} />
        <DateField {...date} label="Date" max={today} />
        <NumberField {...duration} label="Minutes" />
        <RpeField {...sessionRpe} />
        <NotesField {...notes} />
      </Card>
      <SetsEditor sets={sets.value} onChange={sets.onChange} />
      {durationDialog}
      {leaveDialog}
    </Screen>
  );
}

export function EditLogScreen() {
  return <LogGate>{(loaded) => <EditLogForm {...loaded} />}</LogGate>;
}
