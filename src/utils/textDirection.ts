/** The Unicode blocks from Hebrew to Arabic Extended-A. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff]/;
const LEFT_TO_RIGHT_MARK = "\u200e";

/** Prevents Arabic or Hebrew `text` from reordering the English sentence that includes it. */
export function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text) ? LEFT_TO_RIGHT_MARK + text + LEFT_TO_RIGHT_MARK : text;
}
