import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { AppearanceScreen } from "@/screens/settings/AppearanceScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import type { SettingsStackParams } from "@/types/routes";

const Stack = createNativeStackNavigator<SettingsStackParams>();

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
    </Stack.Navigator>
  );
}
