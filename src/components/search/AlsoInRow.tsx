import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useAppSelector } from "@/hooks/useStore";
import { selectNetwork } from "@/redux/selectors/networkSelectors";
import type { Person } from "@/types/entities";
import type { NetworksScreenProps } from "@/types/routes";
import { isolateDirection } from "@/utils/textDirection";

/** Opens the Profile of `counterpart`, the same person's record in another network. */
export function AlsoInRow({ counterpart: { id: personId, networkId } }: { counterpart: Person }) {
  const navigation = useNavigation<NetworksScreenProps<"Profile">["navigation"]>();
  const network = useAppSelector((state) => selectNetwork(state, networkId));
  if (!network) return null;

  return (
    <Pressable
      role="button"
      aria-label={`Also in ${network.name}`}
      className="flex-row items-center gap-2 px-4 py-2.5 active:bg-inputBackground"
      onPress={() => navigation.push("Profile", { networkId, personId })}
    >
      <View className="flex-1">
        <Text variant="caption">Also in</Text>
        <Text numberOfLines={2}>{isolateDirection(`${network.icon} ${network.name}`)}</Text>
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Pressable>
  );
}
