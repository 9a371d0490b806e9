import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { AppearanceScreen } from "@/screens/settings/AppearanceScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import type { SettingsStackParams } from "@/types/routes";

import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<SettingsStackParams>();

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
    </Stack.Navigator>
  );
}
