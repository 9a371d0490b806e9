import { useNavigation } from "@react-navigation/native";

import { Header } from "@/components/ui/Header";
import { HeaderMenuButton } from "@/components/ui/HeaderMenuButton";
import { IconButton } from "@/components/ui/IconButton";
import type { MenuAction } from "@/context/ActionMenuContext";
import { useNetworkSizeText } from "@/hooks/useNetworkSizeText";
import type { Network } from "@/types/entities";
import type { NetworksScreenProps } from "@/types/routes";
import { isolateDirection } from "@/utils/textDirection";

const MENU_ROUTES = [
  { label: "Insights", icon: "insights", routeName: "Insights" },
  { label: "Find a path", icon: "route", routeName: "FindPath" },
  { label: "Tree", icon: "account-tree", routeName: "Tree" },
  { label: "Share as a picture", icon: "image", routeName: "Picture" },
  { label: "Import from a file", icon: "upload-file", routeName: "FileImport" },
  { label: "Export", icon: "ios-share", routeName: "Export" },
  { label: "Edit network", icon: "edit", routeName: "NetworkEditor" },
] as const;

export function GraphHeader({ network }: { network: Network }) {
  const navigation = useNavigation<NetworksScreenProps<"Graph">["navigation"]>();
  const sizeText = useNetworkSizeText(network.id);
  const routeParams = { networkId: network.id };
  const menuActions: MenuAction[] = MENU_ROUTES.map(({ label, icon, routeName }) => ({
    label,
    icon,
    onPress: () => navigation.navigate(routeName, routeParams),
  }));

  return (
    <Header
      title={isolateDirection(`${network.icon} ${network.name}`)}
      subtitle={sizeText}
      onBack={navigation.goBack}
    >
      <IconButton
        icon="search"
        label="Search people"
        onPress={() => navigation.navigate("People", routeParams)}
      />
      <HeaderMenuButton actions={menuActions} />
    </Header>
  );
}
