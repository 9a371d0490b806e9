import { openSettings, openURL } from "expo-linking";

import type { LinkService } from "@/types/services";

export const linkService: LinkService = {
  // canOpenURL is not consulted: it returns false for every scheme that the app has not declared.
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
