import type { Page } from '@playwright/test';

const MIN_CONTROL_SIZE = 44;
/** Inline key terms are links, which WCAG exempts because their size follows the sentence. */
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  ...CONTROL_ROLES.map(role => `[role=${role}]`),
  'input',
  'textarea',
].join();

/** Describes each control on show that is smaller than `MIN_CONTROL_SIZE` in either direction. */
export function findSmallControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap(control => {
        const { width, height } = control.getBoundingClientRect();
        const isShown = control.checkVisibility() && !control.closest('[aria-hidden=true]');
        return isShown && Math.round(Math.min(width, height)) < minSize
          ? `"${control.ariaLabel ?? control.textContent}" is ${Math.round(width)} × ${Math.round(height)}`
          : [];
      }),
    MIN_CONTROL_SIZE,
  );
}

/** Describes each text or control that passes a side of the window, outside a horizontal scroll view. */
export function findHorizontalOverflows(page: Page): Promise<string[]> {
  return page.locator(`[dir], [role=img], ${CONTROL_SELECTOR}`).evaluateAll(elements => {
    function isInHorizontalScrollView(element: Element | null): boolean {
      return (
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          isInHorizontalScrollView(element.parentElement))
      );
    }
    return elements.flatMap(element => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScrollView(element)
        ? `"${element.ariaLabel ?? element.textContent}" spans x = ${Math.round(left)} to ${Math.round(right)}`
        : [];
    });
  });
}
