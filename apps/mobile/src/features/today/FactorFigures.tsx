import { roundHalfUp } from '@muster/core/lib/math';
import type { BaselineReading } from '@muster/core/readiness/baseline';
import { SLEEP_TARGET_MINUTES, type ReadinessReport } from '@muster/core/readiness/score';
import { formatHoursMinutes, formatNumber } from '@muster/core/units/format';
import { Column } from '../../components/ui/Column';
import { Figure } from '../../components/ui/Figure';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { describeDeviation } from '../readiness/descriptions';

/** A component below this is half a standard deviation on the wrong side of the baseline. */
const WARNING_COMPONENT = 37.5;

interface FactorFigure {
  label: string;
  note: string;
  value: string;
  unit?: string;
  isWarning?: boolean;
}

function buildReadingFigure(
  label: string,
  unit: string,
  reading: BaselineReading | null,
  component: number | null,
): FactorFigure {
  if (!reading || component === null) return { label, note: 'not counted', value: '–' };
  const isWarning = component < WARNING_COMPONENT;
  return {
    label,
    note: describeDeviation(reading),
    value: formatNumber(reading.value),
    unit,
    isWarning,
  };
}

function buildSleepFigure({ evidence: { sleep } }: ReadinessReport): FactorFigure {
  if (!sleep) return { label: 'Sleep', note: 'not recorded', value: '–' };
  const percent = roundHalfUp((sleep.sleepMinutes / SLEEP_TARGET_MINUTES) * 100);
  return {
    label: 'Sleep',
    note: `${percent}% of ${SLEEP_TARGET_MINUTES / 60} h`,
    value: formatHoursMinutes(sleep.sleepMinutes),
  };
}

export function FactorFigures({ report }: { report: ReadinessReport }) {
  const figures = [
    buildReadingFigure('HRV', 'ms', report.evidence.hrv, report.hrvComponent),
    buildReadingFigure('Resting HR', 'bpm', report.evidence.restingHr, report.rhrComponent),
    buildSleepFigure(report),
  ];

  return figures.map(({ label, note, value, unit, isWarning }) => (
    <Row key={label} accessible gap="xs">
      <Column fill>
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Text variant="small" color={isWarning ? 'amber' : 'muted'}>
          {note}
        </Text>
      </Column>
      <Figure value={value} unit={unit} />
    </Row>
  ));
}
