import { formatDate, getTrailingRange } from '@muster/core/lib/dates';
import { capitalizeFirstLetter } from '@muster/core/lib/text';
import {
  MAX_RAISED_RATIO,
  MAX_STEADY_RATIO,
  MIN_LOAD_HISTORY_DAYS,
  MIN_STEADY_RATIO,
  listRollingLoads,
} from '@muster/core/progress/load-status';
import { formatNumber } from '@muster/core/units/format';
import { LineChart } from '../../../components/charts/LineChart';
import { ZoneBar, type Zone } from '../../../components/charts/ZoneBar';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { FigureRow } from '../../../components/ui/FigureRow';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { describeWorkload } from '../../readiness/descriptions';
import { selectReadinessInputs } from '../../readiness/selectors';
import { HeadlineFigure } from '../HeadlineFigure';
import { selectFatigue } from '../selectors';

const CHART_DAYS = 28;
const MAX_GAUGE_RATIO = 2;

const LEVELS = {
  light: { label: 'Light', tone: 'info', advice: 'Right for an easy week or a taper.' },
  steady: { label: 'Steady', tone: 'green', advice: 'A load you are used to.' },
  raised: { label: 'Raised', tone: 'amber', advice: 'A step up. Keep easy days easy.' },
  high: { label: 'High', tone: 'red', advice: 'A big jump. Add nothing extra.' },
} as const;

const GAUGE_ZONES: Zone[] = [
  { color: LEVELS.light.tone, size: MIN_STEADY_RATIO },
  { color: LEVELS.steady.tone, size: MAX_STEADY_RATIO - MIN_STEADY_RATIO },
  { color: LEVELS.raised.tone, size: MAX_RAISED_RATIO - MAX_STEADY_RATIO },
  { color: LEVELS.high.tone, size: MAX_GAUGE_RATIO - MAX_RAISED_RATIO },
];

export function LoadStatusCard() {
  const history = useAppSelector(selectReadinessInputs);
  const { load } = useAppSelector(selectFatigue).evidence;

  if (!load) {
    return (
      <Notice
        tone="info"
        title="No load in the last four weeks"
        message="Start with a light week. Your load against your usual week returns as you log workouts."
      />
    );
  }
  if (load.level === 'unknown') {
    return (
      <Notice
        tone="info"
        title="Learning your usual week"
        message={`Keep logging. ${MIN_LOAD_HISTORY_DAYS} days after your first workout, each week is compared with your usual load.`}
      />
    );
  }

  const { label, tone, advice } = LEVELS[load.level];
  const days = listRollingLoads(getTrailingRange(load.endDate, CHART_DAYS), history);

  return (
    <Card testID="load-status" label="Workload" accessory={<Badge label={label} tone={tone} />}>
      <HeadlineFigure
        value={`${formatNumber(load.ratio, 2)}×`}
        title={capitalizeFirstLetter(describeWorkload(load))}
        subtitle={advice}
      />
      <ZoneBar zones={GAUGE_ZONES} markerFraction={load.ratio / MAX_GAUGE_RATIO} />
      <FigureRow
        figures={[
          { label: `7 days to ${formatDate(load.endDate)}`, value: formatNumber(load.acute) },
          { label: 'Your usual week', value: formatNumber(load.chronic) },
        ]}
      />
      <LineChart
        points={days.map((day) => ({ date: day.date, value: day.acute, range: day.steadyRange }))}
        markerColor={tone}
        formatValue={(value) => `${formatNumber(value)} over 7 days`}
        summary={`7-day load over ${CHART_DAYS} days. It is now ${formatNumber(load.acute)}, ${describeWorkload(load)}.`}
      />
      <Text variant="small" color="muted">
        {`Line: 7-day load. Shaded: steady, ${MIN_STEADY_RATIO} to ${MAX_STEADY_RATIO} times your usual week.`}
      </Text>
    </Card>
  );
}
