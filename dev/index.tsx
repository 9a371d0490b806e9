import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Platform } from "react-native";

import { PhoneApp } from "./PhoneApp";
import { BrowserApp } from "./browser/BrowserApp";

void preventAutoHideAsync();

registerRootComponent(Platform.OS === "web" ? BrowserApp : PhoneApp);
