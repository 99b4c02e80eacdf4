import { randomUUID } from 'node:crypto';
import { addDays } from '@muster/core/lib/dates';
import { enrollmentSchema } from '@muster/core/training/enrollment';
import { programs } from '@muster/db/schema/catalogue';
import { seedHistory } from '@muster/dev/server/sample-history';
import { seedSquatMax } from '@muster/dev/server/seed';
import { getProgram } from '@muster/server/catalogue/queries';
import { putRecords } from '@muster/server/sync/records';
import { runUserWrite } from '@muster/server/sync/user-write';
import type { Page } from '@playwright/test';
import { getToday, type Athlete } from './athlete';
import { getButton, openApp } from './browser';
import type { TestServer } from './server';

/** Archived, so that it stays out of the catalogue that other tests on this server read. */
async function insertProgram(server: TestServer, workouts) {
  const id = `test-${randomUUID()}`;
  const data = {
    ...(await getProgram(server.db, 'twelve-mile-ruck')),
    id,
    daysPerWeek: 7,
    workouts: workouts.map((workout, index) => ({
      ...workout,
      id: `${id}-${index}`,
      programId: id,
      week: Math.floor(index / 7) + 1,
      day: (index % 7) + 1,
      phase: 'base',
    })),
  };
  await server.db.insert(programs).values({ id, data, isArchived: true });
  return id;
}

/** Gives the athlete a 140 kg squat max and one of `workouts` each day, starting today. */
export async function seedWorkouts(server: TestServer, athlete: Athlete, workouts, options = {}) {
  const { today = getToday(), dayCount = 0, band } = options;
  const enrollment = enrollmentSchema.parse({
    id: randomUUID(),
    programId: await insertProgram(server, workouts),
    status: 'active',
    startDate: today,
    trainingWeekdays: [1, 2, 3, 4, 5, 6, 7],
  });
  await runUserWrite(server.db, athlete.id, async (write) => {
    await seedHistory(write, { today, dayCount, band });
    await seedSquatMax(write, today);
    await putRecords(write, 'enrollments', [enrollment]);
  });
}

export async function openPlayer(page: Page, server: TestServer, athlete: Athlete) {
  await openApp(page, server, athlete);
  await getButton(page, 'Start workout').click();
}

/** `setName` is, for example, "Back squat, set 1". */
export function getTick(page: Page, setName: string) {
  return page.getByRole('checkbox', { name: setName, exact: true });
}

export function getInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens that the current one covers. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function chooseSessionRpe(page: Page, sessionRpe: number) {
  return page.getByRole('radio', { name: `RPE ${sessionRpe}`, exact: true }).click();
}

/** Ends on the summary. */
export async function finishWorkout(page: Page, sessionRpe = 7) {
  await getButton(page, 'Finish').click();
  await chooseSessionRpe(page, sessionRpe);
  await getButton(page, 'Save workout').click();
  await page.getByRole('heading', { name: 'Workout done' }).waitFor();
}

/** The athlete's logs on the server, from a year before `today` to a month after it. */
export async function fetchLogs(athlete: Athlete, today = getToday()) {
  const reply = await athlete.request(
    'GET',
    `/logs?from=${addDays(today, -365)}&to=${addDays(today, 30)}`,
  );
  return reply.body.items;
}
