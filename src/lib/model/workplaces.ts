import { groupBy } from "@/utils/collections";
import { normalizeText } from "@/utils/normalizeText";

const LEGAL_FORMS = new Set(
  "ab ag bv co corp corporation gmbh inc incorporated limited llc llp ltd plc pty sa sarl sl".split(
    " ",
  ),
);

/** Returns a key that is equal for "Acme", "Acme Ltd" and "ACME, Inc.". */
export function getWorkplaceKey(workplace: string): string {
  const words = normalizeText(workplace)
    .replaceAll(".", "")
    .split(/[\s,&]+/)
    .filter(Boolean);
  while (words.length > 1 && LEGAL_FORMS.has(words[words.length - 1])) words.pop();
  return words.join(" ");
}

interface Workplace<Member> {
  /** The spelling that most members have, or the shortest of several such spellings. */
  name: string;
  members: Member[];
}

/** Returns each workplace of `people` by its key. */
export function indexByWorkplace<Member extends { workplace?: string }>(
  people: Member[],
): Map<string, Workplace<Member>> {
  const membersBySpelling = groupBy(people, ({ workplace = "" }) => workplace);
  membersBySpelling.delete("");
  const spellings = [...membersBySpelling].sort(
    ([firstName, first], [secondName, second]) =>
      second.length - first.length || firstName.length - secondName.length,
  );
  const workplacesByKey = new Map<string, Workplace<Member>>();
  for (const [name, members] of spellings) {
    const key = getWorkplaceKey(name);
    const workplace = workplacesByKey.get(key);
    if (workplace) workplace.members.push(...members);
    else workplacesByKey.set(key, { name, members });
  }
  return workplacesByKey;
}
