import { formatLongDate, getTrailingRange } from '@muster/core/lib/dates';
import { listReadinessReports } from '@muster/core/progress/readiness-history';
import { BASELINE_WINDOW_DAYS } from '@muster/core/readiness/baseline';
import { calculateReadiness } from '@muster/core/readiness/score';
import { goBack } from '../../components/navigation';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { DateStepper } from '../../components/ui/DateStepper';
import { LoadingState } from '../../components/ui/LoadingState';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useDateParam } from '../../hooks/use-date-param';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { BAND_STYLES } from './bands';
import { BaselineCard } from './BaselineCard';
import { DailyActivityCard } from './DailyActivityCard';
import { describeCalibration, describeUnknownScore } from './descriptions';
import { FactorPointsCard } from './FactorPointsCard';
import { ReadinessChart } from './ReadinessChart';
import { selectHasExclusion } from './selectors';
import { SleepCard } from './SleepCard';
import { SourceRecordsCard } from './SourceRecordsCard';
import { useReadinessFacts } from './use-readiness-facts';

const CHART_DAYS = 30;

export function ReadinessScreen() {
  const today = useAppSelector(selectToday);
  const [date, setDate] = useDateParam();
  const hasExclusion = useAppSelector((state) => selectHasExclusion(state, date));
  const { facts, errorMessage, retry } = useReadinessFacts(
    getTrailingRange(date, CHART_DAYS + BASELINE_WINDOW_DAYS),
  );
  const dateStepper = <DateStepper label="Date" value={date} max={today} onChange={setDate} />;

  if (!facts) {
    return (
      <Screen eyebrow={formatLongDate(date)} title="Readiness" onBack={goBack} footer={dateStepper}>
        <LoadingState errorMessage={errorMessage} onRetry={retry} />
      </Screen>
    );
  }

  const { inputs, allMetrics } = facts;
  const report = calculateReadiness(date, inputs);
  const days = listReadinessReports(getTrailingRange(date, CHART_DAYS), inputs);
  const { label, tone } = BAND_STYLES[report.band];

  return (
    <Screen
      eyebrow={formatLongDate(date)}
      title={report.score === null ? 'No score' : `Why ${report.score}?`}
      onBack={goBack}
      action={<Badge label={label} tone={tone} />}
      footer={dateStepper}
    >
      {report.score === null ? (
        <Notice
          tone="info"
          {...describeUnknownScore(report, { isToday: date === today, hasExclusion })}
        />
      ) : (
        <>
          <FactorPointsCard report={report} />
          <Notice tone="info" message={describeCalibration(report)} />
        </>
      )}
      <BaselineCard field="hrvMs" report={report} metrics={inputs.metrics} />
      <BaselineCard field="restingHr" report={report} metrics={inputs.metrics} />
      {report.evidence.sleep ? <SleepCard sleep={report.evidence.sleep} /> : null}
      <DailyActivityCard date={date} metrics={inputs.metrics} />
      {days.some(({ score }) => score !== null) ? (
        <Card label={`Readiness, ${CHART_DAYS} days`} accessory="tap a day to open it">
          <ReadinessChart key={date} days={days} onPressDate={setDate} />
        </Card>
      ) : null}
      <SourceRecordsCard date={date} allMetrics={allMetrics} />
    </Screen>
  );
}
