import { router } from 'expo-router';
import { useState } from 'react';
import { goBack } from '../../components/navigation';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useSave } from '../../hooks/use-save';
import { useAppSelector } from '../../store/hooks';
import { ActivityFillOffer } from './ActivityFillOffer';
import { deleteLogWithBenchmark } from './log-actions';
import { getLogHeader } from './log-header';
import { LogGate, type LoadedLog } from './LogGate';
import { LogNotices } from './LogNotices';
import { LogPlanCard } from './LogPlanCard';
import { LogSetsCard } from './LogSetsCard';
import { LogTotalsCard } from './LogTotalsCard';
import { selectLogBenchmark } from './selectors';

function LogDetail({ log, content }: LoadedLog) {
  const saveWrite = useSave();
  const hasBenchmark = useAppSelector((state) => selectLogBenchmark(state, log.id) !== undefined);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    goBack();
    await saveWrite(deleteLogWithBenchmark(log), 'Workout deleted');
  });

  return (
    <Screen
      {...getLogHeader(log)}
      onBack={goBack}
      action={<Button label="Edit" onPress={() => router.push(`/history/${log.id}/edit`)} />}
    >
      <LogNotices log={log} />
      <ActivityFillOffer log={log} content={content} />
      <LogTotalsCard log={log} content={content} />
      {content.notes ? (
        <Card label="Notes">
          <Text>{content.notes}</Text>
        </Card>
      ) : null}
      <LogSetsCard content={content} />
      <LogPlanCard content={content} />
      <Button variant="danger" label="Delete workout" onPress={() => setIsConfirming(true)} />
      {isConfirming ? (
        <ConfirmDialog
          title="Delete this workout?"
          message={`It will no longer count toward your load or your plan${hasBenchmark ? ', and its benchmark goes with it' : ''}. This cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={deletion.run}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </Screen>
  );
}

export function LogDetailScreen() {
  return <LogGate>{(loaded) => <LogDetail {...loaded} />}</LogGate>;
}
