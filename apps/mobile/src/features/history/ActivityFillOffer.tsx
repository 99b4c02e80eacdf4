import { fillLogFromActivity } from '@muster/core/history/activity-fill';
import { formatSet } from '@muster/core/history/log-format';
import { getMovementName } from '@muster/core/history/set-groups';
import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import type { LogContent } from '@muster/core/training/log';
import { findLogOuting } from '@muster/core/wearables/outings';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useSave } from '../../hooks/use-save';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../sync/selectors';
import { selectActivities } from '../activities/selectors';
import { saveLogWithBenchmark } from './log-actions';
import type { LoadedLog } from './LogGate';

/** Offers the figures of a watch recording that was made during the log. */
export function ActivityFillOffer({ log, content }: LoadedLog) {
  const saveWrite = useSave();
  const units = useAppSelector(selectUnits);
  const activities = useAppSelector(selectActivities).filter(({ kind }) => kind !== 'strength');
  const save = useAsyncAction((filledContent: LogContent) =>
    saveWrite(saveLogWithBenchmark(log.id, filledContent, [content.versionId]), 'Workout saved'),
  );

  const outing = findLogOuting(log, activities);
  const fill = outing && fillLogFromActivity(content, outing);
  if (!fill) return null;

  const { filledSet, filledContent } = fill;
  return (
    <Notice
      tone="info"
      title={`${SOURCE_NAMES[outing.source]} recorded this too`}
      message={`${getMovementName(filledSet)} would read ${formatSet(filledSet, units)}.`}
    >
      <Button
        label="Use these figures"
        isLoading={save.isPending}
        onPress={() => save.run(filledContent)}
      />
    </Notice>
  );
}
