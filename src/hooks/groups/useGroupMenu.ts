import { useNavigation } from "@react-navigation/native";

import { useActionMenu, type MenuAction } from "@/context/ActionMenuContext";
import type { Group } from "@/types/entities";
import type { RootScreenProps } from "@/types/routes";

interface GroupMenuOptions {
  groups: Group[];
  /** The members of a group that the user creates from the menu. */
  personIds: string[];
  onSelect: (group: Group) => void;
}

/** Returns a function that offers `groups` and "New group". With no groups, it opens the editor at once. */
export function useGroupMenu(networkId: string) {
  const navigation = useNavigation<RootScreenProps<"Tabs">["navigation"]>();
  const showActionMenu = useActionMenu();

  return function showGroupMenu({ groups, personIds, onSelect }: GroupMenuOptions): void {
    const openEditor = () => navigation.navigate("GroupEditor", { networkId, personIds });
    if (groups.length === 0) return openEditor();
    const groupActions = groups.map((group): MenuAction => ({
      label: group.name,
      icon: "workspaces",
      onPress: () => onSelect(group),
    }));
    showActionMenu([{ label: "New group…", icon: "add", onPress: openEditor }, ...groupActions]);
  };
}
