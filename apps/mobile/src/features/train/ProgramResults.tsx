import type { Program } from '@muster/core/catalogue/program';
import { filterNextPrograms } from '@muster/core/catalogue/recommendation';
import { formatDate } from '@muster/core/lib/dates';
import { sumBy } from '@muster/core/lib/math';
import type { Enrollment } from '@muster/core/training/enrollment';
import { getEnrollmentRange } from '@muster/core/training/program-results';
import { formatNumber } from '@muster/core/units/format';
import { DISTANCE_UNITS, type UnitSystem } from '@muster/core/units/units';
import type { ReactNode } from 'react';
import { Card } from '../../components/ui/Card';
import { FigureRow } from '../../components/ui/FigureRow';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { selectLogs, selectUnits, type LocalLog } from '../../sync/selectors';
import { ProgramCard } from '../programs/ProgramCard';
import { selectRankedPrograms } from '../programs/selectors';
import { ComparisonCard } from './ComparisonCard';

const SUGGESTION_COUNT = 2;

interface ProgramResultsProps {
  program: Program;
  enrollment: Enrollment;
  /** An action, shown under the totals. */
  children?: ReactNode;
}

function listTotals(logs: readonly LocalLog[], units: UnitSystem) {
  const { factor, symbol } = DISTANCE_UNITS[units];
  const distanceM = sumBy(logs, (log) => log.distanceM);
  return [
    { label: 'Workouts', value: String(logs.length) },
    { label: 'Time', value: formatNumber(sumBy(logs, (log) => log.durationMin) / 60), unit: 'h' },
    distanceM > 0
      ? { label: 'Distance', value: formatNumber(distanceM / factor), unit: symbol }
      : { label: 'Sets', value: formatNumber(sumBy(logs, (log) => log.setCount)) },
  ];
}

export function ProgramResults({ program, enrollment, children }: ProgramResultsProps) {
  const today = useAppSelector(selectToday);
  const units = useAppSelector(selectUnits);
  const logs = useAppSelector(selectLogs).filter((log) => log.enrollmentId === enrollment.id);
  const suggestions = filterNextPrograms(useAppSelector(selectRankedPrograms), program);
  const range = getEnrollmentRange(enrollment, today);

  return (
    <>
      <Card>
        <ListRow
          icon="trophy-outline"
          title={`${program.title} is done`}
          subtitle={`${formatDate(range.from)} to ${formatDate(range.to, 'D MMM YYYY')}`}
        />
        {logs.length > 0 ? <FigureRow figures={listTotals(logs, units)} /> : null}
        {children}
      </Card>
      <ComparisonCard program={program} range={range} />
      <Card label="What next" gap="sm">
        <Text>
          Take an easy week first. Then build on it with one of these, or start it again from
          Programs with your new numbers.
        </Text>
      </Card>
      {suggestions.slice(0, SUGGESTION_COUNT).map((suggestion, index) => (
        <ProgramCard key={suggestion.id} program={suggestion} isRecommended={index === 0} />
      ))}
    </>
  );
}
