import { View } from "react-native";

import { formatNumber } from "@/utils/counts";

import { Text } from "./Text";

export function StatsRow({ stats }: { stats: { count: number; label: string }[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-6">
      {stats.map(({ count, label }) => (
        <Text key={label} variant="secondary" className="leading-7">
          <Text variant="section" className="font-bold">
            {formatNumber(count)}
          </Text>{" "}
          {label}
        </Text>
      ))}
    </View>
  );
}
