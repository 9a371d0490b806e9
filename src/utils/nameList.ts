import { formatCount } from "./counts";
import { abbreviateText } from "./graphemes";
import { isolateDirection } from "./textDirection";

const MAX_NAME_LENGTH = 24;

/** Returns `name` for use in a sentence, truncated so that the words around it stay visible. */
export function formatInlineName(name: string): string {
  return isolateDirection(abbreviateText(name, MAX_NAME_LENGTH));
}

/** Returns a list of at most `maxItemCount` items, such as "Ana, Ben and 3 others". */
export function formatNameList(names: string[], maxItemCount = 3): string {
  const nameCount = names.length > maxItemCount ? maxItemCount - 1 : names.length;
  const items = names.slice(0, nameCount).map(formatInlineName);
  if (nameCount < names.length) items.push(formatCount(names.length - nameCount, "other"));
  return items.length === 1 ? items[0] : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}
