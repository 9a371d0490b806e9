import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import type { NetworksScreenProps } from "@/types/routes";

interface HighlightListButtonProps {
  networkId: string;
  label: string;
  /** The heading of the list. */
  title: string;
}

/** Opens the list of the highlighted people. */
export function HighlightListButton({ networkId, label, title }: HighlightListButtonProps) {
  const navigation = useNavigation<NetworksScreenProps<"Graph">["navigation"]>();
  return (
    <Button
      label={label}
      variant="outline"
      size="small"
      onPress={() => navigation.navigate("HighlightedPeople", { networkId, title })}
    />
  );
}
