import { screen } from "@testing-library/react-native";

import { BUILT_IN_TYPES, FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import { DamagedDatabaseError } from "@/types/repository";
import {
  advanceTime,
  getNetworkRow,
  launchApp,
  pressButton,
  renderApp,
  sendAppToBackground,
  typeText,
} from "@test/app";
import { buildDataset, buildNetwork, buildPerson } from "@test/factories";
import { createBackupBytes, mockPickedBackup } from "@test/testBackups";
import { createTestServices } from "@test/testServices";

const STORED_DATASET = buildDataset({
  people: [buildPerson("Ana", { photoUris: ["photos/ana.jpg"] })],
});
const BACKUP_DATASET = buildDataset({
  networks: [buildNetwork("Home")],
  people: [buildPerson("Mum", { networkId: "home", photoUris: ["photos/mum.jpg"] })],
});
const PHOTO_CONTENT = "the pixels of Mum";

async function launchWithDamage(readableDataset) {
  const services = createTestServices(STORED_DATASET);
  const error = new DamagedDatabaseError("malformed", readableDataset);
  services.repository.loadDataset.mockRejectedValueOnce(error);
  await renderApp(services);
  return services;
}

async function restoreBackup(services, editBytes = () => {}) {
  const pendingBytes = createBackupBytes(BACKUP_DATASET, async () => Buffer.from(PHOTO_CONTENT));
  await advanceTime(100);
  const bytes = await pendingBytes;
  editBytes(bytes);
  const file = mockPickedBackup(services, bytes);
  await pressButton("Restore a backup");
  await advanceTime(100);
  return file;
}

function corruptPhoto(bytes) {
  bytes[Buffer.from(bytes).indexOf(PHOTO_CONTENT)] ^= 1;
}

async function readStorage({ repository, photoStore }) {
  return { dataset: await repository.loadDataset(), photoPaths: await photoStore.listPhotos() };
}

const UNCHANGED_STORAGE = { dataset: STORED_DATASET, photoPaths: ["photos/ana.jpg"] };

describe("damage at start-up", () => {
  test("says that the data could not be read", async () => {
    await launchWithDamage();

    expect(screen.getByRole("heading", { name: "Couldn't read your data" })).toBeOnTheScreen();
  });

  test("offers no Repair when nothing can be read", async () => {
    await launchWithDamage();

    expect(screen.queryByText("Repair")).toBeNull();
  });

  test("Repair opens the readable networks", async () => {
    await launchWithDamage(BACKUP_DATASET);

    await pressButton("Repair");

    expect(getNetworkRow("Home")).toBeOnTheScreen();
  });

  test("Start again deletes every record and photo", async () => {
    const services = await launchWithDamage();

    await pressButton("Start again");

    expect(await readStorage(services)).toEqual({ dataset: FIRST_LAUNCH_DATASET, photoPaths: [] });
  });

  test.each([
    ["Repair", () => pressButton("Repair")],
    ["Start again", () => pressButton("Start again")],
    ["Restore a backup", restoreBackup],
  ])("%s changes nothing without a confirmation", async (_label, chooseOption) => {
    const services = await launchWithDamage(BACKUP_DATASET);
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await chooseOption(services);

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
    expect(await readStorage(services)).toEqual(UNCHANGED_STORAGE);
  });

  test("Restore leaves only the people and photos of the backup", async () => {
    const services = await launchWithDamage();

    await restoreBackup(services);

    const { dataset, photoPaths } = await readStorage(services);
    expect(dataset.people).toMatchObject([{ name: "Mum", photoUris: photoPaths }]);
  });

  test("Restore keeps the ids of the built-in types", async () => {
    const services = await launchWithDamage();

    await restoreBackup(services);

    expect((await services.repository.loadDataset()).relationshipTypes).toEqual(BUILT_IN_TYPES);
  });

  test("Restore releases the picked file", async () => {
    const file = await restoreBackup(await launchWithDamage());

    expect(file.releaseFile).toHaveBeenCalledTimes(1);
  });

  test("a backup with a corrupt photo is reported", async () => {
    await restoreBackup(await launchWithDamage(), corruptPhoto);

    expect(screen.getByText("This backup is damaged")).toBeOnTheScreen();
  });

  test("a backup with a corrupt photo changes nothing", async () => {
    const services = await launchWithDamage();

    await restoreBackup(services, corruptPhoto);

    expect(await readStorage(services)).toEqual(UNCHANGED_STORAGE);
  });

  test("a Restore on a full disk changes nothing", async () => {
    const services = await launchWithDamage();
    services.repository.replaceDataset.mockRejectedValue(new Error("database or disk is full"));

    await restoreBackup(services);

    expect(screen.getByText("Couldn't restore")).toBeOnTheScreen();
    expect(await readStorage(services)).toEqual(UNCHANGED_STORAGE);
  });
});

describe("damage while running", () => {
  async function launchWithFailedWrite() {
    const services = await launchApp(STORED_DATASET);
    services.repository.saveChanges.mockRejectedValueOnce(new DamagedDatabaseError("malformed"));
    await pressButton("New network");
    await typeText("Name", "Club");
    await pressButton("Save");
    return services;
  }

  test("Repair stores the edit that failed", async () => {
    const { repository } = await launchWithFailedWrite();

    await pressButton("Fix");
    await pressButton("Repair");

    expect((await repository.loadDataset()).networks).toMatchObject([
      { name: "Work" },
      { name: "Club" },
    ]);
  });

  test("Repair removes the banner", async () => {
    await launchWithFailedWrite();

    await pressButton("Fix");
    await pressButton("Repair");

    expect(getNetworkRow("Club")).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't save")).toBeNull();
  });

  test("Not now returns to the unsaved edit", async () => {
    await launchWithFailedWrite();

    await pressButton("Fix");
    await pressButton("Not now");

    expect(getNetworkRow("Club")).toBeOnTheScreen();
  });

  test("an editor offers no Fix, which would discard its input", async () => {
    await launchWithFailedWrite();

    await pressButton("New network");

    expect(screen.queryByRole("button", { name: "Fix" })).toBeNull();
  });

  test("nothing more is written to the damaged database", async () => {
    const { repository } = await launchWithFailedWrite();

    await sendAppToBackground();

    expect(repository.saveChanges).toHaveBeenCalledTimes(1);
    expect(repository.eraseRemovedText).not.toHaveBeenCalled();
  });
});
