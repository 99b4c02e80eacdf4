import { zodResolver } from '@hookform/resolvers/zod';
import { formatCount } from '@muster/core/lib/text';
import {
  finishFormSchema,
  isTestResultMissing,
  previewFinish,
  type FinishForm,
} from '@muster/core/player/finish';
import { formatEstimatedDuration } from '@muster/core/training/step-format';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { NumberField } from '../../components/ui/NumberField';
import { Sheet } from '../../components/ui/Sheet';
import { Toggle } from '../../components/ui/Toggle';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useField } from '../../hooks/use-field';
import { usePorts } from '../../session/context';
import { useAppSelector } from '../../store/hooks';
import { NotesField } from '../history/NotesField';
import { RpeField } from '../history/RpeField';
import { useDurationCheck } from '../history/use-duration-check';
import { selectOpenDraft } from './selectors';

export interface FinishHandlers {
  onFinish: (form: FinishForm) => Promise<void>;
  onDiscard: () => void;
}

export function FinishSheet({
  onFinish,
  onDiscard,
  onClose,
}: FinishHandlers & { onClose: () => void }) {
  const { getCurrentTime } = usePorts();
  const draft = useAppSelector(selectOpenDraft);
  const { prescription } = draft.snapshot;
  const [openedAtMs] = useState(() => getCurrentTime().getTime());
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { confirmDuration, durationDialog } = useDurationCheck(prescription);
  const { durationMin, completedSetCount, pendingSetCount } = previewFinish(draft, openedAtMs);

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(finishFormSchema),
    defaultValues: { durationMin, notes: '', includesPendingSets: false },
  });
  const sessionRpe = useField(control, 'sessionRpe');
  const duration = useField(control, 'durationMin');
  const notes = useField(control, 'notes');
  const includesPendingSets = useField(control, 'includesPendingSets');
  const save = useAsyncAction(
    handleSubmit(async (form) => {
      if (await confirmDuration(form.durationMin)) await onFinish(form);
    }),
  );
  const pendingSetsLabel = `Also log ${formatCount(pendingSetCount, 'unticked set')}`;
  const suggestion = previewFinish(draft, openedAtMs, {
    includesPendingSets: includesPendingSets.value,
  });
  const durationSource = suggestion.isDurationEstimated
    ? 'Estimated from your sets'
    : 'Counted up to your last set';

  function handlePendingSetsChange(isIncluded: boolean) {
    includesPendingSets.onChange(isIncluded);
    const isDurationEdited = duration.value !== suggestion.durationMin;
    if (isDurationEdited) return;
    duration.onChange(
      previewFinish(draft, openedAtMs, { includesPendingSets: isIncluded }).durationMin,
    );
  }

  return (
    <Sheet title="Finish workout" isDirty={Boolean(notes.value)} onClose={onClose}>
      {isTestResultMissing(draft, includesPendingSets.value, openedAtMs) ? (
        <Notice
          tone="amber"
          message="This test has no time for the full distance, so it will not become a benchmark."
        />
      ) : null}
      <RpeField {...sessionRpe} />
      {pendingSetCount > 0 ? (
        <ListRow
          title={pendingSetsLabel}
          subtitle="Leave this off to log only what you ticked."
          trailing={
            <Toggle
              {...includesPendingSets}
              label={pendingSetsLabel}
              onChange={handlePendingSetsChange}
            />
          }
        />
      ) : null}
      <NumberField
        {...duration}
        label="Minutes"
        hint={`${durationSource}. The plan was ${formatEstimatedDuration(prescription)}.`}
      />
      <NotesField {...notes} />
      <Notice tone="red" message={save.errorMessage} />
      <Button
        variant="primary"
        label="Save workout"
        isLoading={save.isPending}
        onPress={save.run}
      />
      <Button variant="danger" label="Discard workout" onPress={() => setIsDiscarding(true)} />
      {durationDialog}
      {isDiscarding ? (
        <ConfirmDialog
          title="Discard this workout?"
          message={`You have ticked ${formatCount(completedSetCount, 'set')}. Nothing will be logged, and the workout stays in your plan.`}
          confirmLabel="Discard"
          onConfirm={onDiscard}
          onCancel={() => setIsDiscarding(false)}
        />
      ) : null}
    </Sheet>
  );
}
