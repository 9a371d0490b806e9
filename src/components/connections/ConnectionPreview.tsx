import { useWatch, type Control } from "react-hook-form";
import { View } from "react-native";

import { PersonAvatar } from "@/components/people/PersonAvatar";
import { Text } from "@/components/ui/Text";
import { useAppSelector } from "@/hooks/useStore";
import { NODE_DIAMETER } from "@/lib/graph/metrics";
import { createConnectionRole } from "@/lib/model/roles";
import type { ConnectionFormValues } from "@/lib/validation/connectionSchema";
import { selectRelationshipTypesById } from "@/redux/selectors/relationshipTypeSelectors";
import type { Person } from "@/types/entities";

import { ConnectionLine } from "./ConnectionLine";

interface ConnectionPreviewProps {
  people: [Person, Person];
  control: Control<ConnectionFormValues>;
}

/** The two people, joined by the line that the form's current values give. */
export function ConnectionPreview({ people, control }: ConnectionPreviewProps) {
  const typesById = useAppSelector(selectRelationshipTypesById);
  const [typeId, strength, label, relativeRole] = useWatch({
    control,
    name: ["typeId", "strength", "label", "relativeRole"],
  });
  const [leftId, rightId] = people.map(({ id }) => id);
  const { fromPersonId } = createConnectionRole(relativeRole ?? undefined, leftId, rightId);
  const arrowSide = fromPersonId === leftId ? "right" : "left";

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-[3px] px-10">
        <PersonAvatar person={people[0]} size={NODE_DIAMETER} />
        <ConnectionLine
          color={typesById[typeId].colorHex}
          strength={strength}
          label={label?.trim()}
          arrowSide={fromPersonId === undefined ? undefined : arrowSide}
        />
        <PersonAvatar person={people[1]} size={NODE_DIAMETER} />
      </View>
      <View className="flex-row justify-between">
        {people.map((person) => (
          <Text key={person.id} variant="row" className="w-[136px] text-center" numberOfLines={2}>
            {person.name}
          </Text>
        ))}
      </View>
    </View>
  );
}
