/** One address. \p{C} includes the lone surrogates for which encodeURIComponent throws. */
const EMAIL_ADDRESS = /^([^\s@\p{C}]+)@([^\s@\p{C}]+)$/u;

/**
 * Returns the mailto URL of `email`, or undefined unless it is one address. The address is
 * percent-encoded, so its text cannot add a header or a second recipient.
 */
export function createEmailUrl(email: string): string | undefined {
  const match = EMAIL_ADDRESS.exec(email.replace(/\p{Cf}/gu, ""));
  if (!match) return undefined;
  const [, localPart, domain] = match;
  return `mailto:${encodeURIComponent(localPart)}@${encodeURIComponent(domain)}`;
}
