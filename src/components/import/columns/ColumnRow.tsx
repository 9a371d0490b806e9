import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import type { ColumnSummary } from "@/lib/import/table/listColumns";
import { TARGET_LABELS, type ColumnTarget } from "@/lib/import/table/targets";
import { joinLabelParts } from "@/utils/accessibilityLabel";
import { mergeClassNames } from "@/utils/classNames";

import { ListRow } from "./ListRow";

const MUTED_TARGETS: ColumnTarget[] = ["notes", "nextHeading", "leaveOut"];

interface ColumnRowProps {
  column: ColumnSummary;
  target: ColumnTarget;
  onPress: () => void;
}

export function ColumnRow({ column: { title, samples }, target, onPress }: ColumnRowProps) {
  const isMuted = MUTED_TARGETS.includes(target);
  return (
    <ListRow
      role="button"
      aria-label={joinLabelParts(title, samples, TARGET_LABELS[target])}
      title={title}
      subtitle={samples}
      onPress={onPress}
    >
      <View
        className={mergeClassNames(
          "min-h-9 max-w-[55%] flex-row items-center rounded-full border pl-3.5 pr-1.5",
          isMuted ? "border-border" : "border-accent",
        )}
      >
        <Text
          className={mergeClassNames("shrink text-sm", isMuted && "text-textSecondary")}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        >
          {TARGET_LABELS[target]}
        </Text>
        <Icon name="arrow-drop-down" color={isMuted ? "textSecondary" : "textPrimary"} />
      </View>
    </ListRow>
  );
}
