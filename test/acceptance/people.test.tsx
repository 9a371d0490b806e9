import { screen, within } from "@testing-library/react-native";

import { getDistance } from "@/lib/graph/geometry";
import { chooseMenuItem, pressButton, pressByRole, typeText } from "@test/app";
import { buildConnection, buildDataset } from "@test/factories";
import {
  CANVAS_CENTER,
  getDrawnEdges,
  getNode,
  getNodeNames,
  getNodePosition,
  launchGraph,
  tapPerson,
  waitForAnimations,
} from "@test/graph";
import { buildPeopleAt } from "@test/scenes";

const ANA_AND_BEN = buildPeopleAt({ Ana: [-100, 0], Ben: [100, 0] });
/** An avatar is hidden from screen readers. */
const INCLUDE_HIDDEN = { includeHiddenElements: true };

test("3. A new person's node shows her photo near the centre of the screen", async () => {
  const { photoPicker } = await launchGraph(buildDataset());
  photoPicker.pickFromLibrary.mockResolvedValue({ status: "picked", imageUris: ["ana.jpg"] });

  await chooseMenuItem("Add person", "New person");
  await typeText("Name", "Ana");
  await typeText("Workplace", "Acme");
  await chooseMenuItem("Add photo", "Choose from library");
  await pressButton("Save");
  await waitForAnimations();

  expect(within(getNode("Ana")).getByLabelText("Photo of Ana", INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(getDistance(getNodePosition("Ana"), CANVAS_CENTER)).toBeLessThan(50);
});

describe("10. Deleting a person with three connections", () => {
  beforeEach(async () => {
    const people = [...ANA_AND_BEN, ...buildPeopleAt({ Cy: [0, 200], Di: [0, -200] })];
    const connections = ["ben", "cy", "di"].map((personId) => buildConnection("ana", personId));
    await launchGraph(buildDataset({ people, connections }));
    await tapPerson("Ana");
    await chooseMenuItem("More", "Delete");
  });

  test("removes her node and its edges", () => {
    expect([getNodeNames(), getDrawnEdges()]).toEqual([["Ben", "Cy", "Di"], []]);
  });

  test("removes her from the other profiles", async () => {
    await tapPerson("Ben");

    expect(screen.getByRole("heading", { name: "Ben" })).toBeOnTheScreen();
    expect(screen.queryByText("Ana")).toBeNull();
  });
});

describe("11. Importing two contacts", () => {
  async function importBothContacts() {
    await chooseMenuItem("Add person", "Import from Contacts");
    await pressByRole("checkbox", /^Maya Ortiz/);
    await pressByRole("checkbox", /^Noor Aziz/);
    await pressButton(/^Import( \d|$)/);
  }

  beforeEach(async () => {
    const { contacts } = await launchGraph(buildDataset());
    contacts.listContacts.mockResolvedValue([
      { id: "C1", name: "Maya Ortiz", company: "Brightline", phone: "555 0142" },
      { id: "C2", name: "Noor Aziz" },
    ]);
    await importBothContacts();
    await waitForAnimations();
  });

  test("creates two people", () => {
    expect(getNodeNames()).toEqual(["Maya Ortiz", "Noor Aziz"]);
  });

  test("adds nobody the second time", async () => {
    await importBothContacts();
    await pressButton("Close");

    expect(getNodeNames()).toEqual(["Maya Ortiz", "Noor Aziz"]);
  });
});
