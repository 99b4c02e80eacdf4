import type { Program } from '@muster/core/catalogue/program';
import type { DateRange } from '@muster/core/lib/dates';
import type { Benchmark } from '@muster/core/training/benchmark';
import type { Max } from '@muster/core/training/max';
import {
  compareMaxes,
  compareTests,
  type FirstAndLast,
} from '@muster/core/training/program-results';
import { formatClock, formatWeight } from '@muster/core/units/format';
import type { UnitSystem } from '@muster/core/units/units';
import { Card } from '../../components/ui/Card';
import { Figure } from '../../components/ui/Figure';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { selectBenchmarks } from '../benchmarks/selectors';
import { selectMaxes } from '../maxes/selectors';
import { DividedList } from '../programs/DividedList';
import { selectMovementsById } from '../programs/selectors';

interface ComparisonRowProps {
  title: string;
  subtitle: string;
  value: string;
  isImproved: boolean;
}

function ComparisonRow({ title, subtitle, value, isImproved }: ComparisonRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Figure value={value} color={isImproved ? 'green' : 'text'} />}
    />
  );
}

function describeChange(
  change: number,
  formatAmount: (amount: number) => string,
  [below, above]: [string, string],
) {
  if (change === 0) return 'no change';
  return `${formatAmount(Math.abs(change))} ${change < 0 ? below : above}`;
}

function describeTest(
  { first, last }: FirstAndLast<Benchmark>,
  program: Program,
): ComparisonRowProps {
  const { name: title, valueSec } = last ?? first;
  const value = formatClock(valueSec);
  const standardSec =
    title === program.workouts.at(-1)?.benchmarkName && program.goalEvent?.standardSec;
  if (standardSec) {
    const isMet = valueSec <= standardSec;
    const subtitle = `${formatClock(Math.abs(valueSec - standardSec))} ${isMet ? 'inside' : 'outside'} the standard of ${formatClock(standardSec)}`;
    return { title, value, subtitle, isImproved: isMet };
  }
  if (!last) return { title, value, subtitle: 'One result', isImproved: false };

  const change = describeChange(valueSec - first.valueSec, formatClock, ['faster', 'slower']);
  return {
    title,
    value,
    subtitle: `From ${formatClock(first.valueSec)} · ${change}`,
    isImproved: valueSec < first.valueSec,
  };
}

function describeMax({ first, last }: { first: Max; last: Max }, units: UnitSystem) {
  const formatAmount = (weightKg: number) => formatWeight(weightKg, units);
  const change = describeChange(last.valueKg - first.valueKg, formatAmount, ['less', 'more']);
  return {
    value: formatAmount(last.valueKg),
    subtitle: `From ${formatAmount(first.valueKg)} · ${change}`,
    isImproved: last.valueKg > first.valueKg,
  };
}

export function ComparisonCard({ program, range }: { program: Program; range: DateRange }) {
  const units = useAppSelector(selectUnits);
  const movementsById = useAppSelector(selectMovementsById);
  const tests = compareTests(program, useAppSelector(selectBenchmarks), range);
  const lifts = compareMaxes(program, useAppSelector(selectMaxes), range);

  return (
    <Card testID="comparison-card" label="First test against last" gap="sm">
      <DividedList>
        {tests.map((test) => (
          <ComparisonRow key={test.first.id} {...describeTest(test, program)} />
        ))}
        {lifts.map((lift) => (
          <ComparisonRow
            key={lift.first.id}
            title={movementsById.get(lift.first.movementId)?.name ?? 'Lift'}
            {...describeMax(lift, units)}
          />
        ))}
      </DividedList>
      {tests.length + lifts.length === 0 ? (
        <Text color="muted">
          No test time or new max was logged, so there is nothing to compare.
        </Text>
      ) : null}
    </Card>
  );
}
