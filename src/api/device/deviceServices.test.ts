import { Contact, Contacts } from "expo-contacts";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { openURL } from "expo-linking";
import { Alert, Appearance } from "react-native";

import { createDeviceServices } from "./deviceServices";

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
jest.mock("expo-image", () => ({}));
jest.mock("expo-image-picker");
jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-sqlite", () => ({}));

const { contacts, photoPicker, links, dialogs, system } = createDeviceServices();

describe("contacts", () => {
  test.each([
    [{ status: "undetermined", accessPrivileges: "none" }, "undetermined"],
    [{ status: "denied", accessPrivileges: "none" }, "denied"],
    [{ status: "granted", accessPrivileges: "limited" }, "limited"],
    [{ status: "granted", accessPrivileges: "all" }, "granted"],
    [{ status: "granted" }, "granted"],
  ])("the permission response %j means %s", async (response, expectedPermission) => {
    Contacts.getPermissions.mockResolvedValue(response);

    expect(await contacts.getPermission()).toBe(expectedPermission);
  });

  test("listContacts requests neither images nor notes", async () => {
    Contact.getAllDetails.mockResolvedValue([]);

    await contacts.listContacts();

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

    expect(await contacts.listContacts()).toEqual([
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

    expect(await contacts.listContacts()).toEqual([{ id: "C1" }]);
  });

  test.each([
    ["content://photo", "content://thumbnail", "content://photo"],
    [null, "content://thumbnail", "content://thumbnail"],
    [null, null, undefined],
  ])("the image %p and thumbnail %p give the URI %p", async (image, thumbnail, expectedUri) => {
    Contact.mockReturnValue({ getImage: async () => image, getThumbnail: async () => thumbnail });

    expect(await contacts.getImageUri("C1")).toBe(expectedUri);
  });
});

describe("photoPicker", () => {
  test("pickFromLibrary resolves to the URI of each picked image", async () => {
    const assets = [{ uri: "file:///1.jpg" }, { uri: "file:///2.jpg" }];
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

    const result = await photoPicker.pickFromLibrary(3);

    expect(result).toEqual({ status: "picked", imageUris: ["file:///1.jpg", "file:///2.jpg"] });
  });

  test("pickFromLibrary limits the selection to maxCount", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    await photoPicker.pickFromLibrary(3);

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
    );
  });

  test("a cancelled camera gives no images", async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.takePhoto()).toEqual({ status: "picked", imageUris: [] });
  });

  test("takePhoto reports a denied camera permission", async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.takePhoto()).toEqual({ status: "denied" });
  });

  test("takePhoto reports a denied storage permission on Android 9", async () => {
    const error = Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" });
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockRejectedValue(error);

    expect(await photoPicker.takePhoto()).toEqual({ status: "denied" });
  });
});

describe("dialogs", () => {
  const confirmation = {
    title: "Delete Ana?",
    message: "",
    confirmLabel: "Delete",
    cancelLabel: "Cancel",
  };

  test.each([
    ["Delete", true],
    ["Cancel", false],
  ])("pressing %s resolves to %p", async (label, expectedAnswer) => {
    jest.spyOn(Alert, "alert").mockImplementation((_title, _message, buttons) => {
      buttons.find((button) => button.text === label).onPress();
    });

    expect(await dialogs.requestConfirmation(confirmation)).toBe(expectedAnswer);
  });

  test("dismissing the alert resolves to false", async () => {
    jest.spyOn(Alert, "alert").mockImplementation((_title, _message, _buttons, options) => {
      options.onDismiss();
    });

    expect(await dialogs.requestConfirmation(confirmation)).toBe(false);
  });
});

test("openUrl rejects when no app handles the URL", async () => {
  openURL.mockRejectedValue(new Error("No Activity found to handle Intent"));

  await expect(links.openUrl("tel:5550142")).rejects.toThrow("No Activity found");
});

test.each([
  ["system", "auto"],
  ["dark", "dark"],
])("the theme %s sets the native colour scheme %s", (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

  system.applyTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
