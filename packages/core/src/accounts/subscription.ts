import { countDaysBetween, type LocalDate } from '../lib/dates';
import type { User } from './user';

/** How long the server's last "active" holds after the renewal date when it cannot be reached. */
export const OFFLINE_GRACE_DAYS = 30;

/** `unconfirmed` means that the offline grace ran out before the server could report a renewal. */
export type AccessStatus = 'active' | 'never_subscribed' | 'lapsed' | 'unconfirmed';

interface PhoneDates {
  today: LocalDate;
  /** The instant of the server's last answer, by the same clock as `today`. */
  lastSyncAt: string | null;
}

export function getAccessStatus(
  { subscriptionActive, paidUntil }: Pick<User, 'subscriptionActive' | 'paidUntil'>,
  { today, lastSyncAt }: PhoneDates,
): AccessStatus {
  if (paidUntil === null) return 'never_subscribed';
  if (!subscriptionActive) return 'lapsed';

  // `lastSyncAt` counts too, so that a phone whose clock runs ahead is not locked while online.
  const isWithinGrace = [paidUntil, lastSyncAt].some(
    (instant) => instant !== null && countDaysBetween(instant, today) < OFFLINE_GRACE_DAYS,
  );
  return isWithinGrace ? 'active' : 'unconfirmed';
}
