import { roundHalfUp } from '@muster/core/lib/math';
import type { BaselineField } from '@muster/core/readiness/baseline';
import {
  SLEEP_TARGET_MINUTES,
  type Factor,
  type ReadinessEvidence,
  type ReadinessReport,
} from '@muster/core/readiness/score';
import { formatHoursMinutes, formatNumber } from '@muster/core/units/format';
import { tones, type ColorName } from '../../components/theme';
import { Column } from '../../components/ui/Column';
import { Figure } from '../../components/ui/Figure';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { getFactorColor } from '../readiness/bands';
import { describeDeviation } from '../readiness/descriptions';
import { BASELINE_MEASURES } from '../readiness/measures';

interface FactorFigure {
  factor: Factor;
  label: string;
  note: string;
  value: string;
  unit?: string;
}

const MISSING_FIGURE = { note: 'not recorded', value: '–' };

function buildReadingFigure(field: BaselineField, evidence: ReadinessEvidence): FactorFigure {
  const { label, unit, factor, evidenceKey } = BASELINE_MEASURES[field];
  const reading = evidence[evidenceKey];
  const value = reading?.value ?? evidence.dayMetrics.flatMap((metric) => metric[field] ?? [])[0];
  if (value === undefined) return { factor, label, ...MISSING_FIGURE };

  const note = reading ? describeDeviation(reading) : 'no usual yet';
  return { factor, label, note, value: formatNumber(value), unit };
}

function buildSleepFigure({ sleep }: ReadinessEvidence): FactorFigure {
  if (!sleep) return { factor: 'sleep', label: 'Sleep', ...MISSING_FIGURE };
  const percent = roundHalfUp((sleep.sleepMinutes / SLEEP_TARGET_MINUTES) * 100);
  return {
    factor: 'sleep',
    label: 'Sleep',
    note: `${percent}% of ${SLEEP_TARGET_MINUTES / 60} h`,
    value: formatHoursMinutes(sleep.sleepMinutes),
  };
}

function getNoteColor(factor: Factor, report: ReadinessReport): ColorName {
  const value = report[`${factor}Component`];
  if (value === null) return 'muted';
  const color = getFactorColor({ factor, value });
  return color === 'green' ? 'muted' : tones[color].color;
}

export function FactorFigures({ report }: { report: ReadinessReport }) {
  const figures = [
    buildReadingFigure('hrvMs', report.evidence),
    buildReadingFigure('restingHr', report.evidence),
    buildSleepFigure(report.evidence),
  ];

  return figures.map(({ factor, label, note, value, unit }) => (
    <Row key={factor} accessible gap="xs">
      <Column fill>
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Text variant="small" color={getNoteColor(factor, report)}>
          {note}
        </Text>
      </Column>
      <Figure value={value} unit={unit} />
    </Row>
  ));
}
