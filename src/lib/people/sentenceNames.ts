import type { Person } from "@/types/entities";
import { formatInlineName, formatNameList } from "@/utils/nameList";
import { createShortNames } from "@/utils/shortNames";

export type NamedPerson = Pick<Person, "id" | "name">;

/** Returns, in the order of `people`, the short names that tell them apart in one sentence. */
export function formatSentenceNames(people: NamedPerson[]): string[] {
  return [...createShortNames(people).values()].map(formatInlineName);
}

/** Returns a text such as "Anna M., Anna R. and 3 others". */
export function formatPersonList(people: NamedPerson[], maxItemCount?: number): string {
  return formatNameList([...createShortNames(people).values()], maxItemCount);
}
