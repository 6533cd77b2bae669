import { expect, type Page } from '@playwright/test';

/** Waits until nothing is loading and every chart has been drawn at its present width. */
export async function settle(page: Page) {
  await page.getByRole('heading', { level: 1 }).waitFor();
  await page.waitForFunction(() => {
    const shown = (selector: string) =>
      [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
    const isDrawn = (plot: Element) =>
      Math.abs((plot.querySelector('svg')?.clientWidth ?? -9) - plot.clientWidth) <= 1;
    return shown('[aria-label=Loading]').length === 0 && shown('[data-testid=plot]').every(isDrawn);
  });
}

/** Runs in the page. Gives each line of text that is cut off, or that lies on another. */
function findSpoiltText() {
  /** A line's box is a little taller than its letters. */
  const SLACK = { x: 1, y: 4 };
  const faults: string[] = [];
  const lines: { words: string; box: DOMRect; scroller: Element | null }[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const words = walker.currentNode.textContent.trim();
    const parent = walker.currentNode.parentElement;
    if (!words || !parent.checkVisibility({ opacityProperty: true })) continue;
    const frames: DOMRect[] = [];
    let scroller = null;
    for (let above = parent; above && !scroller; above = above.parentElement) {
      const { overflowY } = getComputedStyle(above);
      if (/auto|scroll/.test(overflowY)) scroller = above;
      else if (overflowY !== 'visible') frames.push(above.getBoundingClientRect());
    }
    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    for (const box of range.getClientRects()) {
      // A space that ends a line hangs past it.
      if (box.width < 6) continue;
      const leaves = (frame: DOMRect) =>
        Math.max(frame.left - box.left, box.right - frame.right) > SLACK.x ||
        Math.max(frame.top - box.top, box.bottom - frame.bottom) > SLACK.y;
      if (frames.some(leaves) || box.left < 0 || box.right > innerWidth) {
        faults.push(`cut off: ${words}`);
      }
      for (const other of lines.filter((line) => line.scroller === scroller)) {
        const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
        const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
        if (across > SLACK.x && down > SLACK.y) faults.push(`${words} lies on ${other.words}`);
      }
      lines.push({ words, box, scroller });
    }
  }
  return faults;
}

/** No text is cut off or overlaps, on a small phone, a usual one or a desktop. */
export async function expectTidy(page: Page) {
  for (const width of [1280, 390, 360]) {
    await page.setViewportSize({ width, height: 844 });
    await settle(page);
    await expect
      .poll(() => page.evaluate(findSpoiltText), { message: `${page.url()} at ${width}` })
      .toEqual([]);
  }
}
