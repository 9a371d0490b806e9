import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/Icon";
import { useTheme } from "@/context/ThemeContext";
import type { IconName } from "@/types/icons";
import type { TabParams } from "@/types/routes";

import { NetworksStack } from "./NetworksStack";
import { SettingsStack } from "./SettingsStack";

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? "active" : "textSecondary"} />,
  };
}

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.active,
        tabBarInactiveTintColor: colors.textSecondary,
        // The bar has a fixed height, which would clip an enlarged label.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="NetworksTab"
        component={NetworksStack}
        options={createTabOptions("Networks", "hub")}
      />
      <Tab.Screen
        name="SettingsTab"
        component={SettingsStack}
        options={createTabOptions("Settings", "settings")}
      />
    </Tab.Navigator>
  );
}
