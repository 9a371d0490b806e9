import { act, screen } from "@testing-library/react-native";

import {
  chooseMenuItem,
  launchApp,
  openNetwork,
  pressButton,
  pressTwiceInOneFrame,
  typeText,
} from "@test/app";
import { buildDataset, buildGroup, buildPerson } from "@test/factories";
import { UNREADABLE_IMAGE_URI } from "@test/inMemoryPhotoStore";
import { launchProfile } from "@test/profile";

const DETAILS = {
  jobTitle: "Designer",
  workplace: "Acme",
  phone: "555 0142",
  email: "ana@example.com",
  address: "12 Elm Row",
  notes: "Climbs",
};
const IMAGE_URIS = ["file:///cache/1.jpg", "file:///cache/2.jpg"];
const STORED_PATHS = ["photos/a.jpg", "photos/b.jpg"];

async function launchEditor(personFields = {}) {
  const services = await launchProfile(
    buildDataset({ people: [buildPerson("Ana", personFields)] }),
  );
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

describe("the Person editor", () => {
  async function openEditorWithName(name) {
    const services = await launchApp(buildDataset());
    await openNetwork();
    await chooseMenuItem("Add person", "New person");
    await typeText("Name", name);
    return services;
  }

  test("saves every field of a new person", async () => {
    const services = await openEditorWithName("Ana");

    await typeText("Job title", DETAILS.jobTitle);
    await typeText("Workplace", DETAILS.workplace);
    await typeText("Email", DETAILS.email);
    await typeText("Phone", DETAILS.phone);
    await typeText("Address", DETAILS.address);
    await typeText("Notes", DETAILS.notes);
    await pressButton("Save");

    expect(await loadPerson(services)).toMatchObject({ name: "Ana", ...DETAILS });
  });

  test("creates one person for two fast taps on Save", async () => {
    const services = await openEditorWithName("Ana");

    await pressTwiceInOneFrame(screen.getByRole("button", { name: "Save" }));

    expect((await services.repository.loadDataset()).people).toHaveLength(1);
  });

  test("explains a rejected field and keeps its text", async () => {
    await openEditorWithName("Ana");
    await typeText("Phone", "5".repeat(31));

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Use 30 characters or fewer.");
    expect(screen.getByLabelText("Phone")).toHaveDisplayValue("5".repeat(31));
  });

  test("stays open when the user declines to discard changes", async () => {
    const { dialogs } = await openEditorWithName("Ana");
    dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton("Cancel");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ana");
  });

  test("saves a chosen group", async () => {
    const dataset = buildDataset({ people: [buildPerson("Ana")], groups: [buildGroup("Choir")] });
    const services = await launchProfile(dataset);
    await pressButton("Edit");

    await chooseMenuItem("Add to a group", "Choir");
    await pressButton("Save");

    expect(await loadPerson(services)).toMatchObject({ groupIds: ["choir"] });
  });

  test("clears an optional field and changes nothing else", async () => {
    const services = await launchEditor({ ...DETAILS, sourceContactId: "C1" });
    const originalPerson = await loadPerson(services);

    await typeText("Workplace", "");
    await pressButton("Save");

    const person = await loadPerson(services);
    expect(person).toEqual({
      ...originalPerson,
      workplace: undefined,
      updatedAt: person.updatedAt,
    });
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
    const photoUris = Array.from({ length: 9 }, (_, index) => `photos/${index}.jpg`);
    const services = await launchEditor({ photoUris });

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

  test("starts a new import while a stopped one is still running", async () => {
    const services = await launchEditor();
    const unblockImports = blockImports(services);
    await pickImages(services);
    await pressButton("Stop adding photos");

    await pickImages(services, ["file:///cache/3.jpg"]);
    await unblockImports();

    expect(screen.getByText("1/10")).toBeOnTheScreen();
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

  test("does not prevent saving", async () => {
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

  test("a double tap removes one photo", async () => {
    await launchEditor({ photoUris: STORED_PATHS });

    await pressButton("Remove photo 1");
    await pressButton("Remove photo 1");

    expect(screen.getByText("1/10")).toBeOnTheScreen();
  });

  test("Cancel deletes the added files and keeps a removed stored one", async () => {
    const services = await launchEditor({ photoUris: STORED_PATHS });
    await pickImages(services);
    await pressButton("Remove photo 1");

    await pressButton("Cancel");

    expect(await services.photoStore.listPhotos()).toEqual(STORED_PATHS);
  });

  test.each(["Cancel", "Stop adding photos"])(
    "%s during an import leaves no file",
    async (label) => {
      const services = await launchEditor();
      const unblockImports = blockImports(services);
      await pickImages(services);

      await pressButton(label);
      await unblockImports();

      expect(await services.photoStore.listPhotos()).toEqual([]);
    },
  );

  test("Save keeps the file of a removed stored photo for Undo", async () => {
    const { photoStore } = await launchEditor({ photoUris: STORED_PATHS });
    await pressButton("Remove photo 1");

    await pressButton("Save");

    expect(await photoStore.listPhotos()).toEqual(STORED_PATHS);
  });
});
