const ORDINALS = "first second third fourth fifth sixth seventh eighth ninth tenth".split(" ");
const ORDINAL_SUFFIXES: Partial<Record<number, string>> = { 1: "st", 2: "nd", 3: "rd" };
const MULTIPLES = [
  "once",
  "twice",
  ..."three four five six seven eight nine ten".split(" ").map((word) => `${word} times`),
];

function formatOrdinal(count: number): string {
  if (count <= ORDINALS.length) return ORDINALS[count - 1];
  const isTeen = Math.floor(count / 10) % 10 === 1;
  return `${count}${isTeen ? "th" : (ORDINAL_SUFFIXES[count % 10] ?? "th")}`;
}

function formatLinealTerm(noun: string, generationCount: number): string {
  return generationCount === 1 ? noun : `${"great-".repeat(generationCount - 2)}grand${noun}`;
}

function formatCollateralTerm(nouns: string[], generationCount: number): string {
  return nouns.map((noun) => "great-".repeat(generationCount - 1) + noun).join(" or ");
}

function formatCousinTerm(degree: number, removalCount: number): string {
  const term = `${formatOrdinal(degree)} cousin`;
  if (removalCount === 0) return degree === 1 ? "cousin" : term;
  return `${term} ${MULTIPLES.at(removalCount - 1) ?? `${removalCount} times`} removed`;
}

/**
 * Returns the English term, without gender, for the relative who is `downCount` generations below
 * an ancestor who is `upCount` generations above. At least one of the counts is positive.
 */
export function formatBloodTerm(upCount: number, downCount: number): string {
  if (downCount === 0) return formatLinealTerm("parent", upCount);
  if (upCount === 0) return formatLinealTerm("child", downCount);
  if (upCount === 1 && downCount === 1) return "sibling";
  if (downCount === 1) return formatCollateralTerm(["aunt", "uncle"], upCount - 1);
  if (upCount === 1) return formatCollateralTerm(["niece", "nephew"], downCount - 1);
  return formatCousinTerm(Math.min(upCount, downCount) - 1, Math.abs(upCount - downCount));
}
