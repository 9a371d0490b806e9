import { createContext } from "react";

import type { IconName } from "@/types/icons";

import { useRequiredContext } from "./useRequiredContext";

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

type ShowActionMenu = (actions: MenuAction[]) => void;

export const ActionMenuContext = createContext<ShowActionMenu | undefined>(undefined);

/** Returns a function that opens a bottom sheet of actions. */
export function useActionMenu(): ShowActionMenu {
  return useRequiredContext(ActionMenuContext, "ActionMenuHost");
}
