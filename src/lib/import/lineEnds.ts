/** Rewrites CR LF, CR and the CR CR LF of iPhone exports as LF. */
export function normalizeLineEnds(text: string): string {
  return text.replace(/\r(?:\r?\n)?/g, "\n");
}
