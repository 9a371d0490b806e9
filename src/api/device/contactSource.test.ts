import { Contact, Contacts, Group } from "expo-contacts";
import { Platform } from "react-native";

import { contactSource } from "./contactSource";

jest.mock("expo-contacts", () => ({
  ContactField: {
    FULL_NAME: "fullName",
    JOB_TITLE: "jobTitle",
    COMPANY: "company",
    PHONES: "phones",
    EMAILS: "emails",
    ADDRESSES: "addresses",
    RELATIONS: "relations",
  },
  Contacts: { getPermissions: jest.fn() },
  Contact: Object.assign(jest.fn(), { getAllDetails: jest.fn() }),
  Group: { getAll: jest.fn() },
}));

beforeEach(() => {
  Contacts.getPermissions.mockResolvedValue({ status: "granted", accessPrivileges: "all" });
  Group.getAll.mockResolvedValue([]);
});

async function readContact(details) {
  const emptyLists = { phones: [], emails: [], addresses: [], relations: [] };
  Contact.getAllDetails.mockResolvedValue([{ id: "C1", ...emptyLists, ...details }]);
  return (await contactSource.listContacts())[0];
}

test.each([
  [{ status: "undetermined", accessPrivileges: "none" }, "undetermined"],
  [{ status: "denied", canAskAgain: false }, "denied"],
  [{ status: "denied", canAskAgain: true }, "deniedOnce"],
  [{ status: "granted", accessPrivileges: "limited" }, "limited"],
  [{ status: "granted", accessPrivileges: "all" }, "granted"],
  [{ status: "granted" }, "granted"],
])("the permission response %j means %s", async (response, expectedPermission) => {
  Contacts.getPermissions.mockResolvedValue(response);

  expect(await contactSource.getPermission()).toBe(expectedPermission);
});

test("listContacts requests neither images nor notes", async () => {
  Contact.getAllDetails.mockResolvedValue([]);

  await contactSource.listContacts();

  expect(Contact.getAllDetails).toHaveBeenLastCalledWith([
    "fullName",
    "jobTitle",
    "company",
    "phones",
    "emails",
    "addresses",
    "relations",
  ]);
});

test("listContacts maps the texts, the first email, the first address and the relations", async () => {
  const contact = await readContact({
    fullName: "Maya Ortiz",
    jobTitle: "Designer",
    company: "Brightline",
    emails: [{ address: "maya@example.com" }, { address: "mo@example.com" }],
    addresses: [{ street: "12 Elm Row", city: "Leeds", region: "" }, { city: "York" }],
    relations: [{ label: "mother", name: "Rosa" }, { label: null, name: "Ivo" }, { name: null }],
  });

  expect(contact).toMatchObject({
    name: "Maya Ortiz",
    jobTitle: "Designer",
    company: "Brightline",
    email: "maya@example.com",
    address: "12 Elm Row\nLeeds",
    relations: [
      { label: "mother", name: "Rosa" },
      { label: "", name: "Ivo" },
    ],
  });
});

test.each([
  [["home", "mobile"], "1"],
  [["work", "iPhone"], "1"],
  [["faxWork", null, "home"], "1"],
  [["home", "work"], "0"],
  [["otherFax"], undefined],
])(
  "of the phones labelled %j, listContacts takes the one at index %s",
  async (labels, expectedPhone) => {
    const phones = labels.map((label, index) => ({ label, number: String(index) }));

    expect((await readContact({ phones })).phone).toBe(expectedPhone);
  },
);

test.each(["", " ", null])("listContacts converts the value %p to undefined", async (blank) => {
  const contact = await readContact({
    fullName: blank,
    company: blank,
    addresses: [{ street: blank }],
  });

  expect(contact).toMatchObject({ name: undefined, company: undefined, address: undefined });
});

test("listContacts reads groups on iOS only", async () => {
  Group.getAll.mockResolvedValue([
    { getName: async () => "Choir", getContacts: async () => [{ id: "C1" }] },
    { getName: async () => "Band", getContacts: async () => [{ id: "C2" }] },
  ]);

  expect((await readContact({})).groupNames).toEqual(Platform.OS === "ios" ? ["Choir"] : undefined);
});

test.each([
  ["content://photo", "content://thumbnail", "content://photo"],
  [null, "content://thumbnail", "content://thumbnail"],
  [null, null, undefined],
])("the image %p and thumbnail %p give the URI %p", async (image, thumbnail, expectedUri) => {
  Contact.mockReturnValue({ getImage: async () => image, getThumbnail: async () => thumbnail });

  expect(await contactSource.getImageUri("C1")).toBe(expectedUri);
});
