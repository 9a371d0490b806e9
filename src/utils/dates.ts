const dateFormat = new Intl.DateTimeFormat("en-GB", {
  day: "numeric",
  month: "long",
  year: "numeric",
});

/** Formats an ISO timestamp as a local date such as "9 January 2027". */
export function formatDate(timestamp: string): string {
  return dateFormat.format(new Date(timestamp));
}
