// PLACEHOLDER
export function FilterChips(_props: { networkId: string }) {
  return null;
}
