import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { ContentCounts } from "@/lib/backup/contents";
import { formatCount, formatNumber, pluralizeNoun } from "@/utils/counts";

const CELLS = [
  { key: "networkCount", icon: "hub", singular: "network", plural: "networks" },
  { key: "personCount", icon: "people", singular: "person", plural: "people" },
  { key: "connectionCount", icon: "link", singular: "connection", plural: "connections" },
  { key: "photoCount", icon: "photo", singular: "photo", plural: "photos" },
] as const;

export function ContentCountGrid({ counts }: { counts: ContentCounts }) {
  return (
    <View className="flex-row flex-wrap py-2">
      {CELLS.map(({ key, icon, singular, plural }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={formatCount(counts[key], singular, plural)}
          className="min-w-[50%] flex-row items-center gap-3 py-2 pl-4"
        >
          <Icon name={icon} size={20} color="accent" />
          <View>
            <Text variant="title">{formatNumber(counts[key])}</Text>
            <Text variant="secondary">{pluralizeNoun(counts[key], singular, plural)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
