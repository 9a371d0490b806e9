import { fireEvent, screen } from "@testing-library/react-native";

import { performAccessibilityAction } from "@test/app";
import { buildDataset, buildGroup, buildPerson } from "@test/factories";
import { getNode, getViewCenter, launchGraph, tapCanvas } from "@test/graph";

const DATASET = buildDataset({
  groups: [buildGroup("Acme")],
  people: [
    buildPerson("Ana", { x: 0, y: 0, groupIds: ["acme"], isMe: true }),
    buildPerson("Ben", { x: 130, y: 0, groupIds: ["acme"] }),
    buildPerson("Cy", { x: 0, y: 200 }),
  ],
});

test.each([
  ["a finger", (name) => tapCanvas(getViewCenter(name))],
  ["TalkBack", (name) => performAccessibilityAction(name, "activate")],
  ["VoiceOver", (name) => fireEvent(name, "accessibilityTap")],
])("a tap on a group's name by %s highlights the group", async (_name, activateName) => {
  await launchGraph(DATASET);

  await activateName(getNode("Acme group"));

  expect(screen.getByHintText("Not highlighted")).toHaveAccessibleName("Cy");
});

test("a screen reader hears who the owner is", async () => {
  await launchGraph(DATASET);

  expect(screen.getByHintText("This is you")).toHaveAccessibleName("Ana");
});
