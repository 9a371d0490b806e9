import type { Person } from "@/types/entities";
import { joinLabelParts } from "@/utils/accessibilityLabel";
import { formatNumber, formatPersonCount, pluralizeNoun } from "@/utils/counts";
import { listNameForms } from "@/utils/shortNames";

import { listShownIds } from "./createTree";
import type { Tree, TreeCard } from "./types";

/** Returns a text such as "Around you · 150 of 420 people". `focusName` is a short name or "you". */
export function describeTree(tree: Tree, focusName: string): string {
  const shownCount = listShownIds(tree).length;
  const totalCount = tree.cards.reduce((sum, { branch }) => sum + (branch?.personCount ?? 1), 0);
  const prefix = shownCount < totalCount ? `${formatNumber(shownCount)} of ` : "";
  return `Around ${focusName} · ${prefix}${formatPersonCount(totalCount)}`;
}

/** Returns the two lines of a person's card. The second is empty for a name of one word. */
export function splitCardName({ name, isMe }: Person): [string, string] {
  const words = name.trim().split(/\s+/);
  // The first word is no form of the name if it is a title, as in "Dr. Ana Silva".
  const firstWordCount = words.length > 2 && listNameForms(name)[0] !== words[0] ? 2 : 1;
  const firstLine = words.slice(0, firstWordCount).join(" ");
  return [firstLine, isMe ? "You" : words.slice(firstWordCount).join(" ")];
}

/** Returns what a screen reader says for `card`, such as "Mei Chen, your partner's sibling". */
export function describeCard({ person, kinship, branch }: TreeCard, focusPerson: Person): string {
  const relationship =
    kinship && `${focusPerson.isMe ? "your" : `${focusPerson.name}'s`} ${kinship}`;
  if (!branch) {
    const name = person.isMe ? `${splitCardName(person)[0]}, you` : person.name;
    return joinLabelParts(name, relationship);
  }
  const noun = pluralizeNoun(branch.personCount, "person", "people");
  return joinLabelParts(
    `${formatNumber(branch.personCount)} more ${noun}`,
    `starting with ${relationship}`,
  );
}
