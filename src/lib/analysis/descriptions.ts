import type { PersonDetails } from "@/types/entities";
import { formatConnectionCount, formatCount, formatPersonCount } from "@/utils/counts";
import { abbreviateText } from "@/utils/graphemes";
import { getFirstName } from "@/utils/names";
import { isolateDirection } from "@/utils/textDirection";

const MAX_FIRST_NAME_LENGTH = 14;

/** Returns the first name, truncated so that the sentence around it stays visible. */
export function formatFirstName({ name }: PersonDetails): string {
  return isolateDirection(abbreviateText(getFirstName(name), MAX_FIRST_NAME_LENGTH));
}

/** Returns a text such as "Acme · 5 connections". */
export function describePerson({ workplace }: PersonDetails, connectionCount: number): string {
  const countText =
    connectionCount === 0 ? "No connections" : formatConnectionCount(connectionCount);
  return workplace === undefined ? countText : `${isolateDirection(workplace)} · ${countText}`;
}

/** Returns a text such as "Leo knows Kenji through 2 people". */
export function describePath(
  source: PersonDetails,
  target: PersonDetails,
  stepCount: number,
): string {
  const distanceText = stepCount === 1 ? "directly" : `through ${formatPersonCount(stepCount - 1)}`;
  return `${formatFirstName(source)} knows ${formatFirstName(target)} ${distanceText}`;
}

/** Returns a list of at most `maxItemCount` items, such as "Ana, Ben and 3 others". */
export function formatFirstNames(people: PersonDetails[], maxItemCount = 3): string {
  const nameCount = people.length > maxItemCount ? maxItemCount - 1 : people.length;
  const items = people.slice(0, nameCount).map(formatFirstName);
  if (nameCount < people.length) items.push(formatCount(people.length - nameCount, "other"));
  return items.length === 1 ? items[0] : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}
