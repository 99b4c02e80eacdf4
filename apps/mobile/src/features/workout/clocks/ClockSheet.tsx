import { zodResolver } from '@hookform/resolvers/zod';
import { clockTypeSchema, type ClockType } from '@muster/core/player/clock';
import { clockSettingsSchema } from '@muster/core/player/clock-settings';
import { startCustomTimer } from '@muster/core/player/draft-timer';
import { CLOCK_NAMES } from '@muster/core/training/step-format';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/ui/Button';
import { ChoiceField } from '../../../components/ui/ChoiceField';
import { Column } from '../../../components/ui/Column';
import { DurationField } from '../../../components/ui/DurationField';
import { ListRow } from '../../../components/ui/ListRow';
import { NumberField } from '../../../components/ui/NumberField';
import { Row } from '../../../components/ui/Row';
import { Sheet } from '../../../components/ui/Sheet';
import { Toggle } from '../../../components/ui/Toggle';
import { useField } from '../../../hooks/use-field';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useUpdateDraft } from '../use-update-draft';
import { selectIsSoundOn, soundToggled } from './sound-slice';

const TYPE_OPTIONS = clockTypeSchema.options.map((value) => ({ value, label: CLOCK_NAMES[value] }));

const TYPE_HINTS: Record<ClockType, string> = {
  stopwatch: 'Counts up until you stop it.',
  countdown: 'Counts down to zero.',
  emom: 'Every minute on the minute.',
  amrap: 'As many rounds as possible.',
  interval: 'Work and rest in turn.',
};

const DEFAULT_SETTINGS = {
  type: 'stopwatch' as const,
  durationSec: 300,
  minuteCount: 10,
  workSec: 40,
  restSec: 20,
  roundCount: 8,
};

export function ClockSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const updateDraft = useUpdateDraft();
  const isSoundOn = useAppSelector(selectIsSoundOn);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(clockSettingsSchema),
    defaultValues: DEFAULT_SETTINGS,
  });
  const type = useField(control, 'type');
  const duration = useField(control, 'durationSec');
  const minuteCount = useField(control, 'minuteCount');
  const work = useField(control, 'workSec');
  const rest = useField(control, 'restSec');
  const roundCount = useField(control, 'roundCount');

  const startClock = handleSubmit((settings) => {
    onClose();
    updateDraft((draft, nowMs) => startCustomTimer(draft, settings, nowMs));
  });

  return (
    <Sheet title="Clocks" onClose={onClose}>
      <ChoiceField {...type} label="Clock" options={TYPE_OPTIONS} hint={TYPE_HINTS[type.value]} />
      {type.value === 'countdown' ? (
        <DurationField {...duration} label="Time" unit="seconds" />
      ) : null}
      {type.value === 'emom' || type.value === 'amrap' ? (
        <NumberField {...minuteCount} label="Minutes" />
      ) : null}
      {type.value === 'interval' ? (
        <>
          <Row align="flex-start">
            <Column fill>
              <NumberField {...work} label="Work, seconds" />
            </Column>
            <Column fill>
              <NumberField {...rest} label="Rest, seconds" />
            </Column>
          </Row>
          <NumberField {...roundCount} label="Rounds" />
        </>
      ) : null}
      <ListRow
        title="Sounds"
        subtitle="For every clock, over your music."
        trailing={
          <Toggle
            label="Sounds"
            value={isSoundOn}
            onChange={(isOn) => dispatch(soundToggled(isOn))}
          />
        }
      />
      <Button variant="primary" icon="play" label="Start" onPress={() => void startClock()} />
    </Sheet>
  );
}
