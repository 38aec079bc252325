import { darkColors, lightColors, onDarkColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorPair) {
  const luminances = colorPair.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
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

  expect(pairs.filter((pair) => !(getContrast(pair) >= MIN_TEXT_CONTRAST))).toEqual([]);
});
