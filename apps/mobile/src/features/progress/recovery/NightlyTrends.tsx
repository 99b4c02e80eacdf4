import type { DateRange } from '@muster/core/lib/dates';
import type { FatigueEvidence } from '@muster/core/progress/fatigue';
import type { DailyMetric } from '@muster/core/readiness/metric';
import { Fragment, useState } from 'react';
import { Segments } from '../../../components/ui/Segments';
import { BaselineTrendCard } from './BaselineTrendCard';
import { SleepWeekCard } from './SleepWeekCard';

interface NightlyTrendsProps {
  evidence: FatigueEvidence;
  range: DateRange;
  metrics: readonly DailyMetric[];
}

/** Switches between those of HRV, resting heart rate and sleep that have data. */
export function NightlyTrends({ evidence, ...period }: NightlyTrendsProps) {
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const { hrv, restingHr, sleep } = evidence;
  const measures = [
    { label: 'HRV', card: hrv && <BaselineTrendCard field="hrvMs" trend={hrv} {...period} /> },
    {
      label: 'Resting HR',
      card: restingHr && <BaselineTrendCard field="restingHr" trend={restingHr} {...period} />,
    },
    { label: 'Sleep', card: sleep && <SleepWeekCard sleep={sleep} /> },
  ].filter(({ card }) => card !== null);

  const selected = measures.find(({ label }) => label === selectedLabel) ?? measures[0];
  if (!selected) return null;

  return (
    <>
      {measures.length > 1 ? (
        <Segments
          label="Measure"
          options={measures.map(({ label }) => ({ value: label, label }))}
          value={selected.label}
          onChange={setSelectedLabel}
        />
      ) : null}
      <Fragment key={selected.label}>{selected.card}</Fragment>
    </>
  );
}
