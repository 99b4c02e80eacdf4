import { describeClimbSubstitute } from '@muster/core/catalogue/climb-substitute';
import { joinDetails } from '@muster/core/lib/text';
import type {
  PrescribedBlock,
  PrescribedStep,
  Prescription,
} from '@muster/core/training/prescription';
import {
  formatBlockClock,
  formatEstimatedDuration,
  formatStep,
  formatStepVolume,
} from '@muster/core/training/step-format';
import { getTalkTest } from '@muster/core/training/zones';
import { formatDuration, formatPace } from '@muster/core/units/format';
import type { UnitSystem } from '@muster/core/units/units';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Column } from '../../components/ui/Column';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';

const FORMAT_LABELS = { straight: undefined, superset: 'Superset', circuit: 'Circuit' };

interface WorkoutSheetProps {
  prescription: Prescription;
  /** When the workout is done, such as "Week 2, day 3". */
  caption: string;
  onClose: () => void;
  /** Actions, shown above the steps. */
  children?: ReactNode;
}

function describeBlock({ title, clock, format }: PrescribedBlock): string {
  const hasTimeLimit = clock !== undefined && 'durationSec' in clock;
  return joinDetails(title, hasTimeLimit ? formatBlockClock(clock) : FORMAT_LABELS[format]);
}

function describeStep(step: PrescribedStep, units: UnitSystem): string {
  const rest =
    step.kind !== 'steady' && step.restSec ? `rest ${formatDuration(step.restSec)}` : null;
  if (step.kind === 'sets') {
    if (step.pctOfMax === undefined) return joinDetails(formatStep(step, units), rest);
    const amount =
      step.loadKg === undefined ? formatStepVolume(step, units) : formatStep(step, units);
    return joinDetails(amount, `${step.pctOfMax}% of max`, rest);
  }
  return joinDetails(
    formatStep(step, units),
    step.paceSecPerKm !== undefined && formatPace(step.paceSecPerKm, units),
    `zone ${step.zone}, ${getTalkTest(step.zone)}`,
    rest,
  );
}

function listStepLines(step: PrescribedStep, units: UnitSystem): string[] {
  const gainM = step.kind === 'sets' ? undefined : step.gainM;
  const substitute = gainM === undefined ? undefined : describeClimbSubstitute(gainM, units);
  return [describeStep(step, units), step.notes, substitute].filter((line) => line !== undefined);
}

/** The whole of a workout, to read before doing it. */
export function WorkoutSheet({ prescription, caption, onClose, children }: WorkoutSheetProps) {
  const units = useAppSelector(selectUnits);

  function openMovement(movementId: string) {
    // A modal would cover the pushed screen.
    onClose();
    router.push(`/movement/${movementId}`);
  }

  return (
    <Sheet title={prescription.title} onClose={onClose}>
      <Column gap="xs">
        <Text variant="small" color="muted">
          {joinDetails(caption, formatEstimatedDuration(prescription))}
        </Text>
        <Text>{prescription.purpose}</Text>
      </Column>
      {children}
      {prescription.blocks.map((block, blockIndex) => (
        <Column key={blockIndex} gap="xs">
          <Text variant="label" color={block.role === 'main' ? 'accent' : 'muted'}>
            {describeBlock(block)}
          </Text>
          {block.steps.map((step, stepIndex) => (
            <ListRow
              key={stepIndex}
              title={step.movementName}
              subtitle={listStepLines(step, units).join('\n')}
              onPress={() => openMovement(step.movementId)}
            />
          ))}
        </Column>
      ))}
      <Notice title="Coaching notes" message={prescription.notes} />
    </Sheet>
  );
}
