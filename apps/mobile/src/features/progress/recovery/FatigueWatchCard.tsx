import type { BaselineTrend } from '@muster/core/progress/baseline-trend';
import {
  FATIGUE_SIGNS,
  type FatigueAssessment,
  type FatigueEvidence,
  type FatigueSign,
} from '@muster/core/progress/fatigue';
import { formatDuration, formatNumber } from '@muster/core/units/format';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { FATIGUE_TITLE, describeAdvice } from '../fatigue-descriptions';
import { POSITION_LABELS } from './range-positions';

const SIGN_LABELS: Record<FatigueSign, string> = {
  load: 'Load',
  hrv: 'HRV',
  restingHr: 'Resting HR',
  sleep: 'Sleep',
  redDays: 'Red days',
};

const ROW_STYLES = {
  warning: { icon: 'alert-circle', iconColor: 'amber', textColor: 'amber' },
  normal: { icon: 'checkmark-circle', iconColor: 'green', textColor: 'text' },
  unknown: { icon: 'ellipse-outline', iconColor: 'muted', textColor: 'muted' },
} as const;

function summarizeTrend(trend: BaselineTrend | null): string | null {
  return trend?.usualRange ? POSITION_LABELS[trend.position] : null;
}

/** Null for a sign that has too little data. */
function summarizeEvidence(evidence: FatigueEvidence): Record<FatigueSign, string | null> {
  const { load, hrv, restingHr, sleep, redDayCount, scoredDayCount } = evidence;
  return {
    load: load && load.level !== 'unknown' ? `${formatNumber(load.ratio, 2)}× usual` : null,
    hrv: summarizeTrend(hrv),
    restingHr: summarizeTrend(restingHr),
    sleep: sleep && `${formatDuration(sleep.meanMinutes * 60)} a night`,
    redDays: scoredDayCount > 0 ? `${redDayCount} of ${scoredDayCount}` : null,
  };
}

function getHeadline({ isFatigued, signs }: FatigueAssessment, hasData: boolean): string {
  if (!hasData) return 'Nothing to go on yet';
  if (isFatigued) return FATIGUE_TITLE;
  return signs.length > 0 ? 'One sign to watch' : 'No sign of fatigue';
}

interface SignRowProps {
  label: string;
  summary: string | null;
  isPresent: boolean;
}

function SignRow({ label, summary, isPresent }: SignRowProps) {
  const knownStatus = isPresent ? 'warning' : 'normal';
  const { icon, iconColor, textColor } = ROW_STYLES[summary === null ? 'unknown' : knownStatus];
  const text = summary ?? 'Too little data';

  return (
    <Row
      accessible
      role="listitem"
      aria-label={`${label}: ${text}${isPresent ? ', a sign of fatigue' : ''}`}
    >
      <Icon name={icon} size={18} color={iconColor} />
      <Column fill>
        <Text>{label}</Text>
      </Column>
      <Text variant={summary === null ? 'body' : 'bodyStrong'} color={textColor} align="right">
        {text}
      </Text>
    </Row>
  );
}

export function FatigueWatchCard({ fatigue }: { fatigue: FatigueAssessment }) {
  const summaries = summarizeEvidence(fatigue.evidence);
  const hasData = Object.values(summaries).some((summary) => summary !== null);

  return (
    <Card testID="fatigue-watch" label="Fatigue watch" accessory="last 7 days">
      <Text variant="heading">{getHeadline(fatigue, hasData)}</Text>
      {fatigue.isFatigued ? <Notice tone="amber" message={describeAdvice(fatigue)} /> : null}
      <Column role="list" gap="sm">
        {FATIGUE_SIGNS.map((sign) => (
          <SignRow
            key={sign}
            label={SIGN_LABELS[sign]}
            summary={summaries[sign]}
            isPresent={fatigue.signs.includes(sign)}
          />
        ))}
      </Column>
    </Card>
  );
}
