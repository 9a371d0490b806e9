import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  chooseMenuItem,
  launchApp,
  openNetwork,
  pressButton,
  pressByRole,
  pressTwiceInOneFrame,
  returnAppToForeground,
  typeText,
} from "@test/app";
import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import { UNREADABLE_IMAGE_URI } from "@test/inMemoryPhotoStore";

const CONTACTS = [
  { id: "C1", name: "Maya Ortiz", company: "Brightline", phone: "555 0142", address: "12 Elm Row" },
  { id: "C2", name: "Zoë Lee" },
  { id: "C3", name: "Ben" },
];

async function launchWithContacts({ permission = "granted", ...records } = {}) {
  const services = await launchApp(buildDataset(records));
  services.contacts.getPermission.mockResolvedValue(permission);
  services.contacts.listContacts.mockResolvedValue(CONTACTS);
  await openNetwork();
  return services;
}

async function openImport() {
  await chooseMenuItem("Add person", "Import from Contacts");
}

async function setSwitch(name, isOn) {
  await fireEvent(screen.getByRole("switch", { name }), "valueChange", isOn);
}

test("two fast taps on Import add the selected contact once, and return to the Graph", async () => {
  const { repository } = await launchWithContacts();
  await openImport();
  await pressByRole("checkbox", "Maya Ortiz, Brightline");

  await pressTwiceInOneFrame(screen.getByRole("button", { name: "Import 1 person" }));

  expect((await repository.loadDataset()).people).toMatchObject([
    {
      name: "Maya Ortiz",
      workplace: "Brightline",
      phone: "555 0142",
      address: "12 Elm Row",
      sourceContactId: "C1",
    },
  ]);
  expect(screen.getByRole("button", { name: "Add person" })).toBeOnTheScreen();
});

describe("with an added contact and a possible duplicate,", () => {
  beforeEach(async () => {
    await launchWithContacts({
      people: [buildPerson("Maya", { sourceContactId: "C1" }), buildPerson("Ben")],
    });
    await openImport();
  });

  test("Select all leaves out both", async () => {
    await pressButton("Select all");

    expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName("Zoë Lee");
  });

  test("the added contact cannot be selected", () => {
    expect(screen.getByRole("checkbox", { name: "Maya Ortiz, Brightline, Added" })).toBeDisabled();
  });

  test("the possible duplicate can be selected", () => {
    expect(screen.getByRole("checkbox", { name: "Ben, Possible duplicate" })).toBeEnabled();
  });
});

test("Select all selects only the results of a search, which ignores case and accents", async () => {
  await launchWithContacts();
  await openImport();
  await typeText("Search", "ZOE");

  await pressButton("Select all");

  expect(screen.getByRole("button", { name: "Import 1 person" })).toBeEnabled();
});

test("the contacts appear once the user allows access", async () => {
  const { contacts } = await launchWithContacts({ permission: "undetermined" });
  contacts.requestPermission.mockImplementation(async () => {
    contacts.getPermission.mockResolvedValue("granted");
    return "granted";
  });
  await openImport();

  await pressButton("Continue");

  expect(screen.getAllByRole("checkbox")).toHaveLength(3);
});

test("a denied permission is checked again on return from the system settings", async () => {
  const { contacts, links } = await launchWithContacts({ permission: "denied" });
  links.openSystemSettings.mockImplementation(async () => {
    contacts.getPermission.mockResolvedValue("granted");
  });
  await openImport();

  await pressButton("Open settings");
  await returnAppToForeground();

  expect(screen.getAllByRole("checkbox")).toHaveLength(3);
});

test("allowing more contacts extends a limited list and keeps its selection", async () => {
  const { contacts } = await launchWithContacts({ permission: "limited" });
  contacts.listContacts.mockResolvedValueOnce(CONTACTS.slice(2));
  await openImport();
  await pressByRole("checkbox", "Ben");

  await pressButton("Allow more");

  expect(screen.getAllByRole("checkbox")).toHaveLength(3);
  expect(screen.getByRole("checkbox", { name: "Ben" })).toBeChecked();
});

test("Try again after a read failure reads the address book, here an empty one", async () => {
  const { contacts } = await launchWithContacts();
  contacts.listContacts.mockRejectedValueOnce(new Error("Read failed")).mockResolvedValue([]);
  await openImport();

  await pressButton("Try again");

  expect(screen.getByText("No contacts")).toBeOnTheScreen();
});

test("Cancel during an import returns to the selection and adds nobody", async () => {
  const { contacts, repository } = await launchWithContacts();
  contacts.getImageUri.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 200)));
  await openImport();
  await pressButton("Select all");
  await pressButton("Import 3 people");

  await pressButton("Cancel");
  await advanceTime(200);

  expect(screen.getByRole("button", { name: "Import 3 people" })).toBeEnabled();
  expect((await repository.loadDataset()).people).toEqual([]);
});

test("a summary with warnings stays until Done, and Undo is offered after it", async () => {
  const { contacts, repository } = await launchWithContacts();
  contacts.getImageUri.mockResolvedValueOnce(UNREADABLE_IMAGE_URI);
  await openImport();
  await pressButton("Select all");
  await pressButton("Import 3 people");

  await advanceTime(6000);
  await pressButton("Done");
  await pressButton("Undo");

  expect((await repository.loadDataset()).people).toEqual([]);
});

test("after a dismissed dialog the app asks for access again", async () => {
  const { contacts } = await launchWithContacts({ permission: "deniedOnce" });
  await openImport();

  await pressButton("Allow access");

  expect(contacts.requestPermission).toHaveBeenCalledTimes(1);
});

test("Try again after a full disk imports the same selection", async () => {
  const { repository } = await launchWithContacts();
  await openImport();
  await pressByRole("checkbox", "Ben");
  repository.saveChanges.mockRejectedValueOnce(new Error("database or disk is full"));
  await pressButton("Import 1 person");

  await pressButton("Try again");

  expect((await repository.loadDataset()).people).toMatchObject([{ name: "Ben" }]);
});

test("with its switch off, an import adds no group", async () => {
  const { contacts, repository } = await launchWithContacts();
  contacts.listContacts.mockResolvedValue([{ id: "C1", name: "Ben", groupNames: ["Choir"] }]);
  await openImport();
  await pressButton("Select all");

  await setSwitch("Add 1 group", false);
  await pressButton("Import 1 person");

  expect(await repository.loadDataset()).toMatchObject({ people: [{ name: "Ben" }], groups: [] });
});

test("Fill in missing details can add only a role", async () => {
  const { contacts, repository } = await launchWithContacts({
    people: [buildPerson("Ana"), buildPerson("Ben", { sourceContactId: "C1" })],
    connections: [buildConnection("ana", "ben")],
  });
  const relations = [{ label: "sister", name: "Ana" }];
  contacts.listContacts.mockResolvedValue([{ id: "C1", name: "Ben", relations }]);
  await openImport();

  await setSwitch("Fill in missing details", true);
  await pressButton("Update 2 people");

  expect((await repository.loadDataset()).connections).toMatchObject([{ role: "sibling" }]);
});

test("Fill in missing details completes a person who was typed in", async () => {
  const { repository } = await launchWithContacts({ people: [buildPerson("Maya Ortiz")] });
  await openImport();

  await setSwitch("Fill in missing details", true);
  await pressButton("Update 1 person");

  expect((await repository.loadDataset()).people).toMatchObject([{ phone: "555 0142" }]);
});
