import { screen } from "@testing-library/react-native";

import { DamagedDatabaseError } from "@/types/repository";
import { CancellationError } from "@/utils/cancellation";
import {
  advanceTime,
  getNetworkRow,
  launchApp,
  openTab,
  pressButton,
  pressByRole,
  pressTwiceInOneFrame,
} from "@test/app";
import { buildDataset, buildNetwork, buildPerson } from "@test/factories";
import { createBackupBytes, mockPickedBackup } from "@test/testBackups";
import { recordSharedFiles } from "@test/testFiles";

const DATASET = buildDataset({
  networks: [buildNetwork("Work"), buildNetwork("Home", { order: 1 })],
  people: [buildPerson("Ana", { photoUris: ["photos/ana.jpg"] }), buildPerson("Ben")],
});

async function launchSettingsRow(dataset, rowName) {
  const services = await launchApp(dataset);
  await openTab("Settings");
  await pressButton(rowName);
  return services;
}

describe("Back up", () => {
  async function launchBackupScreen() {
    const services = await launchSettingsRow(DATASET, /^Back up/);
    return { ...services, sharedFiles: recordSharedFiles(services) };
  }

  test("says what the file holds and that it is not encrypted", async () => {
    await launchBackupScreen();

    expect(screen.getByLabelText("2 people")).toBeOnTheScreen();
    expect(screen.getByText("The file is not encrypted")).toBeOnTheScreen();
  });

  test("puts the date of a saved file in Settings", async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 12));
    await launchBackupScreen();

    await pressButton("Save to a folder");
    await pressButton("Done");

    expect(screen.getByText("Last backup 9 January 2027")).toBeOnTheScreen();
  });

  test("records a shared file when the user says that it was saved", async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 12));
    await launchBackupScreen();
    await pressButton("Share the file");

    await pressButton("Yes, it's saved");

    expect(screen.getByText("Last backup 9 January 2027")).toBeOnTheScreen();
  });

  test.each(["No, not yet", "Close"])("records no shared file after %s", async (buttonName) => {
    await launchBackupScreen();
    await pressButton("Share the file");

    await pressButton(buttonName);

    expect(screen.getByText("No backup made yet")).toBeOnTheScreen();
  });

  test("offers both destinations again when no folder is chosen", async () => {
    const { files } = await launchBackupScreen();
    files.saveFile.mockRejectedValueOnce(new CancellationError());

    await pressButton("Save to a folder");

    expect(screen.getByRole("button", { name: "Share the file" })).toBeOnTheScreen();
  });

  test.each([
    ["No space left on device", /storage may be full/],
    ["The digest differs", /Choose another folder/],
  ])("names the cause of the error %s", async (errorMessage, expectedText) => {
    const { files } = await launchBackupScreen();
    files.saveFile.mockRejectedValueOnce(new Error(errorMessage));

    await pressButton("Save to a folder");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("mentions a missing photo", async () => {
    const { photoStore } = await launchBackupScreen();
    await photoStore.deletePhotos(["photos/ana.jpg"]);

    await pressButton("Share the file");

    expect(screen.getByText("1 photo left out")).toBeOnTheScreen();
  });

  test("shares nothing after Cancel", async () => {
    const { photoStore, sharedFiles } = await launchBackupScreen();
    photoStore.readPhoto = () => new Promise((resolve) => setTimeout(resolve, 1000));
    await pressButton("Share the file");

    await pressButton("Cancel");
    await advanceTime(1000);

    expect(screen.getByRole("button", { name: "Share the file" })).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });

  test("can be tried again after a full disk", async () => {
    const { files } = await launchBackupScreen();
    files.shareFile.mockRejectedValueOnce(new Error("No space left on device"));
    await pressButton("Share the file");

    await pressButton("Try again");

    expect(screen.getByText("Was the file saved?")).toBeOnTheScreen();
  });
});

describe("Restore", () => {
  async function launchWithChosenFile(existingDataset, content) {
    const services = await launchSettingsRow(existingDataset, /^Restore, /);
    const file = mockPickedBackup(services, content ?? (await createBackupBytes(DATASET)));
    await pressButton("Choose backup file");
    return { ...services, file };
  }

  test("opens from the empty Networks screen", async () => {
    await launchApp();

    await pressButton("Restore a backup");

    expect(screen.getByRole("button", { name: "Choose backup file" })).toBeOnTheScreen();
  });

  test("leaves a network that is already here unselected", async () => {
    await launchWithChosenFile(buildDataset());

    expect(screen.getByRole("checkbox", { name: /^Work, 2 people.*already/ })).not.toBeChecked();
    expect(screen.getByRole("checkbox", { name: /^Home/ })).toBeChecked();
  });

  test("adds only the selected networks to the Networks list", async () => {
    await launchWithChosenFile();

    await pressByRole("checkbox", /^Home/);
    await pressButton("Restore 1 network");
    await pressButton("Show my networks");

    expect(getNetworkRow("Work")).toBeOnTheScreen();
    expect(screen.queryByText("Home")).toBeNull();
  });

  test("adds each network once after two fast taps", async () => {
    const { repository } = await launchWithChosenFile();

    await pressTwiceInOneFrame(screen.getByRole("button", { name: "Restore 2 networks" }));

    expect((await repository.loadDataset()).networks).toHaveLength(2);
  });

  test.each(["Close", "Change file", "Restore 2 networks"])(
    "releases the file after %s",
    async (buttonName) => {
      const { file } = await launchWithChosenFile();

      await pressButton(buttonName);

      expect(file.releaseFile).toHaveBeenCalledTimes(1);
    },
  );

  test("names the cause when the file is not a backup", async () => {
    await launchWithChosenFile(buildDataset(), "Name,Phone");

    expect(screen.getByText("This isn't a Kithmap backup")).toBeOnTheScreen();
  });

  test("tells a damaged database from a full disk", async () => {
    const { repository } = await launchWithChosenFile();
    repository.saveChanges.mockRejectedValueOnce(new DamagedDatabaseError("malformed"));

    await pressButton("Restore 2 networks");

    expect(screen.getByText(/nothing can be added to it/)).toBeOnTheScreen();
  });

  test("can be tried again with the same file after a full disk", async () => {
    const { repository } = await launchWithChosenFile();
    repository.saveChanges.mockRejectedValueOnce(new Error("database or disk is full"));
    await pressButton("Restore 2 networks");

    await pressButton("Try again");

    expect(screen.getByText("Backup restored")).toBeOnTheScreen();
  });
});

describe("the reminder", () => {
  const people = Array.from({ length: 20 }, (_, index) => buildPerson(`Person ${index}`));

  test("opens Back up", async () => {
    await launchApp(buildDataset({ people }));

    await pressButton("Back up now");

    expect(screen.getByRole("button", { name: "Share the file" })).toBeOnTheScreen();
  });

  test("names the date of a backup that is out of date", async () => {
    jest.setSystemTime(new Date(2027, 2, 1));
    const settings = { lastBackupAt: new Date(2027, 0, 9, 12).toISOString() };

    await launchApp(buildDataset({ people, settings }));

    expect(screen.getByText(/changes since 9 January 2027/)).toBeOnTheScreen();
  });

  test("can be dismissed", async () => {
    await launchApp(buildDataset({ people }));

    await pressButton("Dismiss backup reminder");

    expect(screen.queryByText("There is no cloud copy")).toBeNull();
  });
});
