/** Red, green and blue, from 0 to 255. */
export type Rgb = number[];

/** WCAG AA for text of any size. */
export const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(color: Rgb) {
  const [red, green, blue] = color.map((value) => {
    const channel = value / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrast(colorPair: Rgb[]) {
  const luminances = colorPair.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}
