import { seedTestLogins } from '@muster/dev/server/seed';
import { seedTeam } from '@muster/dev/server/seed-team';
import { setRole } from '@muster/server/accounts/roles';
import { expectAccessible } from '../../support/accessibility';
import { createAthlete, getToday } from '../../support/athlete';
import { getButton, openApp, openTab } from '../../support/browser';
import { expect, getMessage, test, typeAndSend } from '../../support/chat-browser-test';

async function submitJoinCode(page, joinCode) {
  await getButton(page, 'Join a team').click();
  await page.getByRole('textbox', { name: 'Join code' }).fill(joinCode);
  await getButton(page, 'Join').click();
}

async function messagePerson(page, name, text) {
  const person = getButton(page, new RegExp(`^${name}`));
  await getButton(page, 'New message').click();
  await expect(person).toBeVisible();
  await expectAccessible(page);
  await person.click();
  await typeAndSend(page, text);
  await expect(getMessage(page, text)).toBeVisible();
}

test('an athlete without a team joins the seeded one by its code', async ({
  page,
  server,
  athlete,
}) => {
  await seedTestLogins(server.db, getToday());
  const joinCode = await seedTeam(server.db);
  await openApp(page, server, athlete, '/chat');
  await expect(page.getByText('Ask your coach for your team’s join code')).toBeVisible();
  await expectAccessible(page);
  await submitJoinCode(page, joinCode);

  await expect(getMessage(page, 'What ruck weight should we carry this week?')).toBeVisible();
});

test('a wrong join code is explained', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/chat');
  await submitJoinCode(page, 'AAAA-AAAA');

  await expect(page.getByRole('alert')).toContainText('No team has that code');
  await expectAccessible(page);
});

test('a newly appointed coach creates a team and revokes its join code', async ({
  page,
  server,
  athlete,
}) => {
  await openApp(page, server, athlete);
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  await setRole(server.db, athlete.email, 'coach');
  await openTab(page, 'Chat');
  await getButton(page, 'Create a team').click();
  await page.getByRole('textbox', { name: 'Team name' }).fill('Hill Crew');
  await expectAccessible(page);
  await getButton(page, 'Create').click();
  const joinCode = await page.getByTestId('join-code').innerText();
  await expectAccessible(page);
  await getButton(page, 'Revoke code').click();
  await expectAccessible(page);
  await getButton(page, 'Revoke').click();

  await expect(getButton(page, 'Make a new code')).toBeVisible();
  expect((await athlete.request('POST', '/memberships', { joinCode })).status).toBe(404);
});

test('a coach sees an athlete join while the member list is open', async ({
  page,
  server,
  team,
}) => {
  const newcomer = await createAthlete(server, { displayName: 'Test Newcomer' });
  await openApp(page, server, team.coach, `/chat/${team.id}/details`);
  await getButton(page, /^Test Athlete/).waitFor();

  await newcomer.request('POST', '/memberships', { joinCode: team.joinCode });

  await expect(getButton(page, /^Test Newcomer/)).toBeVisible();
});

test('an athlete leaves a team', async ({ page, server, athlete, team }) => {
  await openApp(page, server, athlete, `/chat/${team.id}`);
  await getButton(page, 'Team details').click();
  await getButton(page, 'Leave team').click();
  await expectAccessible(page);
  await getButton(page, 'Leave').click();

  await expect(page.getByText('No team yet')).toBeVisible();
});

test('an open thread closes when its member is removed', async ({
  page,
  server,
  athlete,
  team,
}) => {
  await openApp(page, server, athlete, `/chat/${team.id}`);
  await getButton(page, 'Send').waitFor();

  await athlete.request('DELETE', `/rooms/${team.id}/membership`);

  await expect(page.getByText('You are not in this conversation', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test.describe('direct messages', () => {
  test.beforeEach(async ({ page, server, athlete, team }) => {
    await openApp(page, server, athlete, '/chat');
    await messagePerson(page, team.coach.session.user.displayName, 'My knee is sore');
  });

  test('the conversation is listed with its last message', async ({ page }) => {
    await getButton(page, 'Back').click();
    await expect(getButton(page, /^Test Coach.*You: My knee is sore/)).toBeVisible();
    await expectAccessible(page);
  });

  test('blocking replaces the composer until it is lifted', async ({ page }) => {
    await getButton(page, 'Conversation options').click();
    await expectAccessible(page);
    await getButton(page, 'Block direct messages').click();
    await expect(getButton(page, 'Send')).toBeHidden();

    await getButton(page, 'Unblock').click();
    await expect(getButton(page, 'Send')).toBeVisible();
  });
});
