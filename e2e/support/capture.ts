import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const maxExtraHeight = 1800;
const animationDurationMs = 350;

/** Saves the screen, lengthened to show what scrolls. */
export async function captureScreen(
  page: Page,
  outputPath: string,
  { isLoading = false } = {},
) {
  if (!isLoading) await expect(page.getByRole('progressbar')).toHaveCount(0);
  const viewport = page.viewportSize();
  const overflowHeight = await page.evaluate(() => {
    const scrollViews = [
      ...document.querySelectorAll('div:not([aria-hidden="true"] *)'),
    ].filter(
      (element) =>
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto',
    );
    const sheet =
      [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document;
    return Math.max(
      0,
      ...scrollViews
        .filter((view) => sheet.contains(view))
        .map((view) => view.scrollHeight - view.clientHeight),
    );
  });

  await page.setViewportSize({
    ...viewport,
    height: viewport.height + Math.min(overflowHeight, maxExtraHeight),
  });
  await page.waitForTimeout(animationDurationMs);
  await page.screenshot({
    path: outputPath,
    style: '* { outline: none !important }',
  });
  await page.setViewportSize(viewport);
}

/** Fails on a serious or critical axe finding. */
export async function checkAccessibility(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(findings, `axe findings on ${screenName}`).toEqual([]);
}
