/** Keeps `maxCount` items, preferred ones first. The order is unchanged. */
export function limitItems<Item>(
  items: Item[],
  maxCount: number,
  isPreferred: (item: Item) => boolean,
): Item[] {
  if (items.length <= maxCount) return items;
  const otherItems = items.filter((item) => !isPreferred(item));
  const keptItems = new Set(items.filter(isPreferred).concat(otherItems).slice(0, maxCount));
  return items.filter((item) => keptItems.has(item));
}
