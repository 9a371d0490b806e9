import { Contact, Contacts } from "expo-contacts";

import { contactSource } from "./contactSource";

jest.mock("expo-contacts", () => ({
  ContactField: {
    FULL_NAME: "fullName",
    COMPANY: "company",
    PHONES: "phones",
    ADDRESSES: "addresses",
  },
  Contacts: { getPermissions: jest.fn() },
  Contact: Object.assign(jest.fn(), { getAllDetails: jest.fn() }),
}));

test.each([
  [{ status: "undetermined", accessPrivileges: "none" }, "undetermined"],
  [{ status: "denied", accessPrivileges: "none" }, "denied"],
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
    "company",
    "phones",
    "addresses",
  ]);
});

test("listContacts takes the first phone and the first address", async () => {
  Contact.getAllDetails.mockResolvedValue([
    {
      id: "C1",
      fullName: "Maya Ortiz",
      company: "Brightline",
      phones: [{ number: "555 0142" }, { number: "555 0143" }],
      addresses: [{ street: "12 Elm Row", city: "Leeds", region: "" }, { city: "York" }],
    },
  ]);

  expect(await contactSource.listContacts()).toEqual([
    {
      id: "C1",
      name: "Maya Ortiz",
      company: "Brightline",
      phone: "555 0142",
      address: "12 Elm Row\nLeeds",
    },
  ]);
});

test.each(["", " ", null])("listContacts converts the value %p to undefined", async (blank) => {
  Contact.getAllDetails.mockResolvedValue([
    { id: "C1", fullName: blank, company: blank, phones: [], addresses: [{ street: blank }] },
  ]);

  expect(await contactSource.listContacts()).toEqual([{ id: "C1" }]);
});

test.each([
  ["content://photo", "content://thumbnail", "content://photo"],
  [null, "content://thumbnail", "content://thumbnail"],
  [null, null, undefined],
])("the image %p and thumbnail %p give the URI %p", async (image, thumbnail, expectedUri) => {
  Contact.mockReturnValue({ getImage: async () => image, getThumbnail: async () => thumbnail });

  expect(await contactSource.getImageUri("C1")).toBe(expectedUri);
});
