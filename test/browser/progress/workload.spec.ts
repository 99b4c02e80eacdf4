import { randomUUID } from 'node:crypto';
import { expectAccessible } from '../../support/accessibility';
import { createAthlete } from '../../support/athlete';
import { openApp, openTab } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { formatDaysAgo, getChart, putItems, putLog } from './support';

const ROUTE = '/progress?section=load';

test('a first workout is counted but not compared', async ({ page, server, athlete }) => {
  await putLog(athlete, 0, { durationMin: 45, sessionRpe: 7 });

  await openApp(page, server, athlete, ROUTE);

  await expect(page.getByTestId('weekly-load')).toContainText(/315\s*This week/);
  await expect(page.getByText('Learning your usual week')).toBeVisible();
});

test('a week without training lowers the usual load', async ({ page, server, athlete }) => {
  for (const daysAgo of [28, 21, 14]) await putLog(athlete, daysAgo, { sessionRpe: 5 });
  await putLog(athlete, 0, { sessionRpe: 6 });

  await openApp(page, server, athlete, ROUTE);

  // Each log is 60 minutes. The 28 days to today hold 300 + 300 + 360, or 240 a week.
  const status = page.getByTestId('load-status');
  await expect(status).toContainText(/Raised\s*1.5×\s*50% above your usual week/);
  await expect(status).toContainText(/240\s*Your usual week/);
  await expect(page.getByTestId('weekly-load')).toContainText(
    /360\s*This week\s*0\s*Last week\s*225\s*Average/,
  );
  await expectAccessible(page);
});

for (const { units, distance, gain } of [
  { units: 'metric', distance: '16.1 km', gain: '610 m' },
  { units: 'imperial', distance: '10 mi', gain: '2,000 ft' },
]) {
  test(`endurance totals are shown in ${units} units`, async ({ page, server }) => {
    const athlete = await createAthlete(server, { units });
    const ruck = { durationSec: 4500, distanceM: 8046.72, gainM: 304.8 };
    const sets = [{ ...ruck, movementId: 'ruck', isEndurance: true }];
    await putLog(athlete, 0, { sets });
    await putLog(athlete, 7, { sets });

    await openApp(page, server, athlete, ROUTE);

    await expect(getChart(page, 'time: 2.5 h in 12 weeks')).toBeVisible();
    await openTab(page, 'Distance');
    await expect(getChart(page, `distance: ${distance} in 12 weeks`)).toBeVisible();
    await openTab(page, 'Gain');
    await expect(getChart(page, `gain: ${gain} in 12 weeks`)).toBeVisible();
  });
}

test('workouts are counted against the plan', async ({ page, server, athlete }) => {
  const enrollmentId = randomUUID();
  const enrollment = { programId: 'twelve-mile-ruck', status: 'active' };
  // Training on today's weekday alone, three weeks hold three training dates before today.
  const schedule = { startDate: formatDaysAgo(21), trainingWeekdays: [new Date().getDay() || 7] };
  await putItems(athlete, '/enrollments', [{ ...enrollment, ...schedule, id: enrollmentId }]);
  await putLog(athlete, 21, { enrollmentId, adjustment: 'reduced' });
  await putLog(athlete, 7, { enrollmentId, adjustment: 'reduced', suggestedAdjustment: 'none' });

  await openApp(page, server, athlete, ROUTE);

  const card = page.getByTestId('workout-counts');
  await expect(card).toContainText('2 of 3 planned');
  await expect(card).toContainText(/2\s*Reduced\s*0\s*Swapped for recovery\s*1\s*Overridden/);
});
