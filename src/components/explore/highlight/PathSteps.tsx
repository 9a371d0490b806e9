import { useState } from "react";
import { FlatList } from "react-native";

import type { Path } from "@/lib/analysis/findPaths";

import { PathStep } from "./PathStep";

const MIN_STEP_WIDTH = 70;

/** When the steps overflow, half of one stays visible to show that the list scrolls. */
function computeStepWidth(listWidth: number, stepCount: number): number {
  const maxWholeStepCount = Math.floor(listWidth / MIN_STEP_WIDTH);
  const visibleCount = stepCount <= maxWholeStepCount ? stepCount : maxWholeStepCount - 0.5;
  return Math.max(listWidth / visibleCount, MIN_STEP_WIDTH);
}

interface PathStepsProps {
  networkId: string;
  path: Path;
  onPersonPress: (personId: string) => void;
}

/** The people of a path in a row. A short path fills the card's width, and a long one scrolls. */
export function PathSteps({
  networkId,
  path: { personIds, connections },
  onPersonPress,
}: PathStepsProps) {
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
          networkId={networkId}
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
