import { joinNonEmpty } from "@/utils/joinNonEmpty";

interface NameParts {
  prefix?: string;
  givenName?: string;
  middleName?: string;
  familyName?: string;
  suffix?: string;
}

// Han with its iteration mark, Hiragana, Katakana and Hangul.
const CJK_TEXT = /^[\u3005-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\u{20000}-\u{3ffff}]+$/u;
/** A name wholly in Katakana is a foreign one, which keeps its own order. */
const KATAKANA_TEXT = /^[\u30a0-\u30ff]+$/;

/** A name in Chinese, Japanese or Korean script has the family name first, and no spaces. */
export function joinNameParts(parts: NameParts): string {
  const { prefix, givenName, middleName, familyName, suffix } = parts;
  const familyFirstName = joinNonEmpty([familyName, middleName, givenName], "");
  const isFamilyFirst = CJK_TEXT.test(familyFirstName) && !KATAKANA_TEXT.test(familyFirstName);
  const mainParts = isFamilyFirst ? [familyFirstName] : [givenName, middleName, familyName];
  return joinNonEmpty([prefix, ...mainParts, suffix], " ");
}
