// PLACEHOLDER
import { GraphHeader } from "@/components/graph/GraphHeader";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { useActionMenu } from "@/context/ActionMenuContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectNetwork } from "@/redux/selectors/networkSelectors";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";
import type { NetworksScreenProps } from "@/types/routes";

export function GraphScreen({ navigation, route }: NetworksScreenProps<"Graph">) {
  const { networkId } = route.params;
  const network = useAppSelector((state) => selectNetwork(state, networkId));
  const people = useAppSelector((state) => selectNetworkPeople(state, networkId));
  const showActionMenu = useActionMenu();
  if (!network) return null;
  return (
    <Screen header={<GraphHeader network={network} />}>
      <Button
        label="Add person"
        onPress={() =>
          showActionMenu([
            {
              label: "New person",
              icon: "person-add",
              onPress: () => navigation.navigate("PersonEditor", { networkId }),
            },
            {
              label: "Import from Contacts",
              icon: "contacts",
              onPress: () => navigation.navigate("ContactsImport", { networkId }),
            },
          ])
        }
      />
      <Button
        label="Pair"
        onPress={() =>
          navigation.navigate("ConnectionEditor", {
            networkId,
            aId: people[0].id,
            bId: people[1].id,
          })
        }
      />
    </Screen>
  );
}
