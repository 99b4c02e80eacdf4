import type { TrainingTotals, TrainingWeek } from '@muster/core/progress/training-totals';
import { formatNumber } from '@muster/core/units/format';
import { DISTANCE_UNITS, ELEVATION_UNITS, type UnitSystem } from '@muster/core/units/units';
import { useState } from 'react';
import { BarChart } from '../../../components/charts/BarChart';
import { Card } from '../../../components/ui/Card';
import { FigureRow } from '../../../components/ui/FigureRow';
import { Segments } from '../../../components/ui/Segments';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { buildWeeklyBars } from './weekly-bars';

const HOUR_UNIT = { symbol: 'h', factor: 3600 };
const TIME_UNITS = { metric: HOUR_UNIT, imperial: HOUR_UNIT };

const MEASURES = [
  { label: 'Time', field: 'enduranceSec', unitsBySystem: TIME_UNITS, decimalPlaces: 1 },
  { label: 'Distance', field: 'distanceM', unitsBySystem: DISTANCE_UNITS, decimalPlaces: 1 },
  { label: 'Gain', field: 'gainM', unitsBySystem: ELEVATION_UNITS, decimalPlaces: 0 },
] as const;
type Measure = (typeof MEASURES)[number];

const MEASURE_OPTIONS = MEASURES.map((measure) => ({ value: measure, label: measure.label }));

interface EnduranceCardProps {
  weeks: readonly TrainingWeek[];
  totals: TrainingTotals;
}

function MeasureChart(props: EnduranceCardProps & { measure: Measure; units: UnitSystem }) {
  const { weeks, totals, measure, units } = props;
  const { symbol, factor } = measure.unitsBySystem[units];
  const getValue = (period: TrainingTotals | undefined) => (period?.[measure.field] ?? 0) / factor;
  const formatValue = (value: number) => `${formatNumber(value, measure.decimalPlaces)} ${symbol}`;
  const buildFigure = (label: string, period: TrainingTotals | undefined) => ({
    label,
    value: formatNumber(getValue(period), measure.decimalPlaces),
    unit: symbol,
  });

  return (
    <>
      <FigureRow
        figures={[
          buildFigure('This week', weeks.at(-1)),
          buildFigure('Last week', weeks.at(-2)),
          buildFigure(`${weeks.length} weeks`, totals),
        ]}
      />
      <BarChart
        bars={buildWeeklyBars(weeks, (week) => ({ value: getValue(week) }))}
        formatTick={(value) => formatNumber(value, 2)}
        formatValue={formatValue}
        summary={`Weekly endurance ${measure.label.toLowerCase()}: ${formatValue(getValue(totals))} in ${weeks.length} weeks.`}
      />
    </>
  );
}

export function EnduranceCard({ weeks, totals }: EnduranceCardProps) {
  const units = useAppSelector(selectUnits);
  const [measure, setMeasure] = useState<Measure>(MEASURES[0]);
  const hasEndurance = MEASURES.some(({ field }) => totals[field] > 0);

  return (
    <Card testID="endurance" label="Endurance" accessory="runs, rucks and climbs">
      {hasEndurance ? (
        <>
          <Segments
            label="Measure"
            options={MEASURE_OPTIONS}
            value={measure}
            onChange={setMeasure}
          />
          <MeasureChart weeks={weeks} totals={totals} measure={measure} units={units} />
        </>
      ) : (
        <Text color="muted">
          {`None in the last ${weeks.length} weeks. Log one to see your weekly time, distance and gain.`}
        </Text>
      )}
    </Card>
  );
}
