import { registerRootComponent } from "expo";

import { BrowserApp } from "./browser/BrowserApp";

registerRootComponent(BrowserApp);
