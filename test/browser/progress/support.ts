import { randomUUID } from 'node:crypto';
import { addDays, formatDate } from '@muster/core/lib/dates';
import type { Locator, Page } from '@playwright/test';
import { getToday, type Athlete } from '../../support/athlete';
import { expect } from '../../support/browser-test';
import { createLogVersion } from '../../support/records';

export function formatDaysAgo(dayCount: number, template = 'YYYY-MM-DD') {
  return formatDate(addDays(getToday(), -dayCount), template);
}

export async function putItems(athlete: Athlete, path: string, items: unknown[]) {
  expect((await athlete.request('PUT', path, { items })).status).toBe(200);
}

/** `nights[0]` ended today. A null entry leaves a gap. */
export function putNights(athlete: Athlete, nights: (object | null)[]) {
  const items = nights.flatMap((night, daysAgo) =>
    night ? { ...night, source: 'whoop', date: formatDaysAgo(daysAgo) } : [],
  );
  return putItems(athlete, '/metrics', items);
}

export async function putLog(athlete: Athlete, daysAgo: number, fields = {}) {
  const version = createLogVersion({ date: formatDaysAgo(daysAgo), ...fields });
  expect((await athlete.request('PUT', `/logs/${randomUUID()}`, version)).status).toBe(200);
}

export function getChart(page: Page, summary: string) {
  return page.getByRole('img', { name: summary });
}

/** Drags one finger from the centre of `chart` by `offset` pixels. */
export async function dragFinger(chart: Locator, offset: { x: number; y: number }) {
  await chart.locator('svg').scrollIntoViewIfNeeded();
  const box = await chart.boundingBox();
  const devTools = await chart.page().context().newCDPSession(chart.page());
  const stepCount = 10;

  for (let step = 0; step <= stepCount; step += 1) {
    const x = box.x + box.width / 2 + (offset.x * step) / stepCount;
    const y = box.y + box.height / 2 + (offset.y * step) / stepCount;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function tapFirstValue(chart: Locator) {
  return chart.locator('svg').tap({ position: { x: 2, y: 40 } });
}
