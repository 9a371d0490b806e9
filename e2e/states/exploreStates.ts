import {
  createPrefixPattern,
  fillField,
  getControl,
  tapButton,
  tapControl,
  waitForHeading,
  EXTREMES_NETWORK,
  openGraphMenuItem,
  openNetwork,
} from "../support/actions";
import { openPeople, tapProfileAction } from "../support/people";

async function findPath(page, sourceName, targetName, networkName) {
  await tapProfileAction(page, "Find a path", sourceName, networkName);
  await tapButton(page, createPrefixPattern(targetName));
}

async function openInsights(page, networkName) {
  await openGraphMenuItem(page, "Insights", networkName);
  await waitForHeading(page, "Key people");
}

async function saveSuggestions(page) {
  await openInsights(page, "Everyone");
  await tapButton(page, /^Save all/);
  await page.getByText("No more groups to suggest.").waitFor();
}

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
  { name: "highlight-focus", enterState: (page) => tapProfileAction(page, "Focus", "Ana Silva") },
  {
    name: "highlight-suggestion",
    scenario: "people-500",
    async enterState(page) {
      await openInsights(page, "Everyone");
      await getControl(page, "button", /Same.workplace$/)
        .first()
        .tap();
    },
  },
  { name: "find-path", enterState: (page) => openGraphMenuItem(page, "Find a path") },
  {
    name: "find-path-start",
    async enterState(page) {
      await openGraphMenuItem(page, "Find a path");
      await tapButton(page, "Change who to start from");
    },
  },
  {
    name: "find-path-target",
    enterState: (page) => tapProfileAction(page, "Find a path", "Ana Silva"),
  },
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
    enterState: (page) => findPath(page, "WWW", "ليلى", EXTREMES_NETWORK),
  },
];

const insightStates = [
  { name: "insights", enterState: openInsights },
  {
    name: "insights-end",
    async enterState(page) {
      await openInsights(page);
      await getControl(page, "button", createPrefixPattern("Tom Reed")).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "insights-suggestions",
    scenario: "people-500",
    enterState: (page) => openInsights(page, "Everyone"),
  },
  { name: "insights-saved", scenario: "people-500", enterState: saveSuggestions },
  {
    name: "insights-arranged",
    scenario: "people-500",
    async enterState(page) {
      await saveSuggestions(page);
      // The button ignores a tap that follows Save all as fast as a double tap.
      await page.waitForTimeout(400);
      await tapButton(page, "Arrange");
      await page.getByText("Layout applied").first().waitFor();
    },
  },
  {
    name: "insights-address-book",
    scenario: "address-book",
    enterState: (page) => openInsights(page, "Everyone"),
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
    enterState: (page) => openInsights(page, EXTREMES_NETWORK),
  },
  {
    name: "insights-5000",
    scenario: "people-5000",
    enterState: (page) => openInsights(page, "Everyone"),
  },
];

export const exploreStates = [...highlightStates, ...insightStates];
