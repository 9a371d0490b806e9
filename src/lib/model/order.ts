interface Ordered {
  order: number;
}

export function compareByOrder(first: Ordered, second: Ordered): number {
  return first.order - second.order;
}

/** Returns the `order` that puts a new item after all of `items`. */
export function getNextOrder(items: Ordered[]): number {
  return items.reduce((nextOrder, item) => Math.max(nextOrder, item.order + 1), 0);
}
