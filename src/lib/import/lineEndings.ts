/** Rewrites CR LF, CR and the CR CR LF of iPhone exports as LF. */
export function normalizeLineEndings(text: string): string {
  return text.replace(/\r(?:\r?\n)?/g, "\n");
}
