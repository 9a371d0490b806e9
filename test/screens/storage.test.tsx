import { screen } from "@testing-library/react-native";

import { NewerSchemaError } from "@/types/repository";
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

  test("asks for an update when the schemaVersion is newer", async () => {
    await launchWithLoadError(new NewerSchemaError(2, 1));

    expect(screen.getByText(/newer version of Kithmap/)).toBeOnTheScreen();
  });
});

describe("after a failed write", () => {
  async function launchWithFailedWrite() {
    const services = await launchApp();
    services.repository.saveChanges.mockRejectedValueOnce(new Error("database or disk is full"));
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
