import { memo } from "react";
import { Pressable, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { CheckMark } from "@/components/ui/CheckMark";
import { useRowLineCount } from "@/hooks/useRowLineCount";
import { joinLabelParts } from "@/utils/accessibilityLabel";

import { PersonSummary, type PersonSummaryProps } from "./PersonSummary";

interface SelectablePersonRowProps extends PersonSummaryProps {
  badge?: string;
  isSelected: boolean;
  /** A disabled row has no check mark; `badge` gives the reason. */
  isDisabled?: boolean;
  onToggle: (personId: string) => void;
}

export const SelectablePersonRow = memo(function SelectablePersonRow({
  person,
  subtitle,
  query,
  badge,
  isSelected,
  isDisabled = false,
  onToggle,
}: SelectablePersonRowProps) {
  const lineCount = useRowLineCount();
  // Beside a check mark or enlarged text, a badge would leave too little width for the name.
  const isBadgeBelow = !isDisabled || lineCount > 1;
  const badgeElement = badge !== undefined && <Badge label={badge} />;
  return (
    <Pressable
      role="checkbox"
      aria-label={joinLabelParts(person.name, subtitle, badge)}
      aria-checked={isSelected}
      disabled={isDisabled}
      className="flex-row items-center gap-2 border-b border-divider px-4 active:opacity-60"
      onPress={() => onToggle(person.id)}
    >
      <PersonSummary person={person} subtitle={subtitle} query={query}>
        {badgeElement && isBadgeBelow && <View className="mt-1 items-start">{badgeElement}</View>}
      </PersonSummary>
      {!isBadgeBelow && badgeElement}
      {!isDisabled && <CheckMark isChecked={isSelected} />}
    </Pressable>
  );
});
