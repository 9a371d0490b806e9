import { formatCount } from "./counts";

/** Returns a list of at most `maxItemCount` items, such as "Ana, Ben and 3 others". */
export function formatNameList(names: string[], maxItemCount = 3): string {
  const nameCount = names.length > maxItemCount ? maxItemCount - 1 : names.length;
  const items = names.slice(0, nameCount);
  if (nameCount < names.length) items.push(formatCount(names.length - nameCount, "other"));
  return items.length === 1 ? items[0] : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}
