import { joinDetails } from '@muster/core/lib/text';
import { listTransitions } from '@muster/core/player/clock-cues';
import { findExercise } from '@muster/core/player/draft-queries';
import type { WorkoutDraft } from '@muster/core/training/draft';
import { formatClock } from '@muster/core/units/format';
import type { LocalNotice, Push } from '../../../ports/push';
import type { FeatureContext } from '../../../store/types';
import { selectDraft } from '../../../sync/queue-slice';
import { selectNotificationPreferences } from '../../account/notification-slice';
import { haveClocksChanged } from '../selectors';

/** iOS keeps only 64 pending notices for the whole app. */
const MAX_PERIOD_NOTICES = 40;
const REST_NOTICE_ID = 'workout-rest-end';
const END_NOTICE_ID = 'workout-clock-end';
const PERIOD_NOTICE_IDS = Array.from(
  { length: MAX_PERIOD_NOTICES },
  (_, index) => `workout-period-${index}`,
);

function createNotice(id: string, title: string, body: string, timeMs: number): LocalNotice {
  return { id, title, body, href: '/workout', trigger: { type: 'instant', timeMs } };
}

function listRestNotices(draft: WorkoutDraft, nowMs: number): LocalNotice[] {
  if (!draft.restClock) return [];
  const nextName = findExercise(draft, draft.activeExerciseId)?.step.movementName;
  return listTransitions(draft.restClock, nowMs).map(({ timeMs }) =>
    createNotice(REST_NOTICE_ID, 'Rest is over', `Next: ${nextName ?? 'finish'}`, timeMs),
  );
}

/** Cues do not play in the background, so there each change of period gets a notice as well. */
function listTimerNotices(draft: WorkoutDraft, nowMs: number, isInBackground: boolean) {
  if (!draft.timer) return [];
  const { title } = draft.snapshot.prescription;

  return listTransitions(draft.timer.clock, nowMs).flatMap(({ timeMs, nextPeriod }, index) => {
    if (!nextPeriod) return createNotice(END_NOTICE_ID, 'Time is up', title, timeMs);
    const id = PERIOD_NOTICE_IDS[index];
    if (!isInBackground || !id) return [];
    const { name, position, durationSec } = nextPeriod;
    const body = durationSec === null ? 'Starts now' : `${formatClock(durationSec)} from now`;
    return createNotice(id, joinDetails(name, position), body, timeMs);
  });
}

/** Keeps the scheduled notices in step with the draft's clocks. Does nothing without a `Push`. */
export function startClockNotices({ getState, startListening, services }: FeatureContext): void {
  const { ports, signal } = services;
  let isInBackground = false;
  let pendingUpdate = Promise.resolve();
  // A process that was killed in the background may have left any of these.
  let scheduledIds = selectDraft(getState())?.timer ? PERIOD_NOTICE_IDS : [];

  function listNotices(): LocalNotice[] {
    const draft = selectDraft(getState());
    if (!draft || !selectNotificationPreferences(getState()).clockEnds) return [];
    const nowMs = ports.getCurrentTime().getTime();
    return [...listRestNotices(draft, nowMs), ...listTimerNotices(draft, nowMs, isInBackground)];
  }

  async function replaceNotices(push: Push) {
    const notices = listNotices();
    const staleIds = scheduledIds.filter((id) => !notices.some((notice) => notice.id === id));
    scheduledIds = notices.map(({ id }) => id);
    await Promise.all(staleIds.map((id) => push.cancel(id)));
    if (notices.length === 0 || (await push.register()) === 'denied' || signal.aborted) return;
    await Promise.all(notices.map((notice) => push.schedule(notice)));
  }

  function enqueueUpdate() {
    const { push } = ports;
    if (!push) return;
    pendingUpdate = pendingUpdate
      .then(() => replaceNotices(push))
      .catch((error: unknown) => ports.crashReporter.recordError(error));
  }

  enqueueUpdate();
  startListening({
    predicate: (_action, state, previousState) => haveClocksChanged(state, previousState),
    effect: enqueueUpdate,
  });
  const unsubscribe = ports.lifecycle.subscribe((event) => {
    if (event !== 'foreground' && event !== 'background') return;
    isInBackground = event === 'background';
    enqueueUpdate();
  });
  signal.addEventListener('abort', unsubscribe);
}
