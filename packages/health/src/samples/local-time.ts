import { LOCAL_DATE_FORMAT, type LocalDate } from '@muster/core/lib/dates';
import dayjs from 'dayjs';

const MORNING_END_HOUR = 9;

export function getLocalDate(time: number | string | Date): LocalDate {
  return dayjs(time).format(LOCAL_DATE_FORMAT);
}

/** Midnight to 09:00 on `date`, in the phone's time zone. */
export function getMorning(date: LocalDate) {
  const midnight = dayjs(date);
  return { startMs: midnight.valueOf(), endMs: midnight.hour(MORNING_END_HOUR).valueOf() };
}

/** Local midnight a day before `since`, because the night that ends on `since` began earlier. */
export function getQueryStart(since: LocalDate): Date {
  return dayjs(since).subtract(1, 'day').toDate();
}
