import { sortBy } from '@muster/core/lib/arrays';
import { Hono, type Context } from 'hono';
import type { OAuthProvider } from './oauth-provider';
import type { WhoopAccount } from './whoop-records';

const DEFAULT_PAGE_SIZE = 10;
const MAX_PAGE_SIZE = 25;

interface TimeSpan {
  start: string;
  end: string | null;
}

/** Answers with the records whose span overlaps the query's window, newest first. */
function sendPage<Item>(
  context: Context,
  items: readonly Item[],
  getSpan: (item: Item) => TimeSpan | undefined,
) {
  const query = context.req.query();
  const limit = Number(query.limit ?? DEFAULT_PAGE_SIZE);
  const offset = query.nextToken ? Number(atob(query.nextToken)) : 0;
  const startMs = query.start ? Date.parse(query.start) : 0;
  const endMs = query.end ? Date.parse(query.end) : Date.now();
  if (limit > MAX_PAGE_SIZE || [limit, offset, startMs, endMs].some(Number.isNaN)) {
    return context.body(null, 400);
  }

  const matches = items.filter((item) => {
    const span = getSpan(item);
    if (!span || Date.parse(span.start) >= endMs) return false;
    return span.end === null || Date.parse(span.end) >= startMs;
  });
  const ordered = sortBy(matches, (item) => getSpan(item)?.start ?? '').toReversed();
  const nextOffset = offset + limit;
  return context.json({
    records: ordered.slice(offset, nextOffset),
    next_token: nextOffset < ordered.length ? btoa(String(nextOffset)) : null,
  });
}

function sendRecord(context: Context, record: object | undefined) {
  return record ? context.json(record) : context.body(null, 404);
}

export function createWhoopApi(oauth: OAuthProvider<WhoopAccount>) {
  return new Hono<{ Variables: { account: WhoopAccount } }>()
    .use(async (context, next) => {
      const account = oauth.findCaller(context);
      if (!account) return context.body(null, 401);
      context.set('account', account);
      return next();
    })
    .get('/user/profile/basic', (context) =>
      context.json({
        user_id: context.var.account.id,
        email: 'member@example.test',
        first_name: 'Test',
        last_name: 'Member',
      }),
    )
    .delete('/user/access', (context) => {
      oauth.revokeTokens(context.var.account);
      return context.body(null, 204);
    })
    .get('/cycle', (context) => sendPage(context, context.var.account.cycles, (cycle) => cycle))
    .get('/cycle/:id/recovery', (context) => {
      // The latest one, which is a nap's if the member has napped.
      const cycleId = Number(context.req.param('id'));
      const recovery = context.var.account.recoveries.findLast((item) => item.cycle_id === cycleId);
      return sendRecord(context, recovery);
    })
    .get('/recovery', (context) => {
      const { recoveries, sleeps } = context.var.account;
      const sleepsById = new Map(sleeps.map((sleep) => [sleep.id, sleep]));
      return sendPage(context, recoveries, (recovery) => sleepsById.get(recovery.sleep_id));
    })
    .get('/activity/sleep', (context) =>
      sendPage(context, context.var.account.sleeps, (sleep) => sleep),
    )
    .get('/activity/sleep/:id', (context) => {
      const sleep = context.var.account.sleeps.find(({ id }) => id === context.req.param('id'));
      return sendRecord(context, sleep);
    })
    .get('/activity/workout', (context) =>
      sendPage(context, context.var.account.workouts, (workout) => workout),
    )
    .get('/activity/workout/:id', (context) => {
      const workout = context.var.account.workouts.find(({ id }) => id === context.req.param('id'));
      return sendRecord(context, workout);
    });
}
