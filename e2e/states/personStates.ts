import {
  chooseMenuItem,
  createPrefixPattern,
  EXTREMES_NETWORK,
  fillField,
  fillSearch,
  getControl,
  openNetwork,
  tapButton,
  waitForHeading,
  waitForTransitions,
} from "../support/actions";
import { openPersonEditor, openPhotoLibrary, openProfile, pickPhoto } from "../support/people";

async function openNewPersonEditor(page) {
  await openNetwork(page, "Work");
  await chooseMenuItem(page, "Add person", "New person");
  await waitForHeading(page, "New person");
}

async function openMergeList(page) {
  await chooseMenuItem(page, "More", "Merge with…");
  await waitForHeading(page, "Merge with…");
}

async function openMergePreview(page, keptName, mergedName, networkName) {
  await openProfile(page, keptName, networkName);
  await openMergeList(page);
  await fillSearch(page, mergedName);
  await tapButton(page, createPrefixPattern(mergedName));
  await getControl(page, "button", "Continue").waitFor();
  await waitForTransitions(page);
}

async function scrollToHeading(page, name) {
  await getControl(page, "heading", name).evaluate((heading) => heading.scrollIntoView());
}

async function openRoleEditor(page) {
  await openProfile(page, "Helena", "Family");
  await tapButton(page, /^Rosa.*, Parent, /);
  await getControl(page, "button", "Delete connection").waitFor();
}

const profileStates = [
  { name: "profile", enterState: (page) => openProfile(page, "Ana Silva") },
  {
    name: "profile-connections",
    async enterState(page) {
      await openProfile(page, "Ana Silva");
      await scrollToHeading(page, "Connections");
    },
  },
  { name: "profile-without-photos", enterState: (page) => openProfile(page, "Ben Okafor") },
  {
    name: "profile-without-connections",
    scenario: "extremes",
    enterState: (page) => openProfile(page, "Cher", "One person"),
  },
  {
    name: "profile-extremes",
    scenario: "extremes",
    enterState: (page) => openProfile(page, "WWW", EXTREMES_NETWORK),
  },
  {
    name: "profile-connections-extremes",
    scenario: "extremes",
    async enterState(page) {
      await openProfile(page, "Alexandria", EXTREMES_NETWORK);
      await scrollToHeading(page, "Connections");
    },
  },
  {
    name: "profile-delete-confirmation",
    async enterState(page) {
      await openProfile(page, "Ben Okafor");
      await chooseMenuItem(page, "More", "Delete");
      await page.getByText("Delete “Ben Okafor”?").waitFor();
    },
  },
  {
    name: "profile-photo-viewer",
    async enterState(page) {
      await openProfile(page, "Ana Silva");
      await tapButton(page, "Open Ana Silva, photo 1 of 3");
      await getControl(page, "button", "Close").waitFor();
    },
  },
  { name: "profile-roles", enterState: (page) => openProfile(page, "Helena", "Family") },
  { name: "profile-role-editor", enterState: openRoleEditor },
  {
    name: "profile-connection-editor",
    async enterState(page) {
      await openProfile(page, "Ben Okafor");
      await tapButton(page, /^Ana Silva, /);
      await getControl(page, "button", "Delete connection").waitFor();
    },
  },
];

const editorStates = [
  { name: "person-editor", enterState: (page) => openPersonEditor(page, "Ana Silva") },
  { name: "person-editor-new", enterState: openNewPersonEditor },
  {
    name: "person-editor-errors",
    async enterState(page) {
      await openNewPersonEditor(page);
      await fillField(page, "Phone", "555 0142 at work, 555 0199 at home");
      await tapButton(page, "Save");
      await page.getByText("Enter a name.").waitFor();
    },
  },
  {
    name: "person-editor-extremes",
    scenario: "extremes",
    enterState: (page) => openPersonEditor(page, "Alexandria", EXTREMES_NETWORK),
  },
  {
    name: "person-editor-adding-photos",
    async enterState(page) {
      await openPersonEditor(page, "Grace Liu");
      await openPhotoLibrary(page);
      await page.getByRole("progressbar").waitFor();
    },
  },
  {
    name: "person-editor-camera-denied",
    scenario: "photos-denied",
    async enterState(page) {
      await openNewPersonEditor(page);
      await chooseMenuItem(page, "Add photo", "Take a photo");
      await page.getByRole("alert").waitFor();
    },
  },
  {
    name: "person-editor-unreadable-photo",
    scenario: "photos-unreadable",
    async enterState(page) {
      await openNewPersonEditor(page);
      await pickPhoto(page);
      await page.getByRole("alert").waitFor();
    },
  },
];

const mergeStates = [
  {
    name: "merge",
    async enterState(page) {
      await openPersonEditor(page, "Tom Reed");
      await fillField(page, "Name", "Ana S.");
      await tapButton(page, "Save");
      await openMergeList(page);
    },
  },
  {
    name: "merge-empty",
    scenario: "extremes",
    async enterState(page) {
      await openProfile(page, "Cher", "One person");
      await openMergeList(page);
    },
  },
  {
    name: "merge-preview",
    enterState: (page) => openMergePreview(page, "Ben Okafor", "Daniel Novak"),
  },
  {
    name: "merge-preview-losses",
    scenario: "extremes",
    async enterState(page) {
      await openMergePreview(page, "Nguyễn", "Alexandria", EXTREMES_NETWORK);
      await scrollToHeading(page, "Connections left out");
    },
  },
  {
    name: "merge-editor-photo-limit",
    scenario: "extremes",
    async enterState(page) {
      await openMergePreview(page, "Nguyễn", "Alexandria", EXTREMES_NETWORK);
      await tapButton(page, "Continue");
      await page.getByRole("alert").waitFor();
    },
  },
  {
    name: "merge-editor",
    async enterState(page) {
      await openMergePreview(page, "Grace Liu", "Priya Nair");
      await tapButton(page, "Continue");
      await waitForHeading(page, "Merge people");
    },
  },
];

export const personStates = [...profileStates, ...editorStates, ...mergeStates];
