import { useState } from "react";
import { FlatList, Pressable, View } from "react-native";

import { ConnectionLine } from "@/components/connections/ConnectionLine";
import { PersonAvatar } from "@/components/people/PersonAvatar";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import { useAppSelector } from "@/hooks/useStore";
import type { Path } from "@/lib/analysis/findPaths";
import { selectPeopleById } from "@/redux/selectors/personSelectors";
import { selectRelationshipTypesById } from "@/redux/selectors/relationshipTypeSelectors";
import type { Connection, RelationshipType, Strength } from "@/types/entities";
import { joinLabelParts } from "@/utils/accessibilityLabel";
import { getFirstName } from "@/utils/names";

const AVATAR_SIZE = 40;
const MIN_STEP_WIDTH = 70;

/** When the steps overflow, half of one stays visible to show that the list scrolls. */
function computeStepWidth(listWidth: number, stepCount: number): number {
  const capacity = Math.floor(listWidth / MIN_STEP_WIDTH);
  const visibleCount = stepCount <= capacity ? stepCount : capacity - 0.5;
  return Math.max(listWidth / visibleCount, MIN_STEP_WIDTH);
}

interface StepLineProps {
  type: RelationshipType;
  strength: Strength;
  stepWidth: number;
}

/** Spans from the centre of the previous step to the centre of its own. */
function StepLine({ type, strength, stepWidth }: StepLineProps) {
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
        {type.name}
      </Text>
      <View style={{ height: AVATAR_SIZE, marginHorizontal: AVATAR_SIZE / 2 }}>
        <ConnectionLine color={type.colorHex} strength={strength} />
      </View>
    </View>
  );
}

interface PathStepProps {
  personId: string;
  /** The connection from the previous person. The first step has none. */
  connection?: Connection;
  width: number;
  onPress: (personId: string) => void;
}

function PathStep({ personId, connection, width, onPress }: PathStepProps) {
  const person = useAppSelector((state) => selectPeopleById(state)[personId]);
  const typesById = useAppSelector(selectRelationshipTypesById);
  const type = connection && typesById[connection.typeId];
  const connectionText = type && `through a ${connection.strength} ${type.name} connection`;

  return (
    <View style={{ width }}>
      {type && <StepLine type={type} strength={connection.strength} stepWidth={width} />}
      <Pressable
        role="button"
        aria-label={joinLabelParts(person.name, connectionText, connection?.label)}
        className="items-center gap-1 px-1 pt-4 active:opacity-60"
        onPress={() => onPress(personId)}
      >
        <PersonAvatar person={person} size={AVATAR_SIZE} />
        <Text
          className="text-center text-[13px] leading-5"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        >
          {getFirstName(person.name)}
        </Text>
      </Pressable>
    </View>
  );
}

interface PathStepsProps {
  path: Path;
  onPersonPress: (personId: string) => void;
}

/** The people of a path in a row. A short path fills the card's width, and a long one scrolls. */
export function PathSteps({ path: { personIds, connections }, onPersonPress }: PathStepsProps) {
  const [listWidth, setListWidth] = useState(0);
  const stepWidth = computeStepWidth(listWidth, personIds.length);

  return (
    <FlatList
      // Another path starts at its first step, not at the previous scroll offset.
      key={personIds.join()}
      horizontal
      className="mt-1"
      data={personIds}
      keyExtractor={(personId) => personId}
      renderItem={({ item: personId, index }) => (
        <PathStep
          personId={personId}
          connection={connections[index - 1]}
          width={stepWidth}
          onPress={onPersonPress}
        />
      )}
      // A step's line lies partly outside the step, and must stay when the step scrolls out of view.
      removeClippedSubviews={false}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
    />
  );
}
