// PLACEHOLDER
export function HighlightCard(_props: {
  networkId: string;
  onPersonPress: (personId: string) => void;
}) {
  return null;
}
