import { Pressable, View } from "react-native";

import { ConnectionLine } from "@/components/connections/ConnectionLine";
import { PersonAvatar } from "@/components/people/PersonAvatar";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import { useAppSelector } from "@/hooks/useStore";
import { getRelativeRole, RELATIVE_ROLES } from "@/lib/model/roles";
import { selectPeopleById, selectShortNames } from "@/redux/selectors/personSelectors";
import { selectRelationshipTypesById } from "@/redux/selectors/relationshipTypeSelectors";
import type { Connection, RelationshipType, Strength } from "@/types/entities";
import { joinLabelParts } from "@/utils/accessibilityLabel";

const AVATAR_SIZE = 40;

interface StepLineProps {
  type: RelationshipType;
  strength: Strength;
  caption: string;
  stepWidth: number;
}

/** Spans from the centre of the previous step to the centre of its own. */
function StepLine({ type, strength, caption, stepWidth }: StepLineProps) {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute top-0"
      style={{ left: -stepWidth / 2, width: stepWidth }}
    >
      <Text
        variant="caption"
        className="h-4 w-[95%] self-center text-center text-[11px]"
        numberOfLines={1}
        allowFontScaling={false}
      >
        {caption}
      </Text>
      <View style={{ height: AVATAR_SIZE, marginHorizontal: AVATAR_SIZE / 2 }}>
        <ConnectionLine color={type.colorHex} strength={strength} />
      </View>
    </View>
  );
}

interface PathStepProps {
  networkId: string;
  personId: string;
  /** The connection from the previous person. The first step has none. */
  connection?: Connection;
  width: number;
  onPress: (personId: string) => void;
}

export function PathStep({ networkId, personId, connection, width, onPress }: PathStepProps) {
  const person = useAppSelector((state) => selectPeopleById(state, networkId)[personId]);
  const shortName = useAppSelector((state) => selectShortNames(state, networkId).get(personId));
  const typesById = useAppSelector(selectRelationshipTypesById);
  const type = connection && typesById[connection.typeId];
  const role = connection && getRelativeRole(connection, personId);
  const roleLabel = role && RELATIVE_ROLES[role].label;
  const connectionText = type && `through a ${connection.strength} ${type.name} connection`;

  return (
    <View style={{ width }}>
      {type && (
        <StepLine
          type={type}
          strength={connection.strength}
          caption={roleLabel ?? connection.label ?? type.name}
          stepWidth={width}
        />
      )}
      <Pressable
        role="button"
        aria-label={joinLabelParts(
          person.isMe ? "You" : person.name,
          roleLabel,
          connectionText,
          connection?.label,
        )}
        className="items-center gap-1 px-1 pt-4 active:opacity-60"
        onPress={() => onPress(personId)}
      >
        <PersonAvatar person={person} size={AVATAR_SIZE} />
        <Text
          className="text-center text-[13px] leading-5"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        >
          {person.isMe ? "You" : shortName}
        </Text>
      </Pressable>
    </View>
  );
}
