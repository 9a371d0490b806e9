import { StatusMessage } from "@/components/ui/StatusMessage";

import { AddPeopleMessage } from "../AddPeopleMessage";

interface PeopleEmptyStateProps {
  networkId: string;
  /** In a network with people, only the Unconnected tab can be empty. */
  hasPeople: boolean;
}

export function PeopleEmptyState({ networkId, hasPeople }: PeopleEmptyStateProps) {
  if (hasPeople) {
    return (
      <StatusMessage
        icon="check"
        tone="success"
        title="Everyone is connected"
        message="People with no connections are listed here."
      />
    );
  }
  return (
    <AddPeopleMessage
      networkId={networkId}
      title="Nobody here yet"
      message="Everyone you add to this network is listed here."
    />
  );
}
