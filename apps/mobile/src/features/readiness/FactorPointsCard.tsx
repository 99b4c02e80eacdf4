import { roundHalfUp, sumBy } from '@muster/core/lib/math';
import type { BaselineReading } from '@muster/core/readiness/baseline';
import {
  FACTORS,
  listWeightedComponents,
  type Factor,
  type ReadinessEvidence,
  type ReadinessReport,
} from '@muster/core/readiness/score';
import { formatDuration, formatNumber } from '@muster/core/units/format';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { getFactorColor } from './bands';
import { describePartialScore, describeWorkload } from './descriptions';

const FACTOR_LABELS: Record<Factor, string> = {
  hrv: 'HRV',
  rhr: 'Resting HR',
  sleep: 'Sleep',
  load: 'Load',
};

/** Rounds running totals instead of each value, so that the results add up to the rounded sum. */
function roundPreservingSum(values: readonly number[]): number[] {
  const roundPrefix = (length: number) =>
    roundHalfUp(sumBy(values.slice(0, length), (value) => value));
  return values.map((_, index) => roundPrefix(index + 1) - roundPrefix(index));
}

function describeReading(reading: BaselineReading | null, unit: string): string | null {
  return reading && `${formatNumber(reading.value)} ${unit}, usually ${formatNumber(reading.mean)}`;
}

function describeFactors({
  hrv,
  restingHr,
  sleep,
  workload,
}: ReadinessEvidence): Record<Factor, string> {
  return {
    hrv: describeReading(hrv, 'ms') ?? 'no reading to compare',
    rhr: describeReading(restingHr, 'bpm') ?? 'no reading to compare',
    sleep: sleep ? formatDuration(sleep.sleepMinutes * 60) : 'not recorded',
    load: workload ? describeWorkload(workload) : 'no workouts in the last four weeks',
  };
}

export function FactorPointsCard({ report }: { report: ReadinessReport }) {
  const components = listWeightedComponents(report);
  const points = roundPreservingSum(components.map(({ value, weight }) => value * weight));
  const descriptions = describeFactors(report.evidence);
  const partialNote = describePartialScore(report);

  return (
    <Card label="Points from each factor" testID="factor-points">
      {FACTORS.map((factor) => {
        const index = components.findIndex((component) => component.factor === factor);
        const component = components[index];
        const earned = points[index] ?? 0;
        return (
          <Column key={factor} accessible gap="xs">
            <Row justify="space-between" align="baseline">
              <Column fill>
                <Text variant="bodyStrong">
                  {FACTOR_LABELS[factor]}
                  <Text variant="small" color="muted">{`  ${descriptions[factor]}`}</Text>
                </Text>
              </Column>
              {component ? (
                <Text variant="bodyStrong">
                  {earned}
                  <Text
                    variant="small"
                    color="muted"
                  >{` / ${Math.max(earned, roundHalfUp(component.weight * 100))}`}</Text>
                </Text>
              ) : null}
            </Row>
            {component ? (
              <ProgressBar fraction={component.value / 100} color={getFactorColor(component)} />
            ) : null}
          </Column>
        );
      })}
      {partialNote ? (
        <Text
          variant="small"
          color="muted"
        >{`${partialNote} A missing factor’s points go to the rest.`}</Text>
      ) : null}
    </Card>
  );
}
