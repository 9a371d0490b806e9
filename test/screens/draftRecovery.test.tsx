import { screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import {
  chooseMenuItem,
  getNetworkRow,
  launchApp,
  openNetwork,
  pressButton,
  renderApp,
  restartApp,
  typeText,
} from "@test/app";
import { buildDataset, buildPerson } from "@test/factories";
import { launchProfile } from "@test/profile";

const CAMERA_IMAGE_URI = "file:///cache/camera.jpg";
const LIBRARY_IMAGE_URI = "file:///cache/library.jpg";

async function launchNewPersonEditor() {
  const services = await launchApp(buildDataset({ people: [buildPerson("Ana")] }));
  await openNetwork();
  await chooseMenuItem("Add person", "New person");
  await typeText("Name", "Zoe");
  return services;
}

async function pickLibraryImage({ photoPicker }) {
  photoPicker.pickFromLibrary.mockResolvedValue({
    status: "picked",
    imageUris: [LIBRARY_IMAGE_URI],
  });
  await chooseMenuItem("Add photo", "Choose from library");
}

async function openCamera({ photoPicker }) {
  photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
  await chooseMenuItem("Add photo", "Take a photo");
}

/** Android unmounts the app behind the camera, and starts it again with `pendingImageUris`. */
async function endAppBehindCamera(services, pendingImageUris = []) {
  await openCamera(services);
  AppState.currentState = "background";
  await screen.unmount();
  AppState.currentState = "active";
  services.photoPicker.getPendingImageUris.mockResolvedValueOnce(pendingImageUris);
  await renderApp(services);
}

async function loadPeople({ repository }) {
  return (await repository.loadDataset()).people;
}

test("the editor reopens with the typed text", async () => {
  await endAppBehindCamera(await launchNewPersonEditor());

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Zoe");
});

test("Save stores the draft's earlier photo and the delivered one", async () => {
  const services = await launchNewPersonEditor();
  await pickLibraryImage(services);
  await endAppBehindCamera(services, [CAMERA_IMAGE_URI]);

  await pressButton("Save");

  const [, { photoUris }] = await loadPeople(services);
  const photos = await Promise.all(photoUris.map(services.photoStore.readPhoto));
  expect(photos.map((bytes) => Buffer.from(bytes).toString())).toEqual([
    LIBRARY_IMAGE_URI,
    CAMERA_IMAGE_URI,
  ]);
});

test("Save of a recovered edit updates the same person", async () => {
  const services = await launchProfile(buildDataset({ people: [buildPerson("Ana")] }));
  await pressButton("Edit");
  await typeText("Name", "Anna");
  await endAppBehindCamera(services);

  await pressButton("Save");

  expect(await loadPeople(services)).toMatchObject([{ id: "ana", name: "Anna" }]);
});

test("Cancel asks before it discards a recovered draft", async () => {
  const services = await launchNewPersonEditor();
  await endAppBehindCamera(services);

  await pressButton("Cancel");

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
});

test("discarding a recovered draft deletes its new photos", async () => {
  const services = await launchNewPersonEditor();
  await pickLibraryImage(services);
  await endAppBehindCamera(services, [CAMERA_IMAGE_URI]);

  await pressButton("Cancel");

  expect(await services.photoStore.listPhotos()).toEqual([]);
});

test("the camera opens when the draft cannot be stored", async () => {
  const services = await launchNewPersonEditor();
  services.drafts.saveDraft.mockRejectedValue(new Error("No space left on device"));

  await openCamera(services);

  expect(services.photoPicker.takePhoto).toHaveBeenCalledTimes(1);
});

describe("the stored draft is deleted", () => {
  test("when the picker returns", async () => {
    const services = await launchNewPersonEditor();

    await pickLibraryImage(services);

    expect(await services.drafts.readDraft()).toBeUndefined();
  });

  test("when the editor closes before the picker returns", async () => {
    const services = await launchNewPersonEditor();
    await openCamera(services);

    await pressButton("Cancel");

    expect(await services.drafts.readDraft()).toBeUndefined();
  });

  test("when it has been recovered", async () => {
    const services = await launchNewPersonEditor();

    await endAppBehindCamera(services);

    expect(await services.drafts.readDraft()).toBeUndefined();
  });
});

test.each([
  ["is unreadable", () => Promise.reject(new SyntaxError("Unexpected end of input"))],
  ["has no stored network", async () => ({ networkId: "gone", values: buildPerson("Zoe") })],
  [
    "has no stored person",
    async () => ({ networkId: "work", personId: "gone", values: buildPerson("Zoe") }),
  ],
])("the app opens on the networks when the draft %s", async (_description, readDraft) => {
  const services = await launchApp(buildDataset());
  services.drafts.readDraft.mockImplementation(readDraft);

  await restartApp(services);

  expect(getNetworkRow("Work")).toBeOnTheScreen();
});

test("a recovered draft omits a group that was never stored", async () => {
  const services = await launchApp(buildDataset({ people: [buildPerson("Ana")] }));
  await screen.unmount();
  const values = { name: "Zoe", photoUris: [], mainPhotoIndex: 0, groupIds: ["band"] };
  await services.drafts.saveDraft({ networkId: "work", values });
  await renderApp(services);

  await pressButton("Save");

  expect((await loadPeople(services))[1]).toMatchObject({ name: "Zoe", groupIds: [] });
});
