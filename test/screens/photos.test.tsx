import { act, fireEvent, screen } from "@testing-library/react-native";

import { chooseMenuItem, pressButton, typeText } from "@test/app";
import { buildDataset, buildPerson } from "@test/factories";
import { UNREADABLE_IMAGE_URI } from "@test/inMemoryPhotoStore";
import { launchProfile } from "@test/profile";

const IMAGE_URIS = ["file:///cache/1.jpg", "file:///cache/2.jpg"];
const STORED_PATHS = ["photos/a.jpg", "photos/b.jpg"];

function launchProfileWithPhotos(photoUris, mainPhotoIndex = 0) {
  return launchProfile(
    buildDataset({ people: [buildPerson("Ana", { photoUris, mainPhotoIndex })] }),
  );
}

async function launchEditor(photoUris = []) {
  const services = await launchProfileWithPhotos(photoUris);
  await pressButton("Edit");
  return services;
}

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

async function loadPerson({ repository }) {
  return (await repository.loadDataset()).people[0];
}

describe("the carousel", () => {
  test("starts on the main photo", async () => {
    await launchProfileWithPhotos(STORED_PATHS, 1);

    expect(screen.getByLabelText("Ana, photo 1 of 2")).toHaveProp("source", [
      { uri: "file:///documents/photos/b.jpg" },
    ]);
  });

  test("shows initials for a missing file", async () => {
    await launchProfileWithPhotos(STORED_PATHS);

    await fireEvent(screen.getByLabelText("Ana, photo 1 of 2"), "error", { nativeEvent: {} });

    const page = screen.getByLabelText("Ana, photo 1 of 2, missing");
    expect(page).toHaveTextContent("A");
  });
});

describe("adding photos", () => {
  test("saves several library photos and the chosen main one", async () => {
    const services = await launchEditor();

    await pickImages(services);
    await pressButton("Make main, photo 2");
    await pressButton("Save");

    const photoUris = await services.photoStore.listPhotos();
    expect(await loadPerson(services)).toMatchObject({ photoUris, mainPhotoIndex: 1 });
  });

  test("adds a photo from the camera", async () => {
    const { photoPicker } = await launchEditor();
    photoPicker.takePhoto.mockResolvedValue({ status: "picked", imageUris: [IMAGE_URIS[0]] });

    await chooseMenuItem("Add photo", "Take a photo");

    expect(screen.getByLabelText("Photo 1")).toBeOnTheScreen();
  });

  test("stops at 10 photos", async () => {
    const services = await launchEditor(
      Array.from({ length: 9 }, (_, index) => `photos/${index}.jpg`),
    );

    await pickImages(services);

    expect(screen.getByText("10/10")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull();
  });

  test("reports an unreadable image", async () => {
    const services = await launchEditor();

    await pickImages(services, [UNREADABLE_IMAGE_URI, ...IMAGE_URIS]);

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't add 1 photo/);
  });

  test("reports a camera that fails to open", async () => {
    const { photoPicker } = await launchEditor();
    photoPicker.takePhoto.mockRejectedValue(new Error("The device has no camera"));

    await chooseMenuItem("Add photo", "Take a photo");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't open the camera/);
  });

  test("disables Save during an import", async () => {
    const services = await launchEditor();
    blockImports(services);

    await pickImages(services);

    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  test("counts as an unsaved change", async () => {
    const services = await launchEditor();
    await pickImages(services);

    await pressButton("Cancel");

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });
});

describe("a denied permission", () => {
  async function denyCamera() {
    const services = await launchEditor();
    services.photoPicker.takePhoto.mockResolvedValue({ status: "denied" });
    await chooseMenuItem("Add photo", "Take a photo");
    return services;
  }

  test("offers the system settings", async () => {
    const { links } = await denyCamera();

    await pressButton("Open settings");

    expect(links.openSystemSettings).toHaveBeenCalled();
  });

  test("leaves the form working", async () => {
    const services = await denyCamera();

    await typeText("Name", "Ana Silva");
    await pressButton("Save");

    expect(await loadPerson(services)).toMatchObject({ name: "Ana Silva" });
  });
});

describe("photo files", () => {
  test("removing a photo that was just added deletes its file", async () => {
    const services = await launchEditor();
    await pickImages(services);

    await pressButton("Remove photo 1");

    expect(await services.photoStore.listPhotos()).toHaveLength(1);
  });

  test("Cancel deletes the added files and keeps a removed stored one", async () => {
    const services = await launchEditor(STORED_PATHS);
    await pickImages(services);
    await pressButton("Remove photo 1");

    await pressButton("Cancel");

    expect(await services.photoStore.listPhotos()).toEqual(STORED_PATHS);
  });

  test.each(["Cancel", "Stop adding photos"])(
    "%s during an import leaves no file",
    async (name) => {
      const services = await launchEditor();
      const unblockImports = blockImports(services);
      await pickImages(services);

      await pressButton(name);
      await unblockImports();

      expect(await services.photoStore.listPhotos()).toEqual([]);
    },
  );

  test("Save deletes the file of a removed stored photo", async () => {
    const { photoStore } = await launchEditor(STORED_PATHS);
    await pressButton("Remove photo 1");

    await pressButton("Save");

    expect(await photoStore.listPhotos()).toEqual(["photos/b.jpg"]);
  });
});
