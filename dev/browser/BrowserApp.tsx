import { useEffect, useState } from "react";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { linkService } from "@/api/device/linkService";
import { systemService } from "@/api/device/systemService";
import { ThemeProvider } from "@/context/ThemeContext";
import type { ThemePreference } from "@/types/entities";
import type { AppServices, Confirmation, DialogService, SystemService } from "@/types/services";

import { App } from "../../App";
import { createScenarioServices } from "../scenarioServices";
import { ConfirmationDialog, type ConfirmationDialogProps } from "./ConfirmationDialog";
import { browserCaptureService } from "./browserCaptureService";
import { browserDraftStore } from "./browserDraftStore";
import { browserFileService } from "./browserFileService";
import { browserPhotoPicker } from "./browserPhotoPicker";
import { createBrowserPhotoStore } from "./browserPhotoStore";
import { deleteOtherScenarios } from "./deleteOtherScenarios";
import { preventBrowserGestures } from "./preventBrowserGestures";
import { getScenario } from "../scenarios/getScenario";

function createBrowserServices(
  dialogs: DialogService,
  applyTheme: SystemService["applyTheme"],
): AppServices {
  const scenario = getScenario(new URLSearchParams(location.search).get("scenario") ?? undefined);
  void deleteOtherScenarios(scenario.name);
  return createScenarioServices(scenario, {
    photoStore: createBrowserPhotoStore(scenario.name),
    photoPicker: browserPhotoPicker,
    drafts: browserDraftStore,
    files: browserFileService,
    capture: browserCaptureService,
    links: {
      ...linkService,
      openSystemSettings: async () => alert("On a phone, this opens Kithmap's page in Settings."),
    },
    dialogs,
    // react-native-web always reports a screen reader.
    system: { ...systemService, applyTheme, isScreenReaderEnabled: async () => false },
  });
}

/** Runs App in a browser, on the scenario that `?scenario=` names. */
export function BrowserApp() {
  const [theme, setTheme] = useState<ThemePreference>("system");
  const [dialogProps, setDialogProps] = useState<ConfirmationDialogProps>();

  async function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    const isConfirmed = await new Promise<boolean>((resolve) =>
      setDialogProps({ confirmation, onAnswer: resolve }),
    );
    setDialogProps(undefined);
    return isConfirmed;
  }

  const [services] = useState(() => createBrowserServices({ requestConfirmation }, setTheme));
  useEffect(() => preventBrowserGestures(), []);

  return (
    <SafeAreaProvider>
      <ThemeProvider preference={theme}>
        <View className="flex-1" aria-hidden={dialogProps !== undefined}>
          <App services={services} />
        </View>
        {dialogProps && <ConfirmationDialog {...dialogProps} />}
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
