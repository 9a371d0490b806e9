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
