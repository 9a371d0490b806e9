import { formatConnectionCount, formatPersonCount } from "@/utils/counts";

/** Returns a text such as "3 people and 1 connection", without a count of 0. */
export function formatImportSize(personCount: number, connectionCount: number): string {
  if (connectionCount === 0) return formatPersonCount(personCount);
  if (personCount === 0) return formatConnectionCount(connectionCount);
  return `${formatPersonCount(personCount)} and ${formatConnectionCount(connectionCount)}`;
}
