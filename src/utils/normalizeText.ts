// Letters that Unicode does not decompose into a base letter and an accent.
const REPLACEMENTS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ς: "σ",
  "’": "'",
};
const REPLACEABLE_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g");
// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks.
const ACCENT = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u065f]/g;

/** Removes case and accents, so that "Søren" and "SOREN" compare equal. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENT, "")
    .replace(REPLACEABLE_CHARACTER, (character) => REPLACEMENTS[character]);
}

/** Removes case but keeps accents, whether they are precomposed or combining characters. */
export function foldCase(text: string): string {
  return text.normalize().toLowerCase();
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, "");
}
