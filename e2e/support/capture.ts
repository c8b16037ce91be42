import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { runWithLargeText } from './largeText';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Lists measure their rows, and sheets their content, over several frames after a resize. */
const LAYOUT_DELAY_MS = 500;

async function expectNoSeriousAccessibilityViolations(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // Keyboard scrolling and the document's title concern the browser, not the phone.
    .disableRules(['scrollable-region-focusable', 'document-title'])
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(seriousViolations, `Accessibility of ${name}`).toEqual([]);
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/** Saves the screen at both sizes in both themes and with large text, and scans its accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}.${viewport.width}.${colorScheme}`);
    }
  }
  await runWithLargeText(page, () => saveScreenshot(page, `${name}.large-text`));
  await expectNoSeriousAccessibilityViolations(page, name);
}

/** Waits for `text` to be visible, and captures the screen. */
export async function captureWhenVisible(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}
