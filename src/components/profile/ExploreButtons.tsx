import { useNavigation } from "@react-navigation/native";
import { useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useGraphHighlight } from "@/hooks/explore/useGraphHighlight";
import type { Person } from "@/types/entities";
import type { NetworksScreenProps } from "@/types/routes";

/** In a narrower window, the buttons fit one row only without their icons. */
const MIN_WINDOW_WIDTH_FOR_ICONS = 385;

export function ExploreButtons({ person: { id: personId, networkId } }: { person: Person }) {
  const navigation = useNavigation<NetworksScreenProps<"Profile">["navigation"]>();
  const openHighlight = useGraphHighlight(networkId);
  const hasIcons = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICONS;
  const actions = [
    {
      label: "Focus",
      icon: "center-focus-strong",
      onPress: () => openHighlight({ kind: "focus", personId, stepCount: 1 }),
    },
    {
      label: "Find a path",
      icon: "route",
      onPress: () => navigation.navigate("FindPath", { networkId, sourceId: personId }),
    },
    {
      label: "Tree",
      icon: "account-tree",
      onPress: () => navigation.navigate("Tree", { networkId, personId }),
    },
  ] as const;

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {actions.map(({ label, icon, onPress }) => (
        <Button
          key={label}
          label={label}
          icon={hasIcons ? icon : undefined}
          variant="outline"
          size="small"
          className="grow"
          onPress={onPress}
        />
      ))}
    </View>
  );
}
