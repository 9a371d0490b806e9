import { screen, within } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { chooseMenuItem, launchApp, openNetwork, pressButton, pressByRole } from "@test/app";
import { buildDataset, buildPerson } from "@test/factories";
import { layOutView, pinchCanvas, waitForAnimations } from "@test/graph";
import { parseRoles } from "@test/roleConnections";

async function openTree(statements, meId) {
  const connections = parseRoles(statements);
  const ids = new Set(connections.flatMap(({ aId, bId }) => [aId, bId]));
  const people = [...ids].map((id) => buildPerson(id, { id, isMe: id === meId || undefined }));
  await launchApp(buildDataset({ people, connections }));
  await openNetwork();
  await chooseMenuItem("More", "Tree");
  await layOutView("tree-canvas", 600);
  await waitForAnimations();
}

function listCardLabels() {
  const cards = within(screen.getByTestId("tree-world")).getAllByRole("button");
  return cards.map(({ props }) => props.accessibilityLabel).sort();
}

function getTreeZoom() {
  return getAnimatedStyle(screen.getByTestId("tree-world")).transform.at(-1).scale;
}

test("a screen reader hears each card's relationship to the owner of the phone", async () => {
  await openTree("Tom=Maria Rosa>Maria Ana^Tom", "Tom");

  expect(listCardLabels()).toEqual([
    "Maria, your partner",
    "Rosa, your partner's parent",
    "Tom, you",
  ]);
});

test("the Work tab shows the reporting lines", async () => {
  await openTree("Tom=Maria Ana^Tom", "Tom");

  await pressByRole("tab", "Work");

  expect(listCardLabels()).toEqual(["Ana, your manager", "Tom, you"]);
});

test("a network with only work roles opens on the Work tab", async () => {
  await openTree("Ana^Tom");

  expect(screen.getByRole("tab", { name: "Work" })).toBeSelected();
});

test("with nobody marked, the tree is around the person with the most roles", async () => {
  await openTree("Tom=Maria Rosa>Maria");

  expect(screen.getByText("Around Maria · 3 people")).toBeOnTheScreen();
});

test("a card opens the Profile", async () => {
  await openTree("Tom=Maria", "Tom");

  await pressButton("Maria, your partner");

  expect(screen.getByRole("heading", { name: "Maria" })).toBeOnTheScreen();
});

test("Recenter undoes a pinch", async () => {
  await openTree("Tom=Maria", "Tom");
  await pinchCanvas(2);
  const pinchedZoom = getTreeZoom();

  await pressButton("Recenter");
  await waitForAnimations();

  expect([pinchedZoom, getTreeZoom()]).toEqual([2.5, 1.25]);
});

test("a tab without roles leads to the profile that can add one", async () => {
  await openTree("Tom-Maria", "Tom");

  await pressButton("Open profile");

  expect(screen.getByRole("heading", { name: "Tom" })).toBeOnTheScreen();
});

describe("beyond 150 people", () => {
  const reportIds = Array.from({ length: 160 }, (_, index) => `Report${index}`);

  async function openBranch() {
    await openTree(`Ana^${reportIds.join()}`, "Report0");
    await pressButton(/^11 more people/);
    await waitForAnimations();
  }

  test("“+ n more” shows the hidden people", async () => {
    await openBranch();

    expect(listCardLabels()).toContain("Report159, Ana's direct report");
  });

  test("“Back to you” returns to the first tree", async () => {
    await openBranch();

    await pressButton("Back to you");

    expect(screen.getByText("Around you · 150 of 161 people")).toBeOnTheScreen();
  });
});
