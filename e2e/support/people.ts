import {
  chooseMenuItem,
  createPrefixPattern,
  fillSearch,
  getControl,
  tapButton,
  tapControl,
  waitForHeading,
  openNetwork,
} from "./actions";

const PORTRAIT_PATH = "dev/samples/portraits/maya.jpg";

export async function openPeople(page, networkName = "Work") {
  await openNetwork(page, networkName);
  await tapButton(page, "Search people");
}

export async function selectThreePeople(page) {
  await openPeople(page);
  await tapButton(page, "Select");
  for (const name of ["Ana", "Ben", "Chloé"]) {
    await tapControl(page, "checkbox", createPrefixPattern(name));
  }
}

export async function applyToSelection(page, actionName) {
  await selectThreePeople(page);
  await tapButton(page, actionName);
}

export async function applyToEveryone(page, networkName, actionName) {
  await openPeople(page, networkName);
  await tapButton(page, "Select");
  await tapButton(page, "Select all");
  await tapButton(page, actionName);
}

export async function openProfile(page, personName, networkName) {
  await openPeople(page, networkName);
  await fillSearch(page, personName);
  await tapButton(page, createPrefixPattern(personName));
  await getControl(page, "button", "Edit").waitFor();
}

export async function tapProfileAction(page, actionName, personName, networkName) {
  await openProfile(page, personName, networkName);
  await tapButton(page, actionName);
}

export async function openPersonEditor(page, personName, networkName) {
  await tapProfileAction(page, "Edit", personName, networkName);
  await waitForHeading(page, "Edit person");
}

export async function openPhotoLibrary(page) {
  const fileChooser = page.waitForEvent("filechooser");
  await chooseMenuItem(page, "Add photo", "Choose from library");
  return fileChooser;
}

export async function pickPhoto(page) {
  const fileChooser = await openPhotoLibrary(page);
  await fileChooser.setFiles(PORTRAIT_PATH);
}
