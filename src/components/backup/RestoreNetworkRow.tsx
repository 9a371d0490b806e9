import { Pressable } from "react-native";

import { NetworkSummary } from "@/components/networks/NetworkSummary";
import { CheckMark } from "@/components/ui/CheckMark";
import type { Network } from "@/types/entities";
import { joinLabelParts } from "@/utils/accessibilityLabel";

interface RestoreNetworkRowProps {
  network: Network;
  sizeText: string;
  isPossibleDuplicate: boolean;
  isSelected: boolean;
  onToggle: (networkId: string) => void;
}

export function RestoreNetworkRow({
  network,
  sizeText,
  isPossibleDuplicate,
  isSelected,
  onToggle,
}: RestoreNetworkRowProps) {
  const badge = isPossibleDuplicate ? "May already be here" : undefined;
  return (
    <Pressable
      role="checkbox"
      aria-label={joinLabelParts(network.name, sizeText, badge)}
      aria-checked={isSelected}
      className="flex-row items-center gap-2 border-b border-divider px-4 active:opacity-60"
      onPress={() => onToggle(network.id)}
    >
      <NetworkSummary network={network} subtitle={sizeText} badge={badge} />
      <CheckMark isChecked={isSelected} />
    </Pressable>
  );
}
