import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { ActionMenuHost } from "@/components/layout/ActionMenuHost";
import { useTheme } from "@/context/ThemeContext";
import { useRecoveredDraftState } from "@/hooks/recovery/useRecoveredDraftState";
import { BackupScreen } from "@/screens/backup/BackupScreen";
import { RestoreScreen } from "@/screens/backup/RestoreScreen";
import { ConnectPairsScreen } from "@/screens/connections/ConnectPairsScreen";
import { ConnectToScreen } from "@/screens/connections/ConnectToScreen";
import { ConnectionEditorScreen } from "@/screens/connections/ConnectionEditorScreen";
import { CopyPeopleScreen } from "@/screens/explore/CopyPeopleScreen";
import { FindPathScreen } from "@/screens/explore/FindPathScreen";
import { ExportScreen } from "@/screens/export/ExportScreen";
import { GroupEditorScreen } from "@/screens/groups/GroupEditorScreen";
import { GroupMembersScreen } from "@/screens/groups/GroupMembersScreen";
import { ContactsImportScreen } from "@/screens/import/ContactsImportScreen";
import { FileImportScreen } from "@/screens/import/FileImportScreen";
import { NetworkEditorScreen } from "@/screens/networks/NetworkEditorScreen";
import { MergeScreen } from "@/screens/person/MergeScreen";
import { PersonEditorScreen } from "@/screens/person/PersonEditorScreen";
import { PhotoViewerScreen } from "@/screens/person/PhotoViewerScreen";
import { PictureScreen } from "@/screens/picture/PictureScreen";
import { TypeEditorScreen } from "@/screens/settings/TypeEditorScreen";
import type { RootStackParams } from "@/types/routes";

import { TabNavigator } from "./TabNavigator";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<RootStackParams>();

function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();
  return {
    dark: colorScheme === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.active,
    },
  };
}

export function RootNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()} initialState={useRecoveredDraftState()}>
      <Stack.Navigator
        screenOptions={useStackOptions("slide_from_bottom")}
        screenLayout={({ children }) => <ActionMenuHost>{children}</ActionMenuHost>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenOptions={{ presentation: "fullScreenModal" }}>
          <Stack.Screen name="NetworkEditor" component={NetworkEditorScreen} />
          <Stack.Screen name="PersonEditor" component={PersonEditorScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: "fade" }}
          />
          <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
          <Stack.Screen name="GroupMembers" component={GroupMembersScreen} />
          <Stack.Screen name="TypeEditor" component={TypeEditorScreen} />
          <Stack.Screen name="ContactsImport" component={ContactsImportScreen} />
          <Stack.Screen name="FileImport" component={FileImportScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Picture" component={PictureScreen} />
          <Stack.Screen name="FindPath" component={FindPathScreen} />
          <Stack.Screen name="ConnectTo" component={ConnectToScreen} />
          <Stack.Screen name="CopyPeople" component={CopyPeopleScreen} />
          <Stack.Screen name="Merge" component={MergeScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
        </Stack.Group>
        {/* Android cannot prevent the dismissal of a formSheet, so these draw their own sheet. */}
        <Stack.Group screenOptions={{ presentation: "transparentModal", animation: "fade" }}>
          <Stack.Screen name="ConnectionEditor" component={ConnectionEditorScreen} />
          <Stack.Screen name="ConnectPairs" component={ConnectPairsScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
