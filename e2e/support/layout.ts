import { expect, type Page } from '@playwright/test';
import tailwind from '../../app/tailwind.config.js';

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

/** Runs in the page. Gives each word that is split over two lines. */
function findSplitWords() {
  const split: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    for (const { 0: word, index } of node.textContent.matchAll(/\p{L}+/gu)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const tops = [...range.getClientRects()].map(({ top }) => top);
      if (new Set(tops).size > 1) split.push(word);
    }
  }
  return split;
}

/**
 * Stands in for a phone's 200% text size, which a browser has no setting for: the app is told of
 * the scale, and its text is doubled. Tab labels and initials do not grow on a phone either.
 */
export async function enlargeText(page: Page) {
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', 'fontScale:2,');
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  const rules = Object.entries(tailwind.theme.fontSize).map(
    ([name, [size, line]]) =>
      `.text-${name}:not([role=tablist] *, [aria-hidden] *) {
        font-size: calc(2 * ${size}) !important; line-height: calc(2 * ${line}) !important }`,
  );
  await page.addInitScript((css) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(css);
    document.adoptedStyleSheets.push(sheet);
  }, rules.join(''));
}

export async function expectWholeWords(page: Page) {
  await settle(page);
  expect(await page.evaluate(findSplitWords), page.url()).toEqual([]);
  expect(await page.evaluate(findSpoiltText), page.url()).toEqual([]);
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
