import { abbreviateText } from "@/utils/graphemes";
import { createShortNames } from "@/utils/shortNames";
import { isolateDirection } from "@/utils/textDirection";

/** A longer name is abbreviated, so that the sentence around it stays visible. */
const MAX_NAME_LENGTH = 20;

/** Returns, in the order of `people`, the short names that tell them apart in one sentence. */
export function formatSentenceNames(people: { id: string; name: string }[]): string[] {
  return [...createShortNames(people).values()].map((name) =>
    isolateDirection(abbreviateText(name, MAX_NAME_LENGTH)),
  );
}
