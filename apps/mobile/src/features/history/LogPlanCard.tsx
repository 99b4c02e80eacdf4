import { getBand } from '@muster/core/readiness/score';
import { isAdjustmentOverridden, type LogContent } from '@muster/core/training/log';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { AdjustmentBadge } from '../daily-workout/AdjustmentBadge';
import { ADJUSTMENT_LABELS } from '../daily-workout/explanation';
import { StepComparison } from '../daily-workout/StepComparison';

function describeStart(content: LogContent): string {
  const { score = null, adjustment, suggestedAdjustment } = content;
  const readiness =
    score === null ? 'There was no readiness score.' : `Readiness was ${score}, ${getBand(score)}.`;
  if (!suggestedAdjustment || !isAdjustmentOverridden(content)) return readiness;
  return `${readiness} Muster suggested “${ADJUSTMENT_LABELS[suggestedAdjustment]}”, and you chose “${ADJUSTMENT_LABELS[adjustment]}”.`;
}

/** The prescription, the score and the adjustment as they stood at Start. */
export function LogPlanCard({ content }: { content: LogContent }) {
  const units = useAppSelector(selectUnits);
  if (!content.prescription) return null;
  return (
    <Card label="What was planned" accessory={<AdjustmentBadge adjustment={content.adjustment} />}>
      <Text color="muted">{describeStart(content)}</Text>
      <StepComparison prescription={content.prescription} units={units} />
    </Card>
  );
}
