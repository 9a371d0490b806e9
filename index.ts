import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { createDeviceServices } from "@/api/device/deviceServices";

import { App } from "./App";

// App hides the splash screen once the database has loaded.
void preventAutoHideAsync();

const services = createDeviceServices();
registerRootComponent(() => createElement(App, { services }));
