import { IconButton } from "@/components/ui/IconButton";

import { PersonRow } from "./PersonRow";
import type { PersonSummaryProps } from "./PersonSummary";

interface LocatablePersonRowProps extends PersonSummaryProps {
  onPress: (personId: string) => void;
  onLocate: (personId: string) => void;
}

/** A row with a second button, which shows the person on the Graph. */
export function LocatablePersonRow({ onLocate, ...rowProps }: LocatablePersonRowProps) {
  const { id, name } = rowProps.person;
  return (
    <PersonRow
      {...rowProps}
      trailing={
        <IconButton
          icon="my-location"
          label={`Show ${name} on the graph`}
          color="accent"
          className="-ml-2 mr-1.5"
          onPress={() => onLocate(id)}
        />
      }
    />
  );
}
