import type { Page } from '@playwright/test';

/** Lists the visible controls that lack a role, a name or a 44-point touch target. */
export function listControlDefects(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const minTargetSize = 44;
    const controls = [
      ...document.querySelectorAll('[tabindex="0"], button, input, textarea'),
    ].filter(control => control.offsetHeight > 0 && !control.closest('[aria-hidden=true]'));
    return controls.flatMap(control => {
      const name = control.ariaLabel ?? control.textContent;
      const { offsetWidth: width, offsetHeight: height } = control;
      return [
        control.tagName === 'DIV' && !control.role && `"${name}" has no role`,
        !name && `${control.tagName} has no name`,
        Math.min(width, height) < minTargetSize && `"${name}" is ${width} × ${height}`,
      ].filter(Boolean);
    });
  });
}
