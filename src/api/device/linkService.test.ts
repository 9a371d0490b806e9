import { openURL } from "expo-linking";

import { linkService } from "./linkService";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

test("openUrl rejects when no app handles the URL", async () => {
  openURL.mockRejectedValue(new Error("No Activity found to handle Intent"));

  await expect(linkService.openUrl("tel:5550142")).rejects.toThrow("No Activity found");
});
