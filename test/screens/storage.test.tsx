import { screen } from "@testing-library/react-native";

import { DamagedDatabaseError, NewerSchemaError } from "@/types/repository";
import {
  advanceTime,
  getLastAnnouncement,
  getNetworkRow,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  sendAppToBackground,
  typeText,
} from "@test/app";
import { buildDataset } from "@test/factories";
import { createTestServices } from "@test/testServices";

describe("start-up", () => {
  async function launchWithLoadError(error) {
    const services = createTestServices(buildDataset());
    services.repository.loadDataset.mockRejectedValueOnce(error);
    await renderApp(services);
  }

  test("keeps the splash screen until the data has loaded", async () => {
    const services = createTestServices();
    services.repository.loadDataset.mockReturnValue(new Promise(() => {}));

    await renderApp(services);

    expect(services.system.hideSplashScreen).not.toHaveBeenCalled();
  });

  test("opens the data on Retry after a failure", async () => {
    await launchWithLoadError(new Error("database is locked"));

    await pressButton("Retry");

    expect(getNetworkRow("Work")).toBeOnTheScreen();
  });

  test("names a full disk as the cause", async () => {
    await launchWithLoadError(new Error("database or disk is full"));

    expect(screen.getByText(/^Your phone is full/)).toBeOnTheScreen();
  });

  test("does not offer to delete the data on a full disk", async () => {
    await launchWithLoadError(new Error("database or disk is full"));

    expect(screen.queryByText("Start again")).toBeNull();
  });

  test("asks for an update when the schemaVersion is newer", async () => {
    await launchWithLoadError(new NewerSchemaError(2, 1));

    expect(screen.getByText(/newer version of Kithmap/)).toBeOnTheScreen();
  });
});

describe("after a failed write", () => {
  async function launchWithFailedWrite(error = new Error("database or disk is full")) {
    const services = await launchApp();
    services.repository.saveChanges.mockRejectedValueOnce(error);
    await pressButton("Create");
    await typeText("Name", "Club");
    await pressButton("Save");
    return services;
  }

  test("the edit stays on screen", async () => {
    await launchWithFailedWrite();

    expect(getNetworkRow("Club")).toBeOnTheScreen();
  });

  test("the failure is announced", async () => {
    await launchWithFailedWrite();

    expect(getLastAnnouncement()).toContain("Couldn't save");
  });

  test.each([
    [new Error("database or disk is full"), /aren't stored yet: your phone is full/],
    [new DamagedDatabaseError("malformed"), /aren't stored yet: the data on this phone is damaged/],
    [new Error("disk I/O error"), /aren't stored yet: your phone's storage gave an error/],
  ])("the message names the cause of %p", async (error, expectedText) => {
    await launchWithFailedWrite(error);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("each failed Retry changes the message", async () => {
    const { repository } = await launchWithFailedWrite();
    repository.saveChanges.mockRejectedValue(new Error("database or disk is full"));

    await pressButton("Retry");
    await pressButton("Retry");

    expect(screen.getByText("Retry failed 2 times.")).toBeOnTheScreen();
  });

  test("the message does not time out", async () => {
    await launchWithFailedWrite();

    await advanceTime(60_000);

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  test("the message is shown inside a modal", async () => {
    await launchWithFailedWrite();

    await pressButton("New network");

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  test("a successful Retry removes the message", async () => {
    await launchWithFailedWrite();

    await pressButton("Retry");

    expect(screen.queryByText("Couldn't save")).toBeNull();
  });

  test("going to the background writes the edit", async () => {
    const { repository } = await launchWithFailedWrite();

    await sendAppToBackground();

    expect((await repository.loadDataset()).networks).toMatchObject([{ name: "Club" }]);
  });
});

test("going to the background erases the text that edits replaced", async () => {
  const { repository } = await launchApp(buildDataset());

  await sendAppToBackground();

  expect(repository.eraseRemovedText).toHaveBeenCalledTimes(1);
});

test("Retry after a render error returns to the networks", async () => {
  const { system } = await launchApp(buildDataset());
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  // React throws when Settings renders an object as text.
  system.appVersion = { isRenderable: false };
  await openTab("Settings");
  consoleError.mockRestore();

  await pressButton("Retry");

  expect(getNetworkRow("Work")).toBeOnTheScreen();
});
