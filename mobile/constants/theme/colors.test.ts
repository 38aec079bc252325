import { getContrast, MIN_TEXT_CONTRAST } from '@/testing/contrast';

import { darkColors, lightColors, onDarkColors } from './colors';

function parseHexColor(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every %s text colour meets WCAG AA on its backgrounds', (_scheme, colors) => {
  const tones = Object.values(colors.tones);
  const pairAll = (texts, backgrounds) =>
    texts.flatMap((text) => backgrounds.map((background) => [text, background]));
  const pairs = [
    ...pairAll(
      [colors.text, colors.textSecondary, colors.action, ...tones.map((tone) => tone.text)],
      [colors.page, colors.card, colors.inset],
    ),
    ...pairAll(
      [onDarkColors.text, onDarkColors.textSecondary, onDarkColors.action],
      [colors.brand, colors.darkSurface],
    ),
    ...pairAll([colors.onAccent], Object.values(onDarkColors.species)),
    ...tones.map((tone) => [tone.text, tone.fill]),
    [colors.onAction, colors.action],
    [colors.onDestructive, colors.destructive],
  ];

  expect(
    pairs.filter((pair) => !(getContrast(pair.map(parseHexColor)) >= MIN_TEXT_CONTRAST)),
  ).toEqual([]);
});
