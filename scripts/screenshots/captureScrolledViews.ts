import type { JSHandle, Page } from '@playwright/test';
import { waitForIdle } from '../../e2e/tour/journey';

const MAX_VIEW_COUNT = 5;
/** The share of the scroll view's height between two views, so that they overlap. */
const SCROLL_FRACTION = 0.9;
const MIN_OVERFLOW_PX = 24;

/** The vertical scroll views that overflow and are not under another screen or a sheet. */
function findScrollViews(page: Page): Promise<JSHandle<Element[]>> {
  return page.evaluateHandle(
    minOverflowPx =>
      [...document.querySelectorAll('div')].filter(element => {
        if (
          element.scrollHeight - element.clientHeight < minOverflowPx ||
          !['auto', 'scroll'].includes(getComputedStyle(element).overflowY)
        ) {
          return false;
        }
        const { x, y, width, height } = element.getBoundingClientRect();
        return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      }),
    MIN_OVERFLOW_PX,
  );
}

/**
 * Saves the screen as the user finds it to `<filePrefix>.png`. If it scrolls, the rest goes to
 * `<filePrefix>.scroll-<n>.png` from the top down, and the last of these is the end of the content.
 */
export async function captureScrolledViews(page: Page, filePrefix: string): Promise<void> {
  await page.screenshot({ path: `${filePrefix}.png` });
  const scrollViews = await findScrollViews(page);
  const { offsets, viewCount } = await scrollViews.evaluate(
    (elements, fraction) => ({
      offsets: elements.map(element => element.scrollTop),
      viewCount: Math.max(
        1,
        ...elements.map(({ scrollHeight, clientHeight }) =>
          Math.ceil((scrollHeight - clientHeight) / (clientHeight * fraction) + 1),
        ),
      ),
    }),
    SCROLL_FRACTION,
  );
  const lastIndex = Math.min(viewCount, MAX_VIEW_COUNT) - 1;
  for (let index = offsets.some(Boolean) ? 0 : 1; index <= lastIndex; index += 1) {
    await scrollViews.evaluate(
      (elements, { heightCount, isLast }) =>
        elements.forEach(element => {
          element.scrollTop = isLast ? element.scrollHeight : element.clientHeight * heightCount;
        }),
      { heightCount: index * SCROLL_FRACTION, isLast: index === lastIndex },
    );
    await waitForIdle(page);
    await page.screenshot({ path: `${filePrefix}.scroll-${index}.png` });
  }
  await scrollViews.evaluate(
    (elements, initialOffsets) =>
      elements.forEach((element, index) => (element.scrollTop = initialOffsets[index] ?? 0)),
    offsets,
  );
}
