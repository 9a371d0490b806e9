import { Paths } from "expo-file-system";
import { useState } from "react";

import { createDeviceServices } from "@/api/device/deviceServices";
import { createPhotoStore } from "@/api/device/photoStore";
import type { AppServices } from "@/types/services";

import { App } from "../App";
import { createScenarioServices } from "./scenarioServices";
import { getScenario } from "./scenarios/getScenario";

function createPhoneServices(): AppServices {
  const scenario = getScenario(process.env.EXPO_PUBLIC_SCENARIO);
  return createScenarioServices(scenario, {
    ...createDeviceServices(),
    // Start-up deletes unreferenced photos, so two databases must not share a photo directory.
    photoStore: createPhotoStore(Paths.join(Paths.document, "scenarios", scenario.name)),
  });
}

/** Runs App on a phone, on the scenario that EXPO_PUBLIC_SCENARIO names. */
export function PhoneApp() {
  const [services] = useState(createPhoneServices);
  return <App services={services} />;
}
