import { zodResolver } from '@hookform/resolvers/zod';
import { formatLongDate } from '@muster/core/lib/dates';
import { metricValuesSchema } from '@muster/core/readiness/metric';
import { useForm, useFormState } from 'react-hook-form';
import { goBack } from '../../components/navigation';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DateField } from '../../components/ui/DateField';
import { DurationField } from '../../components/ui/DurationField';
import { LoadingState } from '../../components/ui/LoadingState';
import { NumberField } from '../../components/ui/NumberField';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useDateParam } from '../../hooks/use-date-param';
import { useField } from '../../hooks/use-field';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { useSave } from '../../hooks/use-save';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { saveRecords } from '../../sync/writes';
import { useReadinessFacts } from './use-readiness-facts';

const entrySchema = metricValuesSchema.pick({ sleepMinutes: true, restingHr: true, hrvMs: true });
const newEntrySchema = entrySchema.refine(
  (entry) => Object.values(entry).some((value) => value !== null),
  {
    path: ['sleepMinutes'],
    message: 'Enter your sleep, resting pulse or HRV.',
  },
);

export function MorningEntryScreen() {
  const today = useAppSelector(selectToday);
  const [date, setDate] = useDateParam();
  const { facts, errorMessage, retry } = useReadinessFacts({ from: date, to: date });
  const existing = facts?.allMetrics.find(
    (metric) => metric.date === date && metric.source === 'manual',
  );

  const { control, handleSubmit } = useForm({
    // An existing entry may be emptied, which removes its values from the score.
    resolver: zodResolver(existing ? entrySchema : newEntrySchema),
    values: entrySchema.parse(existing ?? {}),
    resetOptions: { keepDirtyValues: true },
  });
  const sleep = useField(control, 'sleepMinutes');
  const restingHr = useField(control, 'restingHr', { deps: 'sleepMinutes' });
  const hrv = useField(control, 'hrvMs', { deps: 'sleepMinutes' });

  const { leaveScreen, leaveDialog } = useLeaveGuard(useFormState({ control }).isDirty);

  const save = useSave(leaveScreen);
  const submission = useAsyncAction(
    handleSubmit((values) =>
      save(
        saveRecords('metrics', [{ ...existing, ...values, date, source: 'manual' }]),
        'Morning saved',
      ),
    ),
  );

  return (
    <Screen
      eyebrow={formatLongDate(date)}
      title="Morning entry"
      onBack={goBack}
      footer={
        <Button
          variant="primary"
          label="Save"
          isDisabled={!facts}
          isLoading={submission.isPending}
          onPress={submission.run}
        />
      }
    >
      <Card gap="lg">
        <DateField label="Morning of" value={date} max={today} onChange={setDate} />
        <DurationField {...sleep} label="Sleep" unit="minutes" />
        <NumberField
          {...restingHr}
          label="Resting pulse, bpm"
          hint="Count for a minute before you get up."
        />
        <NumberField
          {...hrv}
          label="HRV, ms"
          hint="If you measure it, use the same strap or app each day."
        />
      </Card>
      {facts ? null : <LoadingState errorMessage={errorMessage} onRetry={retry} />}
      <Text variant="small" color="muted">
        Fill in what you know. When a wearable reports the same night, its figures come first.
      </Text>
      {leaveDialog}
    </Screen>
  );
}
