import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { HighlightedPeopleScreen } from "@/screens/explore/HighlightedPeopleScreen";
import { InsightsScreen } from "@/screens/explore/InsightsScreen";
import { PeopleScreen } from "@/screens/explore/PeopleScreen";
import { GraphScreen } from "@/screens/graph/GraphScreen";
import { GroupsScreen } from "@/screens/groups/GroupsScreen";
import { NetworkListScreen } from "@/screens/networks/NetworkListScreen";
import { SearchScreen } from "@/screens/networks/SearchScreen";
import { ProfileScreen } from "@/screens/person/ProfileScreen";
import { TreeScreen } from "@/screens/tree/TreeScreen";
import type { NetworksStackParams } from "@/types/routes";

import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<NetworksStackParams>();

export function NetworksStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="NetworkList" component={NetworkListScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      {/* The iOS back swipe starts anywhere on the screen, and would capture the canvas's pan. */}
      <Stack.Screen name="Graph" component={GraphScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Tree" component={TreeScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="People" component={PeopleScreen} />
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="HighlightedPeople" component={HighlightedPeopleScreen} />
      <Stack.Screen name="Insights" component={InsightsScreen} />
    </Stack.Navigator>
  );
}
