import { StatusMessage } from "@/components/ui/StatusMessage";

export function NoResultsMessage({ query }: { query: string }) {
  return (
    <StatusMessage
      icon="search-off"
      title="Nobody found"
      message={`Nothing matches “${query}”. Check the spelling, or try fewer words.`}
    />
  );
}
