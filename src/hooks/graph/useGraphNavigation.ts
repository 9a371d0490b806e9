import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import type { PersonPair } from "@/types/entities";
import type { NetworksScreenProps } from "@/types/routes";

/** Returns stable functions that open the screens which the Graph leads to. */
export function useGraphNavigation(networkId: string) {
  const navigation = useNavigation<NetworksScreenProps<"Graph">["navigation"]>();
  return useMemo(
    () => ({
      openProfile: (personId: string) => navigation.navigate("Profile", { networkId, personId }),
      openConnectionEditor: ({ aId, bId }: PersonPair) =>
        navigation.navigate("ConnectionEditor", { networkId, aId, bId }),
      openPersonEditor: () => navigation.navigate("PersonEditor", { networkId }),
      openContactsImport: () => navigation.navigate("ContactsImport", { networkId }),
      openFileImport: () => navigation.navigate("FileImport", { networkId }),
    }),
    [navigation, networkId],
  );
}
