export function joinNonEmpty(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
