import type { Page } from '@playwright/test';

/** The part of React's internal tree that leads from a DOM element to its component's props. */
interface Fiber {
  return: Fiber | null;
  memoizedProps?: { maxFontSizeMultiplier?: number };
}

/**
 * Runs `action` with the text as large as a phone's 200% setting makes it. react-native-web has
 * no font scale and drops `maxFontSizeMultiplier`, so that prop is read from the React tree.
 */
export async function runWithLargeText(page: Page, action: () => Promise<unknown>): Promise<void> {
  const styleElement = await page.evaluateHandle(() => {
    const textElements = document.querySelectorAll<HTMLElement>('[dir=auto]:not([aria-hidden])');
    const rules = [...textElements].map((element, index) => {
      const [, elementFiber] =
        Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      let fiber: Fiber | null = elementFiber;
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const scale = fiber?.memoizedProps?.maxFontSizeMultiplier ?? 1;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
    });
    const style = document.createElement('style');
    style.textContent = rules.join('\n');
    return document.head.appendChild(style);
  });
  await action();
  await styleElement.evaluate((element) => element.remove());
}
