import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** react-native-web removes the role of a modal that another covers, and keeps its ARIA attributes. */
const COVERED_SHEET = '[aria-modal]:not([role])';

/** Fails on any serious or critical axe finding on the current screen. */
export async function expectAccessible(page: Page) {
  // Contrast is measured wrongly while a sheet is still fading in.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.effect?.getTiming().iterations === Infinity ||
          animation.playState !== 'running',
      ),
  );
  const { violations } = await new AxeBuilder({ page })
    .exclude(COVERED_SHEET)
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect(findings).toEqual([]);
}
