import { fillSearch, tapButton, tapControl, EXTREMES_NETWORK } from "../support/actions";
import { applyToEveryone, applyToSelection, tapProfileAction } from "../support/people";

async function typeNewName(page, name) {
  await tapProfileAction(page, "Connect to…", "Ana Silva");
  await fillSearch(page, name);
}

async function pickConnectionTargets(page) {
  await typeNewName(page, "Zoe Park");
  await tapButton(page, "Add “Zoe Park” as a new person");
  await tapControl(page, "checkbox", /^Chloé/);
}

export const bulkConnectionStates = [
  { name: "connect-pairs", enterState: (page) => applyToSelection(page, "Connect to each other") },
  {
    name: "connect-pairs-extremes",
    scenario: "extremes",
    enterState: (page) => applyToEveryone(page, EXTREMES_NETWORK, "Connect to each other"),
  },
  {
    name: "connect-pairs-limit",
    scenario: "people-500",
    enterState: (page) => applyToEveryone(page, "Everyone", "Connect to each other"),
  },
  { name: "connect-to", enterState: pickConnectionTargets },
  { name: "connect-to-new-name", enterState: (page) => typeNewName(page, "Dan") },
  {
    name: "connect-to-empty",
    scenario: "extremes",
    enterState: (page) => tapProfileAction(page, "Connect to…", "Cher", "One person"),
  },
  { name: "connect-to-known-name", enterState: (page) => typeNewName(page, "Ben Okafor") },
  {
    name: "add-children",
    async enterState(page) {
      await tapProfileAction(page, "Add child", "Helena", "Family");
      await fillSearch(page, "Zoe Ward");
      await page.keyboard.press("Enter");
    },
  },
  {
    name: "add-children-cycle",
    async enterState(page) {
      await tapProfileAction(page, "Add child", "Marta", "Family");
      await fillSearch(page, "Rosa");
      await tapControl(page, "checkbox", /^Rosa/);
      await page.getByRole("alert").waitFor();
    },
  },
  {
    name: "connect-to-sheet",
    async enterState(page) {
      await pickConnectionTargets(page);
      await tapButton(page, "Continue with 2 people");
    },
  },
];
