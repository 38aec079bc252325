import type { Page } from '@playwright/test';

/** The app's `Text` elements, outside the screens that another one covers. */
export const TEXT_SELECTOR = '[style*=Inter]:not([aria-hidden=true] *)';

/** A translation key, an interpolation or a missing value that has reached the screen. */
const UNRESOLVED_TEXT = /\{\{|\bundefined\b|\bNaN\b|^[a-z]\w*([.:]\w+)+$/;

/** Runs in the page. */
function findMisplacedWords(elements: HTMLElement[], userTexts: string[]) {
  const tolerance = 1.5;

  /** Whether `box` lies within `element` and its ancestors, up to the one that scrolls. */
  function isInside(box: DOMRect, element: HTMLElement | null, axis: 'X' | 'Y'): boolean {
    if (!element || getComputedStyle(element)[`overflow${axis}`] === 'auto') return true;
    const { left, right, top, bottom, height } = element.getBoundingClientRect();
    // A word's box is taller than its line, so its middle half stands for the glyphs.
    const fits =
      axis === 'X'
        ? box.left >= left - tolerance && box.right <= right + tolerance
        : box.top + box.height / 4 >= top && box.bottom - box.height / 4 <= bottom;
    // The element that holds a modal has no height.
    return height === 0 || (fits && isInside(box, element.parentElement, axis));
  }

  function describeWord(node: Node, word: RegExpExecArray) {
    const range = new Range();
    range.setStart(node, word.index);
    range.setEnd(node, word.index + word[0].length);
    const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
    if (boxes.length > 1) return `broken or cut word: "${word[0]}"`;
    const parent = node.parentElement;
    const fits = boxes.every((box) => isInside(box, parent, 'X') && isInside(box, parent, 'Y'));
    return fits ? [] : `cut or overflowing: "${node.textContent}"`;
  }

  return (
    elements
      // Marks move out of view with their map or panorama, and axis labels overhang their chart.
      .filter((element) => !element.closest('[data-testid=map], [role=img], [role=figure]'))
      .filter((element) => !userTexts.some((text) => element.textContent.includes(text)))
      .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
      .flatMap((node) =>
        [...node.data.matchAll(/[^ \n\-–\u200B]+/g)].flatMap((word) => describeWord(node, word)),
      )
  );
}

/** Runs in the page. */
function findCutPlaceholders(inputs: HTMLInputElement[]) {
  const context = document.createElement('canvas').getContext('2d');
  return inputs
    .filter((input) => {
      const { fontSize, fontFamily } = getComputedStyle(input);
      context.font = `${fontSize} ${fontFamily}`;
      return (
        input.clientWidth > 0 && context.measureText(input.placeholder).width > input.clientWidth
      );
    })
    .map((input) => `cut placeholder: "${input.placeholder}"`);
}

/**
 * Describes each text on the top screen that is unresolved, breaks inside a word, is truncated or
 * leaves its container. Text that contains one of `userTexts` may break and be truncated.
 */
export async function listTextDefects(page: Page, userTexts: string[]) {
  const texts = page.locator(TEXT_SELECTOR);
  const [misplacedWords, cutPlaceholders, contents] = await Promise.all([
    texts.evaluateAll(findMisplacedWords, userTexts),
    page.locator('input:placeholder-shown').evaluateAll(findCutPlaceholders),
    texts.allTextContents(),
  ]);
  const unresolvedTexts = contents.filter((text) => UNRESOLVED_TEXT.test(text));
  return [
    ...new Set(misplacedWords),
    ...cutPlaceholders,
    ...unresolvedTexts.map((text) => `unresolved: "${text}"`),
  ];
}
