import { Pressable } from "react-native";

import { CheckMark } from "@/components/ui/CheckMark";
import type { Network } from "@/types/entities";
import { joinLabelParts } from "@/utils/accessibilityLabel";

import { NetworkSummary } from "./NetworkSummary";

interface SelectableNetworkRowProps {
  role: "radio" | "checkbox";
  network: Network;
  subtitle: string;
  badge?: string;
  isSelected: boolean;
  onPress: (networkId: string) => void;
}

export function SelectableNetworkRow({
  role,
  network,
  subtitle,
  badge,
  isSelected,
  onPress,
}: SelectableNetworkRowProps) {
  return (
    <Pressable
      role={role}
      aria-label={joinLabelParts(network.name, subtitle, badge)}
      aria-checked={isSelected}
      className="flex-row items-center gap-2 border-b border-divider px-4 active:opacity-60"
      onPress={() => onPress(network.id)}
    >
      <NetworkSummary network={network} subtitle={subtitle} badge={badge} />
      <CheckMark isChecked={isSelected} />
    </Pressable>
  );
}
