import { joinDetails } from '@muster/core/lib/text';
import type {
  PrescribedBlock,
  PrescribedStep,
  Prescription,
} from '@muster/core/training/prescription';
import {
  formatBlockClock,
  formatStepLoad,
  formatStepVolume,
} from '@muster/core/training/step-format';
import { formatPace } from '@muster/core/units/format';
import type { UnitSystem } from '@muster/core/units/units';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/ui/Column';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';

interface StepLine {
  key: string;
  name: string;
  volume: string;
  load?: string;
  zone?: string;
  pace?: string;
}

interface StepComparisonProps {
  prescription: Prescription;
  /** The same workout as written. Figures that differ are shown struck through. */
  planned?: Prescription;
  units: UnitSystem;
}

function describeStep(step: PrescribedStep, units: UnitSystem): Omit<StepLine, 'key'> {
  const figures = { volume: formatStepVolume(step, units), load: formatStepLoad(step, units) };
  if (step.kind === 'sets') return { ...figures, name: step.movementName };

  const zone = `zone ${step.zone}`;
  const pace = step.paceSecPerKm === undefined ? undefined : formatPace(step.paceSecPerKm, units);
  return { ...figures, name: `${step.movementName}, ${zone}`, zone, pace };
}

function listBlockLines(block: PrescribedBlock, blockIndex: number, units: UnitSystem): StepLine[] {
  const stepLines = block.steps.map((step, stepIndex) => ({
    key: `${blockIndex}.${stepIndex}`,
    ...describeStep(step, units),
  }));
  if (!block.clock || !('durationSec' in block.clock)) return stepLines;
  return [
    { key: `${blockIndex}`, name: block.title, volume: formatBlockClock(block.clock) },
    ...stepLines,
  ];
}

function listMainLines({ blocks }: Prescription, units: UnitSystem): StepLine[] {
  return blocks.flatMap((block, index) =>
    block.role === 'main' ? listBlockLines(block, index, units) : [],
  );
}

export function StepComparison({
  prescription,
  planned = prescription,
  units,
}: StepComparisonProps) {
  const plannedLines = listMainLines(planned, units);

  return (
    <Column gap="sm">
      {listMainLines(prescription, units).map((line, index) => {
        const { volume, load, zone } = plannedLines[index] ?? line;
        const replaced = joinDetails(
          volume !== line.volume && volume,
          load !== line.load && load,
          zone !== line.zone && zone,
        );
        return (
          <Row key={line.key} wrap justify="space-between" style={styles.line}>
            <Text>{line.name}</Text>
            <Row align="baseline" justify="flex-end" style={styles.figures}>
              {replaced ? (
                <Text
                  role="note"
                  aria-label={`Planned: ${replaced}`}
                  variant="small"
                  color="muted"
                  style={styles.replaced}
                >
                  {replaced}
                </Text>
              ) : null}
              <Text variant="bodyStrong">{joinDetails(line.volume, line.load, line.pace)}</Text>
            </Row>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  figures: { flexGrow: 1, flexShrink: 1 },
  replaced: { textDecorationLine: 'line-through' },
});
