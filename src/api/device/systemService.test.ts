import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Appearance } from "react-native";

import { systemService } from "./systemService";

jest.mock("expo-crypto", () => ({
  randomUUID: () => jest.requireActual("node:crypto").randomUUID(),
}));
jest.mock("expo-keep-awake");

test.each([
  ["system", "auto"],
  ["dark", "dark"],
])("the theme %s sets the native colour scheme %s", (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

  systemService.applyTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

describe("keepScreenAwake", () => {
  // Both native modules keep the screen on while their set of tags is not empty.
  const activeTags = new Set();
  const flushPromises = () => new Promise(setImmediate);

  beforeEach(() => {
    activeTags.clear();
    activateKeepAwakeAsync.mockImplementation(async (tag) => {
      await Promise.resolve();
      activeTags.add(tag);
    });
    deactivateKeepAwake.mockReset().mockImplementation(async (tag) => activeTags.delete(tag));
  });

  test("keeps the screen on until the last of two tasks ends", async () => {
    const releaseFirstTask = systemService.keepScreenAwake();
    systemService.keepScreenAwake();

    releaseFirstTask();
    await flushPromises();

    expect(activeTags.size).toBe(1);
  });

  test("lets the screen sleep after a task that ended before the activation did", async () => {
    systemService.keepScreenAwake()();
    await flushPromises();

    expect(activeTags.size).toBe(0);
  });

  test("does not deactivate after a failed activation", async () => {
    activateKeepAwakeAsync.mockRejectedValue(new Error("The current activity is not available"));

    systemService.keepScreenAwake()();
    await flushPromises();

    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });
});
