import { formatDate } from '@muster/core/lib/dates';
import { useState } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { LoadingState } from '../../components/ui/LoadingState';
import { Text } from '../../components/ui/Text';
import type { LocalLog } from '../../sync/selectors';
import { LogRow } from './LogRow';
import { QuickLogSheet } from './QuickLogSheet';
import { useHistory } from './use-history';

const INITIAL_ROW_COUNT = 7;

function HistoryItem({ log, previousDate }: { log: LocalLog; previousDate?: string }) {
  const month = formatDate(log.date, 'MMMM YYYY');
  const isFirstOfMonth = !previousDate || formatDate(previousDate, 'MMMM YYYY') !== month;
  return (
    <Column gap="sm">
      {isFirstOfMonth ? (
        <Text role="heading" variant="label" color="muted">
          {month}
        </Text>
      ) : null}
      <Card>
        <LogRow log={log} />
      </Card>
    </Column>
  );
}

export function HistorySection() {
  const { logs, hasMore, isFetching, errorMessage, loadMore } = useHistory();
  const [isLogging, setIsLogging] = useState(false);

  function renderItem({ item, index }: ListRenderItemInfo<LocalLog>) {
    return <HistoryItem log={item} previousDate={logs[index - 1]?.date} />;
  }

  return (
    <>
      <List
        data={logs}
        renderItem={renderItem}
        initialNumToRender={INITIAL_ROW_COUNT}
        onEndReached={errorMessage ? undefined : loadMore}
        ListHeaderComponent={
          <Button icon="add" label="Quick log" onPress={() => setIsLogging(true)} />
        }
        ListFooterComponent={
          isFetching || errorMessage ? (
            <LoadingState errorMessage={errorMessage} onRetry={loadMore} />
          ) : null
        }
        ListEmptyComponent={
          hasMore ? null : (
            <EmptyState
              icon="time-outline"
              title="No workouts yet"
              message="Finished workouts appear here. Use Quick log for unit training, duty or a past day."
            />
          )
        }
      />
      {isLogging ? <QuickLogSheet onClose={() => setIsLogging(false)} /> : null}
    </>
  );
}
