import { useActionMenu, type MenuAction } from "@/context/ActionMenuContext";

import { IconButton } from "./IconButton";

export function HeaderMenuButton({ actions }: { actions: MenuAction[] }) {
  const showActionMenu = useActionMenu();
  return (
    <IconButton
      icon="more-vert"
      label="More"
      className="-mr-2.5"
      onPress={() => showActionMenu(actions)}
    />
  );
}
