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

export function formatNetworkSize(personCount: number, connectionCount: number): string {
  if (personCount === 0) return "No people yet";
  return `${formatPersonCount(personCount)} · ${formatConnectionCount(connectionCount)}`;
}
