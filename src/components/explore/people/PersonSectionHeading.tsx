import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useRowLineCount } from "@/hooks/useRowLineCount";
import type { PersonSection } from "@/lib/search/personSections";
import { formatPersonCount } from "@/utils/counts";

export function PersonSectionHeading({ section }: { section: PersonSection }) {
  const lineCount = useRowLineCount();
  return (
    <View className="flex-row items-center gap-3 border-b border-divider bg-inputBackground px-4 py-1.5">
      <Text
        role="heading"
        variant="label"
        className="flex-1 font-semibold"
        numberOfLines={lineCount}
      >
        {section.name}
      </Text>
      <Text variant="caption">{formatPersonCount(section.people.length)}</Text>
    </View>
  );
}
