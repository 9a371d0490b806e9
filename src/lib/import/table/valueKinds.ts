const MAX_TESTED_LENGTH = 100;

/** The first pattern that matches decides, so that a date is not taken for a phone. */
const PATTERNS_BY_KIND = {
  date: /^(\d{4}[./-]\d\d?[./-]\d\d?|\d\d?[./-]\d\d?[./-]\d{4})$/,
  phone: /^['="+(]*(\d[\s()./-]{0,3}){7,}"?$/,
  email: /^[^\s@]+@[^\s@]+\.\w+$/,
  number: /^\P{L}*\d\P{L}*$/u,
  honorific: /^(mr|mrs|ms|miss|mx|dr|prof|rev|sir)\.?$/i,
  fullName: /^\p{Lu}[\p{L}\p{M}'’.-]*(,? [\p{L}\p{M}'’.-]+)*,? \p{Lu}[\p{L}\p{M}'’.-]*$/u,
  word: /^[\p{L}\p{M}'’-]+$/u,
};
const PATTERN_KINDS = Object.keys(PATTERNS_BY_KIND) as (keyof typeof PATTERNS_BY_KIND)[];

export type ValueKind = keyof typeof PATTERNS_BY_KIND | "other";

export function getValueKind(value: string): ValueKind {
  const text = value.slice(0, MAX_TESTED_LENGTH);
  return PATTERN_KINDS.find((kind) => PATTERNS_BY_KIND[kind].test(text)) ?? "other";
}

/** Returns the kind that more than half of `values` have. */
export function getMajorityKind(values: string[]): ValueKind {
  const kinds = values.map(getValueKind);
  const isMajority = (kind: ValueKind) =>
    kinds.filter((otherKind) => otherKind === kind).length > kinds.length / 2;
  return kinds.find(isMajority) ?? "other";
}
