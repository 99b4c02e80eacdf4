import { formatCount } from '@muster/core/lib/text';
import { goBack } from '../../components/navigation';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { List } from '../../components/ui/List';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useServices } from '../../session/context';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { selectQueueEntries } from '../../sync/queue-slice';
import { selectLogs } from '../../sync/selectors';
import { selectLastSyncAt, selectSyncFailure, type SyncFailure } from '../../sync/status-slice';
import { formatSyncTime } from '../devices/source-descriptions';
import { LogRow } from '../history/LogRow';
import { QueueEntryCard } from './QueueEntryCard';
import { selectIsClockWrong } from './selectors';

const ENTRIES_PER_SCREEN = 6;

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  unreachable:
    'There is no connection. Your changes stay on this phone and go by themselves when it returns.',
  server: 'The server has a problem. Your changes stay on this phone, and Muster keeps trying.',
};

function SyncOverview({ entryCount }: { entryCount: number }) {
  const synchronize = useAsyncAction(useServices().synchronize);
  const failure = useAppSelector(selectSyncFailure);
  const today = useAppSelector(selectToday);
  const lastSyncAt = useAppSelector(selectLastSyncAt);
  const isClockWrong = useAppSelector(selectIsClockWrong);
  const conflicts = useAppSelector(selectLogs).filter((log) => log.syncState === 'conflict');

  return (
    <Column gap="md">
      <Card>
        <Column role="status">
          <Text variant="heading">
            {entryCount > 0 ? `${formatCount(entryCount, 'change')} waiting` : 'Nothing is waiting'}
          </Text>
          <Text color="muted">
            {lastSyncAt ? `Last synced ${formatSyncTime(lastSyncAt, today)}` : 'Not synced yet'}
          </Text>
        </Column>
        <Notice tone="amber" message={failure && FAILURE_MESSAGES[failure]} />
        <Button
          icon="sync-outline"
          label="Sync now"
          isLoading={synchronize.isPending}
          onPress={synchronize.run}
        />
      </Card>
      {isClockWrong ? (
        <Notice
          tone="amber"
          title="Check the date and time"
          message="This phone’s clock differs from the server’s. Set it to automatic, then check the dates of your latest workouts in History."
        />
      ) : null}
      {conflicts.length > 0 ? (
        <Card label="Choose a version" gap="sm">
          {conflicts.map((log) => (
            <LogRow key={log.id} log={log} />
          ))}
        </Card>
      ) : null}
    </Column>
  );
}

export function SyncScreen() {
  const entries = useAppSelector(selectQueueEntries);
  return (
    <Screen eyebrow="Profile" title="Sync" onBack={goBack} isScrollable={false}>
      <List
        tabIndex={0}
        data={entries}
        initialNumToRender={ENTRIES_PER_SCREEN}
        ListHeaderComponent={<SyncOverview entryCount={entries.length} />}
        renderItem={({ item }) => <QueueEntryCard entry={item} />}
      />
    </Screen>
  );
}
