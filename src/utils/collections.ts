export function addToGroup<Item, Key>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addToGroup(groups, getKey(item), item);
  return groups;
}

export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

/** Concatenates the groups from the highest key to the lowest, keeping the order within each. */
export function flattenGroupsDescending<Item>(groups: Map<number, Item[]>): Item[] {
  const entries = [...groups].sort(([firstKey], [secondKey]) => secondKey - firstKey);
  // Unlike flatMap, concat copies a group as one block.
  return ([] as Item[]).concat(...entries.map(([, group]) => group));
}

export function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  const itemsById: Record<string, Item> = {};
  for (const item of items) itemsById[item.id] = item;
  return itemsById;
}
