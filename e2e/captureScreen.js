import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const ANIMATION_TIMEOUT_MS = 700;
const MAX_PAGE_COUNT = 8;
const MIN_TOUCH_SIZE = 48;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Runs in the page. Returns the names of the visible controls that are narrower or lower than minSize. */
function listSmallControls(minSize) {
  const selector = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'].map((role) => `[role="${role}"]`).join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
    .map((control) => control.getAttribute('aria-label') ?? control.textContent);
}

/** Runs in the page. Scrolls the frontmost scrolling element down by one page, and returns false at its end. */
function scrollOnePage() {
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const scroller = [...root.querySelectorAll('div')].findLast(
    (element) =>
      element.scrollHeight > element.clientHeight &&
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden="true"]'),
  );
  if (!scroller || scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop < 24) {
    return false;
  }
  scroller.scrollTop += scroller.clientHeight * 0.85;
  return true;
}

/** Writes <basePath>.png, checks accessibility, then scrolls and writes <basePath>.2.png and so on. */
export async function captureScreen(page, basePath) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path: `${basePath}.png` });
  expect.soft(await listAxeViolations(page)).toEqual([]);
  expect.soft(await page.evaluate(listSmallControls, MIN_TOUCH_SIZE)).toEqual([]);

  for (let pageNumber = 2; pageNumber <= MAX_PAGE_COUNT && (await page.evaluate(scrollOnePage)); pageNumber += 1) {
    await page.waitForTimeout(150);
    await page.screenshot({ path: `${basePath}.${pageNumber}.png` });
  }
}
