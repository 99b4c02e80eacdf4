import { DAYS_PER_WEEK, type DateRange } from '@muster/core/lib/dates';
import {
  calculateMeanScore,
  countDaysInBand,
  listReadinessReports,
} from '@muster/core/progress/readiness-history';
import { MIN_BASELINE_DAYS } from '@muster/core/readiness/baseline';
import type { Readiness, ReadinessInputs } from '@muster/core/readiness/score';
import { router } from 'expo-router';
import { ZoneBar } from '../../../components/charts/ZoneBar';
import { tones } from '../../../components/theme';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { FigureRow } from '../../../components/ui/FigureRow';
import { BAND_STYLES } from '../../readiness/bands';
import { ReadinessChart } from '../../readiness/ReadinessChart';
import { HeadlineFigure } from '../HeadlineFigure';

const SCORED_BANDS = ['green', 'amber', 'red'] as const;

function describeLastWeek(days: readonly Readiness[], meanScore: number): string {
  const weekScore = calculateMeanScore(days.slice(-DAYS_PER_WEEK));
  if (weekScore === null) return 'No score in the last 7 days';
  const difference = weekScore - meanScore;
  const comparison =
    difference === 0
      ? 'the same'
      : `${Math.abs(difference)} ${difference > 0 ? 'higher' : 'lower'}`;
  return `Last 7 days: ${weekScore}, which is ${comparison}`;
}

function BandCounts({ days }: { days: readonly Readiness[] }) {
  const bands = SCORED_BANDS.map((band) => ({
    ...BAND_STYLES[band],
    size: countDaysInBand(days, band),
  }));
  return (
    <>
      <ZoneBar zones={bands} />
      <FigureRow
        figures={bands.map(({ label, tone, size }) => ({
          label,
          value: String(size),
          unit: size === 1 ? 'day' : 'days',
          color: tones[tone].color,
        }))}
      />
    </>
  );
}

interface ReadinessTrendCardProps {
  range: DateRange;
  inputs: ReadinessInputs;
}

export function ReadinessTrendCard({ range, inputs }: ReadinessTrendCardProps) {
  const days = listReadinessReports(range, inputs);
  const meanScore = calculateMeanScore(days);

  if (meanScore === null) {
    return (
      <EmptyState
        icon="pulse-outline"
        title={`No scores in ${days.length} days`}
        message={`Your trend starts after ${MIN_BASELINE_DAYS} mornings, from a wearable or entered by hand.`}
      >
        <Button
          variant="primary"
          label="Connect a wearable"
          onPress={() => router.push('/devices')}
        />
        <Button label="Enter this morning" onPress={() => router.push('/morning')} />
      </EmptyState>
    );
  }

  return (
    <Card testID="readiness-trend" label="Readiness" accessory="tap a day to see why">
      <HeadlineFigure
        value={String(meanScore)}
        title={`${days.length}-day average`}
        subtitle={describeLastWeek(days, meanScore)}
      />
      <ReadinessChart days={days} onPressDate={(date) => router.push(`/readiness?date=${date}`)} />
      <BandCounts days={days} />
    </Card>
  );
}
