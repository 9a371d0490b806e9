import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { useAppDispatch } from "@/hooks/useStore";
import { showHighlight } from "@/redux/thunks/graphViewThunks";
import type { GraphHighlight } from "@/types/graphView";

interface HighlightOptionsProps {
  networkId: string;
  accessibilityLabel: string;
  options: { label: string; isSelected: boolean; highlight: GraphHighlight }[];
}

/** Switches between variants of the current highlight. */
export function HighlightOptions({
  networkId,
  accessibilityLabel,
  options,
}: HighlightOptionsProps) {
  const dispatch = useAppDispatch();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="shrink flex-row flex-wrap gap-x-2 pl-4 pr-2"
    >
      {options.map(({ label, isSelected, highlight }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={isSelected}
          onPress={() => dispatch(showHighlight(networkId, highlight))}
        />
      ))}
    </View>
  );
}
