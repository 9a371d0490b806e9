import { act, screen } from "@testing-library/react-native";

import { chooseMenuItem, pressButton, typeText } from "@test/app";
import { UNREADABLE_IMAGE_URI } from "@test/inMemoryPhotoStore";
import { launchProfileEditor, loadFirstPerson } from "@test/profile";

const IMAGE_URIS = ["file:///cache/1.jpg", "file:///cache/2.jpg"];
const STORED_PATHS = ["photos/a.jpg", "photos/b.jpg"];

async function pickImages({ photoPicker }, imageUris = IMAGE_URIS) {
  photoPicker.pickFromLibrary.mockResolvedValue({ status: "picked", imageUris });
  await chooseMenuItem("Add photo", "Choose from library");
}

/** Blocks each image import until the returned function is called. */
function blockImports({ photoStore }) {
  const { importImage } = photoStore;
  const { promise, resolve } = Promise.withResolvers();
  photoStore.importImage = (imageUri) => promise.then(() => importImage(imageUri));
  return () => act(async () => resolve());
}

describe("adding photos", () => {
  test("saves several library photos and the chosen main one", async () => {
    const services = await launchProfileEditor();

    await pickImages(services);
    await pressButton("Make main, photo 2");
    await pressButton("Save");

    const photoUris = await services.photoStore.listPhotos();
    expect(await loadFirstPerson(services)).toMatchObject({ photoUris, mainPhotoIndex: 1 });
  });

  test("adds a photo from the camera", async () => {
    const { photoPicker } = await launchProfileEditor();
    photoPicker.takePhoto.mockResolvedValue({ status: "picked", imageUris: [IMAGE_URIS[0]] });

    await chooseMenuItem("Add photo", "Take a photo");

    expect(screen.getByLabelText("Photo 1")).toBeOnTheScreen();
  });

  test("stops at 10 photos", async () => {
    const photoUris = Array.from({ length: 9 }, (_, index) => `photos/${index}.jpg`);
    const services = await launchProfileEditor({ photoUris });

    await pickImages(services);

    expect(screen.getByText("10/10")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull();
  });

  test("reports an unreadable image", async () => {
    const services = await launchProfileEditor();

    await pickImages(services, [UNREADABLE_IMAGE_URI, ...IMAGE_URIS]);

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't add 1 photo/);
  });

  test("reports a camera that fails to open", async () => {
    const { photoPicker } = await launchProfileEditor();
    photoPicker.takePhoto.mockRejectedValue(new Error("The device has no camera"));

    await chooseMenuItem("Add photo", "Take a photo");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't open the camera/);
  });

  test("disables Save during an import", async () => {
    const services = await launchProfileEditor();
    blockImports(services);

    await pickImages(services);

    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  test("starts a new import while a stopped one is still running", async () => {
    const services = await launchProfileEditor();
    const unblockImports = blockImports(services);
    await pickImages(services);
    await pressButton("Stop adding photos");

    await pickImages(services, ["file:///cache/3.jpg"]);
    await unblockImports();

    expect(screen.getByText("1/10")).toBeOnTheScreen();
  });

  test("counts as an unsaved change", async () => {
    const services = await launchProfileEditor();
    await pickImages(services);

    await pressButton("Cancel");

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });
});

describe("a denied permission", () => {
  async function denyCamera() {
    const services = await launchProfileEditor();
    services.photoPicker.takePhoto.mockResolvedValue({ status: "denied" });
    await chooseMenuItem("Add photo", "Take a photo");
    return services;
  }

  test("offers the system settings", async () => {
    const { links } = await denyCamera();

    await pressButton("Open settings");

    expect(links.openSystemSettings).toHaveBeenCalled();
  });

  test("does not prevent saving", async () => {
    const services = await denyCamera();

    await typeText("Name", "Ana Silva");
    await pressButton("Save");

    expect(await loadFirstPerson(services)).toMatchObject({ name: "Ana Silva" });
  });
});

describe("photo files", () => {
  test("removing a photo that was just added deletes its file", async () => {
    const services = await launchProfileEditor();
    await pickImages(services);

    await pressButton("Remove photo 1");

    expect(await services.photoStore.listPhotos()).toHaveLength(1);
  });

  test("a double tap removes one photo", async () => {
    await launchProfileEditor({ photoUris: STORED_PATHS });

    await pressButton("Remove photo 1");
    await pressButton("Remove photo 1");

    expect(screen.getByText("1/10")).toBeOnTheScreen();
  });

  test("Cancel deletes the added files and keeps a removed stored one", async () => {
    const services = await launchProfileEditor({ photoUris: STORED_PATHS });
    await pickImages(services);
    await pressButton("Remove photo 1");

    await pressButton("Cancel");

    expect(await services.photoStore.listPhotos()).toEqual(STORED_PATHS);
  });

  test.each(["Cancel", "Stop adding photos"])(
    "%s during an import leaves no file",
    async (label) => {
      const services = await launchProfileEditor();
      const unblockImports = blockImports(services);
      await pickImages(services);

      await pressButton(label);
      await unblockImports();

      expect(await services.photoStore.listPhotos()).toEqual([]);
    },
  );

  test("Save keeps the file of a removed stored photo for Undo", async () => {
    const { photoStore } = await launchProfileEditor({ photoUris: STORED_PATHS });
    await pressButton("Remove photo 1");

    await pressButton("Save");

    expect(await photoStore.listPhotos()).toEqual(STORED_PATHS);
  });
});
