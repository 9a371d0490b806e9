import { View } from "react-native";

import { useAppSelector } from "@/hooks/useStore";
import { selectHighlightedPeople } from "@/redux/selectors/graphViewSelectors";
import { formatPersonCount } from "@/utils/counts";

import { HighlightHeader, type ProfileLink } from "./HighlightHeader";
import { HighlightListButton } from "./HighlightListButton";
import { HighlightOptions } from "./HighlightOptions";

const DISTANCES = [
  { label: "Direct", stepCount: 1 },
  { label: "Two steps", stepCount: 2 },
] as const;

function describeNeighborhood(neighborCount: number, stepCount: number): string {
  if (neighborCount === 0) return "No connections";
  const countText = formatPersonCount(neighborCount);
  return stepCount === 1 ? `Knows ${countText} directly` : `${countText} within two steps`;
}

interface FocusDetailsProps {
  networkId: string;
  profileLink: ProfileLink;
  stepCount: number;
}

export function FocusDetails({ networkId, profileLink, stepCount }: FocusDetailsProps) {
  const personCount = useAppSelector((state) => selectHighlightedPeople(state, networkId).length);
  const { id: personId, name } = profileLink.person;
  return (
    <>
      <HighlightHeader
        networkId={networkId}
        title={name}
        subtitle={describeNeighborhood(personCount - 1, stepCount)}
        profileLink={profileLink}
      />
      <View className="flex-row items-end justify-between pr-4">
        <HighlightOptions
          networkId={networkId}
          accessibilityLabel="Focus"
          options={DISTANCES.map((distance) => ({
            label: distance.label,
            isSelected: distance.stepCount === stepCount,
            highlight: { kind: "focus", personId, stepCount: distance.stepCount },
          }))}
        />
        {personCount > 1 && (
          <HighlightListButton networkId={networkId} label="List" title={`Around ${name}`} />
        )}
      </View>
    </>
  );
}
