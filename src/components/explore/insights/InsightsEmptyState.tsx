import { Button } from "@/components/ui/Button";
import { StatusMessage } from "@/components/ui/StatusMessage";

import { AddPeopleMessage } from "../AddPeopleMessage";

interface InsightsEmptyStateProps {
  networkId: string;
  personCount: number;
  onBack: () => void;
}

/** Shown for a network without connections, groups and suggestions. */
export function InsightsEmptyState({ networkId, personCount, onBack }: InsightsEmptyStateProps) {
  if (personCount < 2) {
    return (
      <AddPeopleMessage
        networkId={networkId}
        title="Nothing to show yet"
        message="Add people and connect them to see their groups, and who links them."
      />
    );
  }
  return (
    <StatusMessage
      icon="link"
      title="No connections yet"
      message="Tap Connect on the graph, then two people who know each other. Their groups will appear here."
    >
      <Button label="Go to the graph" onPress={onBack} />
    </StatusMessage>
  );
}
