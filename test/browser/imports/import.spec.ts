import { expectAccessible } from '../../support/accessibility';
import { getButton, importFile, openApp } from '../../support/browser';
import { expect, test } from '../../support/browser-test';

const FIXTURE_DIRECTORY = 'apps/server/src/imports/fixtures';

test.beforeEach(({ page, server, athlete }) => openApp(page, server, athlete, '/import'));

test('a WHOOP export is summarised and its days are scored', async ({ page }) => {
  await importFile(page, `${FIXTURE_DIRECTORY}/whoop-export.zip`);

  await expect(page.getByTestId('import-summary')).toContainText(
    '62 days1 Jan 2026 to 10 Mar 2026',
  );
  await expectAccessible(page);
  await getButton(page, 'See the latest day').click();
  await expect(page.getByRole('heading', { name: 'Why 85?' })).toBeVisible();
});

test('a refused file names its row', async ({ page }) => {
  await importFile(page, `${FIXTURE_DIRECTORY}/refuse-bad-row.csv`);

  await expect(page.getByRole('alert')).toContainText(
    'Row 23: “sixty” under “hrv” is not a number.',
  );
  await expectAccessible(page);
});

test('a file over the limit is refused on the phone', async ({ page }) => {
  await importFile(page, {
    name: 'big.csv',
    mimeType: 'text/csv',
    buffer: Buffer.alloc(10 * 1024 * 1024 + 1),
  });

  await expect(page.getByRole('alert')).toContainText('big.csv is larger than the limit of 10 MB.');
});
