import { View } from "react-native";

import { PersonSearchList, type PersonListItem } from "@/components/people/PersonSearchList";
import { SelectablePersonRow } from "@/components/people/SelectablePersonRow";
import { FieldError } from "@/components/ui/FieldError";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { TargetPicker } from "@/hooks/connections/useTargetPicker";
import { getRelativeRole, RELATIVE_ROLES } from "@/lib/model/roles";
import { formatOccupation } from "@/lib/people/occupation";
import type { ConnectionTarget } from "@/lib/people/resolveTypedName";

import { NewPersonRow } from "./NewPersonRow";

interface TargetListProps {
  picker: TargetPicker;
  shouldFocusSearch?: boolean;
}

/** The people to connect to. The search field also takes the names of new people. */
export function TargetList({ picker, shouldFocusSearch }: TargetListProps) {
  const { typedName, pendingName } = picker;
  const newTarget = typedName?.newTarget;
  const targetIds = new Set(picker.targets.map(({ id }) => id));

  function renderRow({ person: row, matchedText }: PersonListItem<ConnectionTarget>) {
    const connection = picker.connectionsByOtherId.get(row.id);
    const relativeRole = connection && getRelativeRole(connection, row.id);
    return (
      <SelectablePersonRow
        person={row}
        subtitle={row.isNew ? "New person" : (matchedText ?? formatOccupation(row))}
        badge={relativeRole ? RELATIVE_ROLES[relativeRole].label : connection && "Connected"}
        isSelected={targetIds.has(row.id)}
        isDisabled={!picker.isSelectable(row)}
        onToggle={picker.toggleRow}
      />
    );
  }

  return (
    <PersonSearchList
      search={picker.search}
      placeholder="Search, or type a new name"
      inputProps={{
        autoFocus: shouldFocusSearch,
        autoCapitalize: "words",
        enterKeyHint: "next",
        submitBehavior: "submit",
        onSubmitEditing: picker.submitQuery,
      }}
      emptyState={
        <StatusMessage
          icon="person-add"
          title="Nobody else here yet"
          message="Type a name above, and press Return after each one."
        />
      }
      shouldReportNoMatch={false}
      renderRow={renderRow}
    >
      {pendingName?.error !== undefined && (
        <View className="px-4 py-2">
          <FieldError message={pendingName.error} />
        </View>
      )}
      {newTarget && (
        <NewPersonRow
          name={newTarget.name}
          isPending={targetIds.has(newTarget.id)}
          onPress={() => picker.addTarget(newTarget)}
        />
      )}
    </PersonSearchList>
  );
}
