import {
  fillSearch,
  tapButton,
  tapControl,
  waitForHeading,
  EXTREMES_NETWORK,
} from "../support/actions";
import {
  applyToEveryone,
  applyToSelection,
  openPeople,
  selectThreePeople,
} from "../support/people";

async function openPeopleTab(page, tabName, networkName) {
  await openPeople(page, networkName);
  await tapControl(page, "tab", tabName);
}

async function searchPeople(page, query) {
  await openPeople(page);
  await fillSearch(page, query);
}

async function chooseCopyTarget(page) {
  await applyToEveryone(page, "Work", "Copy to another network");
  await tapControl(page, "radio", /^Friends/);
}

/** The owner is in both sample networks, and so is a possible duplicate. */
async function openCopyDuplicates(page) {
  await chooseCopyTarget(page);
  await tapButton(page, "Copy");
  await waitForHeading(page, "Check duplicates");
}

async function startCopy(page, expectedHeading) {
  await openCopyDuplicates(page);
  await tapButton(page, /^Copy \d+ people$/);
  await waitForHeading(page, expectedHeading);
}

const listStates = [
  { name: "people", enterState: openPeople },
  { name: "people-empty", scenario: "blank-network", enterState: openPeople },
  {
    name: "people-5000",
    scenario: "people-5000",
    enterState: (page) => openPeople(page, "Everyone"),
  },
  {
    name: "people-extremes",
    scenario: "extremes",
    enterState: (page) => openPeopleTab(page, "Workplace", EXTREMES_NETWORK),
  },
  { name: "people-workplace", enterState: (page) => openPeopleTab(page, "Workplace") },
  { name: "people-unconnected", enterState: (page) => openPeopleTab(page, "Unconnected") },
  {
    name: "people-all-connected",
    enterState: (page) => openPeopleTab(page, "Unconnected", "Family"),
  },
  { name: "people-search", enterState: (page) => searchPeople(page, "li") },
  { name: "people-no-results", enterState: (page) => searchPeople(page, "zanzibar") },
  { name: "people-select", enterState: selectThreePeople },
  { name: "people-delete-confirmation", enterState: (page) => applyToSelection(page, "Delete") },
];

const copyStates = [
  { name: "copy-people", enterState: chooseCopyTarget },
  {
    name: "copy-people-no-network",
    scenario: "people-10",
    enterState: (page) => applyToEveryone(page, "Everyone", "Copy to another network"),
  },
  {
    name: "copy-people-progress",
    scenario: "files-slow",
    enterState: (page) => startCopy(page, "Copying…"),
  },
  { name: "copy-people-duplicates", enterState: openCopyDuplicates },
  {
    name: "copy-people-error",
    scenario: "disk-full",
    enterState: (page) => startCopy(page, "Couldn't copy"),
  },
];

export const peopleStates = [...listStates, ...copyStates];
