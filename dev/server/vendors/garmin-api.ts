import { Hono, type Context } from 'hono';
import type { ClientErrorStatusCode } from 'hono/utils/http-status';
import type { GarminAccount, Summary } from './garmin-summaries';
import type { OAuthProvider } from './oauth-provider';

const MAX_BACKFILL_AGE_SEC = 30 * 86_400;

/** What one sync of a watch delivered. */
export interface Upload {
  account: GarminAccount;
  type: string;
  summaries: Summary[];
  /** Defaults to now. */
  uploadedAtSec?: number;
}

interface GarminApiOptions {
  oauth: OAuthProvider<GarminAccount>;
  /** The summary types that are switched on in the developer portal. */
  enabledTypes: ReadonlySet<string>;
  uploadsByPullToken: ReadonlyMap<string, Upload>;
  deliverBackfill(upload: Upload): Promise<unknown>;
}

function refuseRequest(context: Context, status: ClientErrorStatusCode, errorMessage: string) {
  return context.json({ errorMessage }, status);
}

export function createGarminApi(options: GarminApiOptions) {
  const { oauth, enabledTypes, uploadsByPullToken } = options;
  const backfillKeys = new Set<string>();

  return new Hono<{ Variables: { account: GarminAccount } }>()
    .use(async (context, next) => {
      const account = oauth.findCaller(context);
      if (!account) return refuseRequest(context, 401, 'Token is not active');
      context.set('account', account);
      return next();
    })
    .get('/user/id', (context) => context.json({ userId: context.var.account.id }))
    .get('/user/permissions', (context) => context.json(context.var.account.permissions))
    .delete('/user/registration', (context) => {
      oauth.revokeTokens(context.var.account);
      return context.body(null, 204);
    })
    .get('/backfill/:type', async (context) => {
      const { account } = context.var;
      const type = context.req.param('type');
      const startSec = Number(context.req.query('summaryStartTimeInSeconds') ?? 0);
      const backfillKey = `${account.id}:${type}`;

      if (!enabledTypes.has(type)) {
        return refuseRequest(context, 400, 'Endpoint not enabled for summary type');
      }
      if (!account.permissions.includes('HISTORICAL_DATA_EXPORT')) {
        return refuseRequest(context, 403, 'History permission is not granted');
      }
      if (startSec < Date.now() / 1000 - MAX_BACKFILL_AGE_SEC) {
        return refuseRequest(context, 401, 'The range starts too early');
      }
      if (backfillKeys.has(backfillKey)) return refuseRequest(context, 409, 'Duplicate backfill');

      backfillKeys.add(backfillKey);
      const history = account.history[type] ?? [];
      const summaries = history.filter((summary) => summary.startTimeInSeconds >= startSec);
      if (summaries.length > 0) await options.deliverBackfill({ account, type, summaries });
      return context.body(null, 202);
    })
    .get('/:type', (context) => {
      const { account } = context.var;
      const upload = uploadsByPullToken.get(context.req.query('token') ?? '');
      if (upload?.account !== account || upload.type !== context.req.param('type')) {
        return refuseRequest(context, 400, 'InvalidPullTokenException');
      }
      return context.json(upload.summaries.map((summary) => ({ ...summary, userId: account.id })));
    });
}
