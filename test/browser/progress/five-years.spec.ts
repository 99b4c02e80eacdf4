import { FIVE_YEARS_IN_DAYS, createAthlete, seedTraining } from '../../support/athlete';
import { openApp, openTab } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { createMax } from '../../support/records';
import { formatDaysAgo, getChart, putItems, tapFirstValue } from './support';

// One worker runs the file, so that the history is seeded once.
test.describe.configure({ mode: 'default' });
test.use({ hasTouch: true });

let athlete;

test.beforeAll(async ({ server }) => {
  athlete = await createAthlete(server);
  await seedTraining(server, athlete, { band: 'amber', dayCount: FIVE_YEARS_IN_DAYS });
});

/** Reads from the server, which holds the whole history and not only the phone's cache. */
async function fetchItems(path: string, dayCount: number) {
  const query = `from=${formatDaysAgo(dayCount - 1)}&to=${formatDaysAgo(0)}`;
  return (await athlete.request('GET', `${path}?${query}`)).body.items;
}

function sumField(items, field: string) {
  return items.reduce((total, item) => total + (item[field] ?? 0), 0);
}

test('90 days of readiness match the scores of the server', async ({ page, server }) => {
  const days = await fetchItems('/readiness', 90);
  const greenCount = days.filter(({ score }) => score >= 67).length;
  const meanScore = Math.round(sumField(days, 'score') / 90);

  await openApp(page, server, athlete, '/progress');
  await openTab(page, '90 days');

  await expect(getChart(page, `Readiness over 90 days: ${greenCount} green`)).toBeVisible();
  await expect(page.getByTestId('readiness-trend')).toContainText(`${meanScore}90-day average`);
});

test('a year of totals matches the logs of the server', async ({ page, server }) => {
  const logs = await fetchItems('/logs', 51 * 7 + (new Date().getDay() || 7));
  const sets = logs.flatMap((log) => log.sets);
  const gain = sumField(sets, 'gainM').toLocaleString('en-GB');

  await openApp(page, server, athlete, '/progress?section=load');
  await openTab(page, '1 year');
  await openTab(page, 'Gain');

  await expect(getChart(page, `gain: ${gain} m in 52 weeks`)).toBeVisible();
  await expect(page.getByText(`${logs.length} logged in 52 weeks`)).toBeVisible();
});

test('a max trend reaches back five years and names the year', async ({ page, server }) => {
  const date = formatDaysAgo(FIVE_YEARS_IN_DAYS);
  const dateLabel = formatDaysAgo(FIVE_YEARS_IN_DAYS, 'D MMM YYYY');
  await putItems(athlete, '/maxes', [createMax({ valueKg: 90, date })]);
  await openApp(page, server, athlete, '/progress?section=lifts');

  await tapFirstValue(getChart(page, `Up 50 kg since ${dateLabel}`));

  await expect(page.getByText(`${dateLabel}: 90 kg`)).toBeVisible();
});
