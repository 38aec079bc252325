export function getMedian(values: number[]) {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}
