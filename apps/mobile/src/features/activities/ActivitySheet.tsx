import { zodResolver } from '@hookform/resolvers/zod';
import { formatSetPace } from '@muster/core/history/log-format';
import { formatList, joinDetails } from '@muster/core/lib/text';
import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import { formatClock, formatDistance, formatElevation } from '@muster/core/units/format';
import { WEIGHT_UNITS } from '@muster/core/units/units';
import {
  ACTIVITY_KIND_LABELS,
  activityEntrySchema,
  buildActivityLog,
  buildPlannedActivityLog,
  isEnduranceKind,
  type ActivityEntry,
} from '@muster/core/wearables/activity-log';
import type { Outing } from '@muster/core/wearables/outings';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Column } from '../../components/ui/Column';
import { FigureRow } from '../../components/ui/FigureRow';
import { NumberField } from '../../components/ui/NumberField';
import { OptionCard } from '../../components/ui/OptionCard';
import { RecordSheet } from '../../components/ui/RecordSheet';
import { Text } from '../../components/ui/Text';
import { useField } from '../../hooks/use-field';
import { useSave } from '../../hooks/use-save';
import { usePorts } from '../../session/context';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { selectDailyWorkout } from '../daily-workout/selectors';
import { saveLogWithBenchmark } from '../history/log-actions';
import { RpeField } from '../history/RpeField';
import { getPlannedOption } from './planned-option';

function OutingSummary({ outing }: { outing: Outing }) {
  const units = useAppSelector(selectUnits);
  const { durationSec, distanceM, gainM, averageHr } = outing;
  const sourceNames = new Set(outing.records.map(({ source }) => SOURCE_NAMES[source]));
  const figures = [
    { label: 'Time', value: formatClock(durationSec) },
    ...(distanceM ? [{ label: 'Distance', value: formatDistance(distanceM, units) }] : []),
    ...(gainM ? [{ label: 'Gain', value: formatElevation(gainM, units) }] : []),
  ];

  return (
    <Column gap="sm">
      <FigureRow figures={figures} />
      <Text variant="small" color="muted">
        {joinDetails(
          isEnduranceKind(outing.kind) && formatSetPace(outing, units),
          averageHr !== null && `${averageHr} bpm`,
          `Recorded by ${formatList([...sourceNames])}`,
        )}
      </Text>
    </Column>
  );
}

export function ActivitySheet({ outing, onClose }: { outing: Outing; onClose: () => void }) {
  const saveAndClose = useSave(onClose);
  const [logId] = useState(usePorts().createUuid);
  const units = useAppSelector(selectUnits);
  const planned = getPlannedOption(outing, useAppSelector(selectDailyWorkout));

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(activityEntrySchema),
    defaultValues: planned?.isLikely
      ? { isPlannedWorkout: true, packKg: planned.step.packKg }
      : { isPlannedWorkout: false },
  });
  const target = useField(control, 'isPlannedWorkout');
  const pack = useField(control, 'packKg');
  const rpe = useField(control, 'sessionRpe');
  const hasPlannedPack = target.value && planned?.step.packKg !== undefined;
  const canCarryPack = hasPlannedPack || (isEnduranceKind(outing.kind) && outing.kind !== 'run');

  function selectTarget(isPlannedWorkout: boolean) {
    target.onChange(isPlannedWorkout);
    pack.onChange((isPlannedWorkout && planned?.step.packKg) || null);
  }

  function saveEntry(entry: ActivityEntry) {
    const content =
      planned && entry.isPlannedWorkout
        ? buildPlannedActivityLog(outing, entry, planned.fields)
        : buildActivityLog(outing, entry);
    return saveAndClose(saveLogWithBenchmark(logId, content), `${content.title} logged`);
  }

  return (
    <RecordSheet
      title={ACTIVITY_KIND_LABELS[outing.kind]}
      isDirty={formState.isDirty}
      onSave={handleSubmit(saveEntry)}
      onClose={onClose}
    >
      <OutingSummary outing={outing} />
      {planned ? (
        <Column role="radiogroup" aria-label="Count it as" gap="sm">
          <OptionCard
            title={planned.fields.prescription.title}
            subtitle="Marks your planned workout as done"
            isSelected={target.value}
            onPress={() => selectTarget(true)}
          />
          <OptionCard
            title="An extra session"
            subtitle="Your plan stays as it is"
            isSelected={!target.value}
            onPress={() => selectTarget(false)}
          />
        </Column>
      ) : null}
      {canCarryPack ? (
        <NumberField
          label="Pack"
          hint="Leave it blank if you carried none."
          unit={WEIGHT_UNITS[units]}
          {...pack}
        />
      ) : null}
      <RpeField {...rpe} />
    </RecordSheet>
  );
}
