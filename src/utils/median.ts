export function getMedian(values: number[]): number {
  const sortedValues = new Float64Array(values).sort();
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}
