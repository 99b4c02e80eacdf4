import { MESSAGE_PAGE_SIZE } from '@muster/core/chat/endpoints';
import { expectAccessible } from '../../support/accessibility';
import {
  DEV_WEB_DIRECTORY,
  getButton,
  openApp,
  openTab,
  setAirplaneMode,
} from '../../support/browser';
import { createImage, startSecondInstance } from '../../support/chat';
import {
  attachPhoto,
  expect,
  getMessage,
  test as chatTest,
  typeAndSend,
} from '../../support/chat-browser-test';

const test = chatTest.extend({
  /** The coach's view of the team's thread, served by a second server instance. */
  async coachPage({ browser, server, team }, provide) {
    const secondInstance = await startSecondInstance(server, { webDirectory: DEV_WEB_DIRECTORY });
    const coachPage = await browser.newPage();
    await openApp(coachPage, secondInstance, team.coach, `/chat/${team.id}`);
    await provide(coachPage);
    await coachPage.close();
    await secondInstance.stop();
  },
});

test('a coach and an athlete talk live through two server instances', async ({
  page,
  coachPage,
  server,
  athlete,
  team,
}) => {
  await openApp(page, server, athlete, `/chat/${team.id}`);

  await test.step('the coach replies to a question', async () => {
    await typeAndSend(page, 'How heavy on Saturday?');
    await getMessage(coachPage, 'How heavy on Saturday?').click();
    await expectAccessible(coachPage);
    await getButton(coachPage, 'Reply').click();
    await typeAndSend(coachPage, '16 kg before water');
    await expect(getMessage(page, '16 kg before water')).toBeVisible();
    await expect(getButton(page, 'In reply to Test Athlete: How heavy on Saturday?')).toBeVisible();
    await expect(
      page.getByTestId('message-list').getByText('Coach', { exact: true }),
    ).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('the coach deletes the question', async () => {
    await getMessage(coachPage, 'How heavy on Saturday?').click();
    await getButton(coachPage, 'Delete').click();
    await expectAccessible(coachPage);
    await getButton(coachPage, 'Delete for everyone').click();
    await expect(page.getByText('In reply to a deleted message')).toBeVisible();
    await expect(page.getByText('How heavy on Saturday?')).toHaveCount(0);
  });

  await test.step('the coach pins the answer', async () => {
    await getMessage(coachPage, '16 kg before water').click();
    await getButton(coachPage, 'Pin').click();
    await getButton(page, /1 pinned message/).click();
    await expect(page.getByRole('dialog')).toContainText('16 kg before water');
    await expectAccessible(page);
  });
});

test("an athlete can only reply to another person's message", async ({
  page,
  server,
  athlete,
  team,
}) => {
  await team.postMessage(team.coach, 'Meet at six');
  await openApp(page, server, athlete, `/chat/${team.id}`);
  await getMessage(page, 'Meet at six').click();

  await expect(getButton(page, 'Reply')).toBeVisible();
  await expect(getButton(page, /^(Pin|Delete)$/)).toHaveCount(0);
});

test('a message written offline can be retried after a restart', async ({
  page,
  server,
  athlete,
  team,
}) => {
  await openApp(page, server, athlete, `/chat/${team.id}`);
  await expect(page.getByText('Write the first one below.')).toBeVisible();
  await setAirplaneMode(page, true);
  await typeAndSend(page, 'Running late');
  await getButton(page, 'Discard').click();
  await expectAccessible(page);
  await getButton(page, 'Cancel').click();

  await setAirplaneMode(page, false);
  await page.reload();
  await getButton(page, 'Retry').click();
  await expect(getMessage(page, 'Running late')).toHaveCount(1);
  await expect(getButton(page, 'Retry')).toBeHidden();
});

test('a draft is kept after leaving the thread', async ({ page, server, athlete, team }) => {
  await openApp(page, server, athlete, `/chat/${team.id}`);
  await page.getByRole('textbox', { name: 'Message' }).fill('Half a thought');
  await getButton(page, 'Back').click();
  await openTab(page, 'Chat');
  await getButton(page, /Test Team/).click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Half a thought');
});

test('a photo is scaled down, sent and opened', async ({ page, server, athlete, team }) => {
  await openApp(page, server, athlete, `/chat/${team.id}`);
  await attachPhoto(page, await createImage(2000, 1000).png().toBuffer());
  await typeAndSend(page, 'Top of the hill');
  await getButton(page, 'Open photo from Test Athlete').click();

  const image = page.getByRole('dialog').getByRole('img', { name: 'Photo' });
  await expect(image).toHaveJSProperty('naturalWidth', 1600);
  await expectAccessible(page);
});

test('a denied photo permission is explained', async ({ page, server, athlete, team }) => {
  await openApp(page, server, athlete, `/chat/${team.id}`);
  await page.evaluate(() => localStorage.setItem('muster.dev.photo-permission', 'denied'));
  await getButton(page, 'Attach a photo').click();

  await expect(page.getByText('Muster needs access to your photos')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Open settings').click();
  await expect(page.getByRole('dialog', { name: 'Settings' })).toBeVisible();
});

test('a thread opens at its first unread message', async ({ page, server, athlete, team }) => {
  await team.insertHistory(60);
  await openApp(page, server, athlete, '/chat');
  await getButton(page, /Test Team.*60 new/).click();

  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(getMessage(page, 'Message 1')).toBeInViewport();
});

test('reading the latest message clears the badge on the tab', async ({
  page,
  server,
  athlete,
  team,
}) => {
  await team.insertHistory(60);
  await openApp(page, server, athlete, '/');
  await openTab(page, 'Chat, 60 unread');
  await getButton(page, /Test Team/).click();
  await getButton(page, /Go to latest/).click();
  await expect
    .poll(async () => (await athlete.request('GET', '/rooms')).body.items[0].unreadCount)
    .toBe(0);
  await getButton(page, 'Back').click();

  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('scrolling up loads older pages', async ({ page, server, team }) => {
  await team.insertHistory(90);
  await openApp(page, server, team.coach, `/chat/${team.id}`);
  await getMessage(page, 'Message 90').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getMessage(page, 'Message 1')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 20_000 });
});

test('newer messages continue from where an old page ends', async ({ page, server, team }) => {
  await team.insertHistory(200);
  await openApp(page, server, team.coach, `/chat/${team.id}?position=1`);
  await getButton(page, 'Show newer messages').click();

  await expect(getMessage(page, `Message ${MESSAGE_PAGE_SIZE + 1}`)).toBeInViewport();
});

test('a quote opens the quoted message', async ({ page, server, team }) => {
  const { id: replyToId } = await team.postMessage(team.coach, 'The original');
  await team.insertHistory(100);
  await team.postMessage(team.coach, 'The reply', { replyToId });
  await openApp(page, server, team.coach, `/chat/${team.id}`);
  await getButton(page, /^In reply to/).click();

  await expect(page.getByTestId('highlighted-message').getByText('The original')).toBeInViewport();
});

test('a photo loads after its access token is refused once', async ({
  page,
  server,
  athlete,
  team,
}) => {
  const { body: photo } = await athlete.request(
    'POST',
    '/media',
    await createImage(64, 48).png().toBuffer(),
  );
  await team.postMessage(athlete, '', { photoId: photo.id });
  await openApp(page, server, athlete, '/chat');
  await page.route(`**${photo.url}`, (route) => route.fulfill({ status: 401 }), { times: 1 });
  await getButton(page, /Test Team/).click();

  await expect(getButton(page, /^Open photo/).locator('img')).toHaveJSProperty('naturalWidth', 64);
});
