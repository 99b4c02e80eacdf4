import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

// Calendar arithmetic runs in UTC, where every day has 24 hours.
dayjs.extend(utc);

/** The athlete's local calendar date as `YYYY-MM-DD`. Such strings sort chronologically. */
export type LocalDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
export const DAYS_PER_WEEK = 7;

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs.utc(date).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** The range of `dayCount` days whose last day is `to`. */
export function getTrailingRange(to: LocalDate, dayCount: number): DateRange {
  return { from: addDays(to, 1 - dayCount), to };
}

export function filterByDateRange<Item extends { date: LocalDate }>(
  items: readonly Item[],
  { from, to }: DateRange,
): Item[] {
  return items.filter(({ date }) => date >= from && date <= to);
}

/** ISO 8601 weekday: Monday is 1 and Sunday is 7. */
export function getWeekday(date: LocalDate): number {
  return dayjs.utc(date).day() || DAYS_PER_WEEK;
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - getWeekday(date));
}

export function formatDate(date: LocalDate, template = 'D MMM'): string {
  return dayjs.utc(date).format(template);
}

export function formatLongDate(date: LocalDate): string {
  return formatDate(date, 'dddd D MMMM');
}
