import {
  chooseMenuItem,
  pickFile,
  tapButton,
  waitForHeading,
  openGraphMenuItem,
  openNetwork,
} from "./actions";

export async function openContactsImport(page) {
  await openNetwork(page, "Work");
  await chooseMenuItem(page, "Add person", "Import from Contacts");
}

export async function importAllContacts(page, expectedHeading) {
  await openContactsImport(page);
  await tapButton(page, "Select all");
  await tapButton(page, /^Import [\d,]+ people$/);
  await waitForHeading(page, expectedHeading);
}

export async function openFileImport(page) {
  await openGraphMenuItem(page, "Import from a file");
  await waitForHeading(page, "Files that work");
}

export async function chooseImportFile(page, name, content, expectedHeading = "Choose people") {
  await openFileImport(page);
  await pickFile(page, /^Choose a file/, { name, mimeType: "text/csv", content });
  await waitForHeading(page, expectedHeading);
}
