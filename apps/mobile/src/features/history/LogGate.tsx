import { uuidSchema } from '@muster/core/lib/schemas';
import type { LogVersion } from '@muster/core/training/log';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack } from '../../components/navigation';
import { EmptyState } from '../../components/ui/EmptyState';
import { LoadingState } from '../../components/ui/LoadingState';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import type { LocalLog } from '../../sync/selectors';
import { useGetLogQuery } from './history-api';
import { getLogHeader } from './log-header';
import { LogTotalsCard } from './LogTotalsCard';
import { mapFetchedLog, selectDeletedLogIds, selectLog } from './selectors';

export interface LoadedLog {
  log: LocalLog;
  /** The version that counts. */
  content: LogVersion;
}

/**
 * Renders `children` with the log that the route's `logId` names. The phone holds only the summary
 * of an older log, so its sets are fetched first.
 */
export function LogGate({ children }: { children: (loaded: LoadedLog) => ReactNode }) {
  const { logId } = useLocalSearchParams<{ logId: string }>();
  const localLog = useAppSelector((state) => selectLog(state, logId));
  const isDeleted = useAppSelector((state) => selectDeletedLogIds(state).has(logId));
  const needsFetch = !localLog?.versions && !isDeleted && uuidSchema.safeParse(logId).success;
  const { currentData: fetchedLog, error, refetch } = useGetLogQuery(logId, { skip: !needsFetch });

  const log = needsFetch && fetchedLog ? mapFetchedLog(fetchedLog) : localLog;
  const content = log?.versions?.[0];
  if (log && content) return children({ log, content });

  if (!needsFetch || fetchedLog === null) {
    return (
      <Screen title="Workout" onBack={goBack}>
        <EmptyState
          icon="trash-outline"
          title="This workout is gone"
          message="It was deleted, here or on another phone. Go back to see the rest."
        />
      </Screen>
    );
  }
  return (
    <Screen {...(log ? getLogHeader(log) : { title: 'Workout' })} onBack={goBack}>
      {log ? <LogTotalsCard log={log} /> : null}
      <LoadingState
        errorMessage={error && `An older workout’s sets are kept online. ${error.message}`}
        onRetry={() => void refetch()}
      />
    </Screen>
  );
}
