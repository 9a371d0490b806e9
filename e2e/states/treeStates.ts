import {
  getControl,
  openGraphMenuItem,
  tapButton,
  tapControl,
  EXTREMES_NETWORK,
} from "../support/actions";
import { openProfile } from "../support/people";

function openTree(networkName) {
  return (page) => openGraphMenuItem(page, "Tree", networkName);
}

async function openWorkTree(page) {
  await openGraphMenuItem(page, "Tree", "Everyone");
  await tapControl(page, "tab", "Work");
}

export const treeStates = [
  { name: "tree-family", enterState: openTree("Family") },
  { name: "tree-work", enterState: openTree("Work") },
  { name: "tree-family-25", scenario: "family-25", enterState: openTree("Family") },
  { name: "tree-irregular", scenario: "roles-30", enterState: openTree("Everyone") },
  { name: "tree-large-family", scenario: "roles-500", enterState: openTree("Everyone") },
  { name: "tree-large-work", scenario: "roles-500", enterState: openWorkTree },
  {
    name: "tree-branch",
    scenario: "roles-500",
    async enterState(page) {
      await openGraphMenuItem(page, "Tree", "Everyone");
      await getControl(page, "button", /^\d+ more people/)
        .first()
        .dispatchEvent("click");
      await getControl(page, "button", "Back to you").waitFor();
    },
  },
  {
    name: "tree-no-roles-of-mine",
    scenario: "family-25",
    async enterState(page) {
      await openGraphMenuItem(page, "Tree", "Family");
      await tapControl(page, "tab", "Work");
    },
  },
  { name: "tree-no-roles", scenario: "people-10", enterState: openTree("Everyone") },
  { name: "tree-empty", scenario: "blank-network", enterState: openTree("Work") },
  {
    name: "relationship-kinship",
    scenario: "family-25",
    enterState: (page) => openProfile(page, "Mei Chen", "Family"),
  },
  { name: "relationship-acquaintance", enterState: (page) => openProfile(page, "Daniel Novak") },
  { name: "relationship-no-path", enterState: (page) => openProfile(page, "Tom Reed") },
  {
    name: "relationship-nobody-marked",
    scenario: "extremes",
    enterState: (page) => openProfile(page, "ليلى", EXTREMES_NETWORK),
  },
  {
    name: "relationship-path",
    scenario: "family-25",
    async enterState(page) {
      await openProfile(page, "Mei Chen", "Family");
      await tapButton(page, /^Your partner's sibling's partner/);
    },
  },
];
