import { roundHalfUp } from '@muster/core/lib/math';
import { SLEEP_TARGET_MINUTES, type ReadinessReport } from '@muster/core/readiness/score';
import { formatHoursMinutes, formatNumber } from '@muster/core/units/format';
import { Column } from '../../components/ui/Column';
import { Figure } from '../../components/ui/Figure';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { getFactorColor } from '../readiness/bands';
import { describeDeviation } from '../readiness/descriptions';

interface FactorFigure {
  label: string;
  note: string;
  value: string;
  unit?: string;
  isWarning?: boolean;
}

const READINGS = [
  { label: 'HRV', unit: 'ms', factor: 'hrv', evidenceKey: 'hrv' },
  { label: 'Resting HR', unit: 'bpm', factor: 'rhr', evidenceKey: 'restingHr' },
] as const;

function listReadingFigures(report: ReadinessReport): FactorFigure[] {
  return READINGS.map(({ label, unit, factor, evidenceKey }) => {
    const reading = report.evidence[evidenceKey];
    const component = report[`${factor}Component`];
    if (!reading || component === null) return { label, note: 'not counted', value: '–' };
    const isWarning = getFactorColor({ factor, value: component }) !== 'green';
    return {
      label,
      note: describeDeviation(reading),
      value: formatNumber(reading.value),
      unit,
      isWarning,
    };
  });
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
  const figures = [...listReadingFigures(report), buildSleepFigure(report)];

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
