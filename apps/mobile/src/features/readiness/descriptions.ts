import { roundHalfUp } from '@muster/core/lib/math';
import { formatCount, formatList } from '@muster/core/lib/text';
import { MIN_BASELINE_DAYS, type BaselineReading } from '@muster/core/readiness/baseline';
import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import {
  FACTORS,
  hasRecoveryData,
  listWeightedComponents,
  type Factor,
  type ReadinessReport,
} from '@muster/core/readiness/score';
import type { Workload } from '@muster/core/readiness/workload';

const FACTOR_NAMES: Record<Factor, string> = {
  hrv: 'HRV',
  rhr: 'resting heart rate',
  sleep: 'sleep',
  load: 'load',
};

export function describeDeviation({ value, mean }: BaselineReading): string {
  const difference = roundHalfUp(value) - roundHalfUp(mean);
  if (difference === 0) return 'as usual';
  return `${Math.abs(difference)} ${difference > 0 ? 'above' : 'below'} usual`;
}

export function describeWorkload({ ratio }: Workload): string {
  const percent = roundHalfUp(Math.abs(ratio - 1) * 100);
  if (percent === 0) return 'same as your usual week';
  return `${percent}% ${ratio > 1 ? 'above' : 'below'} your usual week`;
}

/** Why there is no score, and what to do about it. */
export function describeUnknownScore(
  { evidence }: ReadinessReport,
  { isToday, hasExclusion }: { isToday: boolean; hasExclusion: boolean },
) {
  const { dataDayCount, dayMetrics, hasWearableData } = evidence;
  const hasNight = dayMetrics.some(hasRecoveryData);
  if (hasExclusion && !hasNight) {
    return {
      title: 'This night is set aside',
      message: 'Enter the morning by hand, or use the record again.',
    };
  }
  if (dataDayCount === 0) {
    return {
      title: 'No wearable data yet',
      message: 'Connect a wearable, or enter your sleep and pulse each morning.',
    };
  }
  if (dataDayCount < MIN_BASELINE_DAYS) {
    const remaining = formatCount(MIN_BASELINE_DAYS - dataDayCount, 'more morning');
    return {
      title: `Day ${dataDayCount} of ${MIN_BASELINE_DAYS}`,
      message: `Muster is learning what is usual for you. A score needs ${remaining}.`,
    };
  }
  if (hasNight) {
    return {
      title: 'This source is still new',
      message: `HRV and pulse count after ${MIN_BASELINE_DAYS} days from one source. Add your sleep for a score now.`,
    };
  }
  return {
    title: isToday ? 'Nothing yet from last night' : 'Nothing from that night',
    message: hasWearableData
      ? 'Open your wearable’s own app so that it uploads, or enter the morning by hand.'
      : 'Enter your sleep and pulse to get a score.',
  };
}

/** Names the factors of a score that lacks some. Null when all are present. */
export function describePartialScore(report: ReadinessReport): string | null {
  const names = listWeightedComponents(report).map(({ factor }) => FACTOR_NAMES[factor]);
  if (report.score === null || names.length === FACTORS.length) return null;
  return `Scored from ${formatList(names)} only.`;
}

export function describeCalibration({
  evidence: { calibratingHrv, hrv },
}: ReadinessReport): string | null {
  if (!calibratingHrv) return null;
  const { source, sampleCount } = calibratingHrv;
  const progress = `${SOURCE_NAMES[source]} is on day ${sampleCount} of ${MIN_BASELINE_DAYS}, and its HRV counts from the last of those.`;
  return hrv ? `${progress} Until then HRV comes from ${SOURCE_NAMES[hrv.source]}.` : progress;
}
