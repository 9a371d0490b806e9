const NO_BREAK_SPACE = "\u00a0";

const numberFormat = new Intl.NumberFormat("en-GB");

export function formatNumber(count: number): string {
  return numberFormat.format(count);
}

export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`;
}

export function formatPersonCount(count: number): string {
  return formatCount(count, "person", "people");
}

export function formatConnectionCount(count: number): string {
  return formatCount(count, "connection");
}

/** Joins texts such as "8 people", so that a line breaks only between them. */
export function joinCounts(...countTexts: string[]): string {
  return countTexts.map((text) => text.replaceAll(" ", NO_BREAK_SPACE)).join(" · ");
}

export function formatNetworkSize(personCount: number, connectionCount: number): string {
  if (personCount === 0) return "No people yet";
  return joinCounts(formatPersonCount(personCount), formatConnectionCount(connectionCount));
}
