import { View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Text } from "@/components/ui/Text";
import { useRowLineCount } from "@/hooks/useRowLineCount";
import type { Network } from "@/types/entities";

import { NetworkIcon } from "./NetworkIcon";

interface NetworkSummaryProps {
  network: Pick<Network, "name" | "icon">;
  subtitle: string;
  badge?: string;
}

/** The icon, name and second line that every row of networks shows. */
export function NetworkSummary({ network, subtitle, badge }: NetworkSummaryProps) {
  const lineCount = useRowLineCount();
  return (
    <View className="flex-1 flex-row items-center gap-3 py-4">
      <NetworkIcon icon={network.icon} />
      <View className="flex-1">
        <Text variant="row" numberOfLines={lineCount}>
          {network.name}
        </Text>
        <Text variant="secondary">{subtitle}</Text>
        {badge !== undefined && (
          <View className="mt-1 items-start">
            <Badge label={badge} />
          </View>
        )}
      </View>
    </View>
  );
}
