import { test, type Page } from '@playwright/test';

import { typography } from '@/constants/theme/typography';

/** What a phone has and a browser lacks. A screenshot project gives it as its metadata. */
export type Phone = {
  /** The heights of the status bar and the home bar. */
  insets?: { top: number; bottom: number };
  keyboardHeight?: number;
  fontScale?: number;
};

export function getPhone(): Phone {
  return test.info().project.metadata;
}

function createFontScaleCss(fontScale: number) {
  const createRule = (selector: string, property: string, size: number) =>
    `${selector} { ${property}: ${size * fontScale}px !important }`;
  // Map markers keep their size.
  const createTextRule = (property: string, size: number) =>
    createRule(
      `[style*=Inter][style*="${property}: ${size}px"]:not([data-testid=map] *)`,
      property,
      size,
    );
  return [
    ...Object.values(typography).flatMap(({ fontSize, lineHeight }) => [
      createTextRule('font-size', fontSize),
      createTextRule('line-height', lineHeight),
    ]),
    createRule('input', 'font-size', typography.bodyLarge.fontSize),
    createRule('[autocomplete=one-time-code]', 'font-size', typography.title.fontSize),
  ].join('\n');
}

/** Gives the page the phone's safe area and text size. Call it before the page loads. */
export async function emulatePhone(page: Page) {
  const { insets, fontScale } = getPhone();
  if (insets) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
  if (fontScale) {
    await page.addInitScript((css) => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(css);
      document.adoptedStyleSheets.push(styleSheet);
    }, createFontScaleCss(fontScale));
  }
}
