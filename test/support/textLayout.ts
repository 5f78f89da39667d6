import type { Page } from '@playwright/test';

/** Returns the rendered words that are split across lines, clipped, or outside the screen. */
export async function listTextLayoutFaults(page: Page): Promise<string[]> {
  await page.evaluate('document.fonts.ready');
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;
    const faults: string[] = [];
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT
    );
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const box = node.parentElement?.closest('[dir]')?.getBoundingClientRect();
      if (!box?.width) {
        continue;
      }
      const maxRight = Math.min(box.right, window.innerWidth) + TOLERANCE_PX;
      // A line may break after a hyphen.
      for (const match of (node.textContent ?? '').matchAll(/[^\s-]+/g)) {
        const [word] = match;
        const range = document.createRange();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + word.length);
        const rects = [...range.getClientRects()].filter(
          (rect) => rect.width > 0
        );
        if (new Set(rects.map((rect) => Math.round(rect.top))).size > 1) {
          faults.push(`split: ${word}`);
        } else if (
          rects.some(
            (rect) =>
              rect.right > maxRight || rect.top + rect.height / 2 > box.bottom
          )
        ) {
          faults.push(`clipped: ${word}`);
        }
      }
    }
    return faults;
  });
}
