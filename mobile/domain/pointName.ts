/** Returns a numbered name that is not among `existingNames`. */
export function createDefaultPointName(
  existingNames: readonly string[],
  formatName: (number: number) => string,
): string {
  const usedNames = new Set(existingNames);
  let number = existingNames.length + 1;
  while (usedNames.has(formatName(number))) number += 1;
  return formatName(number);
}
