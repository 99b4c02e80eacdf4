import { buildLogBenchmark } from '@muster/core/history/log-benchmark';
import type { Benchmark } from '@muster/core/training/benchmark';
import type { LogContent } from '@muster/core/training/log';
import type { LogSummary } from '@muster/core/training/log-record';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../../store/types';
import { deleteLog, deleteRecords, saveLog, saveRecords, type SaveThunk } from '../../sync/writes';
import { removeOlderLog } from './history-api';
import { selectLog, selectLogBenchmark } from './selectors';

/** An edit that leaves the result alone must not undo a change made to the benchmark itself. */
function isResultUnchanged(state: RootState, benchmark: Benchmark): boolean {
  const versions = selectLog(state, benchmark.id)?.versions;
  return (
    versions?.every((version) =>
      shallowEqual(buildLogBenchmark(benchmark.id, version), benchmark),
    ) ?? false
  );
}

/**
 * Saves a log and, for a test, its benchmark. The benchmark is queued first: after a kill between
 * the two, the draft is still open and a second Finish writes the same ids.
 */
export function saveLogWithBenchmark(
  logId: string,
  content: LogContent,
  replaces: readonly string[] = [],
): SaveThunk {
  return (dispatch, getState) => {
    const benchmark = buildLogBenchmark(logId, content);
    if (benchmark && !isResultUnchanged(getState(), benchmark)) {
      // The log's write flushes the same storage key, so its result covers this one.
      void dispatch(saveRecords('benchmarks', [benchmark]));
    }
    return dispatch(saveLog(logId, content, replaces));
  };
}

export function deleteLogWithBenchmark(log: LogSummary): SaveThunk {
  return (dispatch, getState) => {
    if (selectLogBenchmark(getState(), log.id))
      void dispatch(deleteRecords('benchmarks', [log.id]));
    dispatch(removeOlderLog(log.id));
    return dispatch(deleteLog(log));
  };
}
