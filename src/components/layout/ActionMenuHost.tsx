import { useCallback, useState, type ReactNode } from "react";
import { Keyboard, Pressable, ScrollView, View } from "react-native";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { IconDisc } from "@/components/ui/IconDisc";
import { Text } from "@/components/ui/Text";
import { ActionMenuContext, type MenuAction } from "@/context/ActionMenuContext";
import { useBackPress } from "@/hooks/useBackPress";
import { useScreenReaderFocus } from "@/hooks/useScreenReaderFocus";

interface MenuItemProps {
  action: MenuAction;
  isFirst: boolean;
  onClose: () => void;
}

function MenuItem({ action, isFirst, onClose }: MenuItemProps) {
  const focusProps = useScreenReaderFocus(isFirst);

  return (
    <Pressable
      {...focusProps}
      role="menuitem"
      aria-label={action.label}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:bg-inputBackground"
      onPress={() => {
        onClose();
        action.onPress();
      }}
    >
      <IconDisc icon={action.icon} color={action.isDestructive ? "danger" : "textPrimary"} />
      <Text variant="row" className={action.isDestructive ? "flex-1 text-danger" : "flex-1"}>
        {action.label}
      </Text>
    </Pressable>
  );
}

/**
 * Draws the menus of useActionMenu over `children`. Each modal has its own host, because on iOS a
 * root overlay is behind a modal. A native Modal would block the picker that an action presents.
 */
export function ActionMenuHost({ children }: { children: ReactNode }) {
  const [actions, setActions] = useState<MenuAction[]>();
  const isOpen = actions !== undefined;
  const closeMenu = useCallback(() => setActions(undefined), []);
  const showActionMenu = useCallback((menuActions: MenuAction[]) => {
    Keyboard.dismiss();
    setActions(menuActions);
  }, []);
  useBackPress(isOpen, closeMenu);

  return (
    <ActionMenuContext value={showActionMenu}>
      <View className="flex-1" aria-hidden={isOpen} collapsable={false}>
        {children}
      </View>
      {isOpen && (
        <View className="absolute inset-0">
          <BottomSheet onDismiss={closeMenu}>
            <ScrollView role="menu" contentContainerClassName="py-2" alwaysBounceVertical={false}>
              {actions.map((action, index) => (
                <MenuItem
                  key={action.label}
                  action={action}
                  isFirst={index === 0}
                  onClose={closeMenu}
                />
              ))}
            </ScrollView>
          </BottomSheet>
        </View>
      )}
    </ActionMenuContext>
  );
}
