import {
  getLogEndpoint,
  listLogSummariesEndpoint,
  listLogsEndpoint,
  putLogEndpoint,
} from '@muster/core/training/endpoints';
import { ApiError } from '../lib/errors';
import type { Dependencies, ServerModule } from '../lib/module';
import { defineRoute } from '../lib/route';
import { listRecords } from '../sync/records';
import { runUserWrite } from '../sync/user-write';
import { createWriteRoute } from '../sync/write-route';
import { putEnrollments } from './enrollments';
import { attachVersions, listLogSummariesBefore, mapWorkoutLogs } from './log-queries';
import { saveLogVersion } from './save-log';

export function createTrainingModule({ db }: Dependencies): ServerModule {
  return {
    routes: [
      createWriteRoute(db, 'maxes'),
      createWriteRoute(db, 'benchmarks'),
      createWriteRoute(db, 'enrollments', putEnrollments),

      defineRoute(putLogEndpoint, async ({ user, params, body }) => {
        const log = await runUserWrite(db, user.id, (write) =>
          saveLogVersion(write, params.id, body),
        );
        const result = { versionId: body.versionId, versions: log ? mapWorkoutLogs(log) : [] };
        return result.versions.length > 1 ? Response.json(result, { status: 409 }) : result;
      }),

      defineRoute(listLogsEndpoint, async ({ user, query }) => {
        const summaries = await listRecords(db, user.id, 'logs', { range: query });
        const logs = await attachVersions(db, user.id, summaries);
        return { items: logs.flatMap((log) => mapWorkoutLogs(log).slice(0, 1)) };
      }),

      defineRoute(getLogEndpoint, async ({ user, params }) => {
        const summaries = await listRecords(db, user.id, 'logs', { ids: [params.id] });
        const [log] = await attachVersions(db, user.id, summaries);
        if (!log) throw new ApiError('not_found', 'That workout does not exist.');
        return log;
      }),

      defineRoute(listLogSummariesEndpoint, async ({ user, query }) => ({
        items: await listLogSummariesBefore(db, user.id, query),
      })),
    ],
  };
}
