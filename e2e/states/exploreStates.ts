import { openProfile } from "./personStates";
import {
  chooseMenuItem,
  fillField,
  fillSearch,
  getControl,
  openNetwork,
  tapButton,
  tapControl,
} from "../support/actions";

const EXTREME_NETWORK = "Extremes.*";

function matchPrefix(name) {
  return new RegExp(`^${name}`);
}

async function waitForHeading(page, name) {
  await getControl(page, "heading", name).waitFor();
}

async function openPeople(page, networkName = "Work") {
  await openNetwork(page, networkName);
  await tapButton(page, "Search people");
}

async function openPeopleTab(page, tabName, networkName) {
  await openPeople(page, networkName);
  await tapControl(page, "tab", tabName);
}

async function searchPeople(page, query) {
  await openPeople(page);
  await fillSearch(page, query);
}

async function selectPeople(page) {
  await openPeople(page);
  await tapButton(page, "Select");
  for (const name of ["Ana", "Ben", "Chloé"]) await tapControl(page, "checkbox", matchPrefix(name));
}

async function applyToSelection(page, actionName) {
  await selectPeople(page);
  await tapButton(page, actionName);
}

async function applyToEveryone(page, networkName, actionName) {
  await openPeople(page, networkName);
  await tapButton(page, "Select");
  await tapButton(page, "Select all");
  await tapButton(page, actionName);
}

async function chooseCopyTarget(page) {
  await applyToEveryone(page, "Work", "Copy to another network");
  await tapControl(page, "radio", /^Friends/);
}

async function startCopy(page, expectedHeading) {
  await chooseCopyTarget(page);
  await tapButton(page, "Copy");
  await waitForHeading(page, expectedHeading);
}

async function chooseProfileAction(page, actionName, networkName, personName = "Ana Silva") {
  await openProfile(page, personName, networkName);
  await tapButton(page, actionName);
}

async function typeNewName(page, name) {
  await chooseProfileAction(page, "Connect to…");
  await fillSearch(page, name);
}

async function pickConnectionTargets(page) {
  await typeNewName(page, "Zoe Park");
  await tapButton(page, "Add “Zoe Park” as a new person");
  await tapControl(page, "checkbox", /^Chloé/);
}

async function openGraphMenuItem(page, itemName, networkName = "Work") {
  await openNetwork(page, networkName);
  await chooseMenuItem(page, "More", itemName);
}

async function findPath(page, sourceName, targetName, networkName) {
  await chooseProfileAction(page, "Find a path", networkName, sourceName);
  await tapButton(page, matchPrefix(targetName));
}

async function openInsights(page, networkName) {
  await openGraphMenuItem(page, "Insights", networkName);
  await waitForHeading(page, "Key people");
}

const peopleStates = [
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
    enterState: (page) => openPeopleTab(page, "Workplace", EXTREME_NETWORK),
  },
  { name: "people-workplace", enterState: (page) => openPeopleTab(page, "Workplace") },
  { name: "people-unconnected", enterState: (page) => openPeopleTab(page, "Unconnected") },
  {
    name: "people-all-connected",
    enterState: (page) => openPeopleTab(page, "Unconnected", "Family"),
  },
  { name: "people-search", enterState: (page) => searchPeople(page, "li") },
  { name: "people-no-results", enterState: (page) => searchPeople(page, "zanzibar") },
  { name: "people-select", enterState: selectPeople },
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
  {
    name: "copy-people-error",
    scenario: "disk-full",
    enterState: (page) => startCopy(page, "Couldn't copy the photos"),
  },
];

const connectStates = [
  { name: "connect-group", enterState: (page) => applyToSelection(page, "Connect to each other") },
  {
    name: "connect-group-extremes",
    scenario: "extremes",
    enterState: (page) => applyToEveryone(page, EXTREME_NETWORK, "Connect to each other"),
  },
  {
    name: "connect-group-limit",
    scenario: "people-500",
    enterState: (page) => applyToEveryone(page, "Everyone", "Connect to each other"),
  },
  { name: "connect-to", enterState: pickConnectionTargets },
  { name: "connect-to-new-name", enterState: (page) => typeNewName(page, "Dan") },
  {
    name: "connect-to-empty",
    scenario: "extremes",
    enterState: (page) => chooseProfileAction(page, "Connect to…", "One person", "Cher"),
  },
  {
    name: "connect-to-sheet",
    async enterState(page) {
      await pickConnectionTargets(page);
      await tapButton(page, "Continue with 2 people");
    },
  },
];

const highlightStates = [
  {
    name: "filter",
    async enterState(page) {
      await openNetwork(page, "Work");
      await tapControl(page, "checkbox", "Professional");
    },
  },
  {
    name: "highlight-person",
    async enterState(page) {
      await openPeople(page);
      await tapButton(page, "Show Ana Silva on the graph");
    },
  },
  { name: "highlight-focus", enterState: (page) => chooseProfileAction(page, "Focus") },
  {
    name: "highlight-group",
    async enterState(page) {
      await openInsights(page);
      await tapButton(page, /^Brightline/);
    },
  },
  { name: "find-path", enterState: (page) => openGraphMenuItem(page, "Find a path") },
  { name: "find-path-target", enterState: (page) => chooseProfileAction(page, "Find a path") },
  {
    name: "find-path-empty",
    scenario: "blank-network",
    enterState: (page) => openGraphMenuItem(page, "Find a path"),
  },
  { name: "path", enterState: (page) => findPath(page, "Ben", "Chloé") },
  { name: "path-options", enterState: (page) => findPath(page, "Ben", "Grace") },
  { name: "path-long", enterState: (page) => findPath(page, "Daniel", "Hannah") },
  { name: "path-none", enterState: (page) => findPath(page, "Ana", "Tom") },
  {
    name: "path-extremes",
    scenario: "extremes",
    enterState: (page) => findPath(page, "WWW", "ليلى", EXTREME_NETWORK),
  },
];

const insightStates = [
  { name: "insights", enterState: openInsights },
  {
    name: "insights-end",
    async enterState(page) {
      await openInsights(page);
      await getControl(page, "button", "Tom Reed").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "insights-empty",
    scenario: "blank-network",
    enterState: (page) => openGraphMenuItem(page, "Insights"),
  },
  {
    name: "insights-no-connections",
    scenario: "extremes",
    async enterState(page) {
      await openGraphMenuItem(page, "Insights", "One person");
      await tapButton(page, "New person");
      await fillField(page, "Name", "Sonny");
      await tapButton(page, "Save");
      await waitForHeading(page, "No connections yet");
    },
  },
  {
    name: "insights-extremes",
    scenario: "extremes",
    enterState: (page) => openInsights(page, EXTREME_NETWORK),
  },
  {
    name: "insights-5000",
    scenario: "people-5000",
    enterState: (page) => openInsights(page, "Everyone"),
  },
];

export const exploreStates = [
  ...peopleStates,
  ...copyStates,
  ...connectStates,
  ...highlightStates,
  ...insightStates,
];
