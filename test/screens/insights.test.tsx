import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, chooseMenuItem, pressButton, typeText } from "@test/app";
import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import { getNodeNames, launchGraph, tapPerson, waitForAnimations } from "@test/graph";

const PEOPLE = [
  buildPerson("Ana", { x: -100, workplace: "Acme" }),
  buildPerson("Ben", { y: -100, workplace: "Acme Ltd" }),
  buildPerson("Cleo", { y: 100, workplace: "Acme" }),
  buildPerson("Dev", { x: 100, address: "1 Elm Row" }),
  buildPerson("Tom", { y: 220, address: "1 Elm Row" }),
];

async function openInsights(records = {}) {
  const { repository } = await launchGraph(buildDataset({ people: PEOPLE, ...records }));
  await chooseMenuItem("More", "Insights");
  return repository;
}

/** Waits until the next press no longer counts as part of a double tap. */
async function saveAll() {
  await pressButton("Save all 2 groups");
  await advanceTime(400);
}

test("Insights shows its progress before the analysis starts", async () => {
  await launchGraph(buildDataset({ people: PEOPLE }));
  await pressButton("More");

  await fireEvent.press(screen.getByRole("menuitem", { name: "Insights" }));

  expect(screen.getByRole("progressbar", { name: "Finding groups…" })).toBeOnTheScreen();
});

describe("suggested groups", () => {
  test("are highlighted on the Graph", async () => {
    await openInsights();

    await pressButton(/^Acme/);

    expect(screen.getByText("A suggested group of 3 people")).toBeOnTheScreen();
  });

  test("Save stores one group with its members", async () => {
    const repository = await openInsights();

    await pressButton("Save Acme");

    const { groups, people } = await repository.loadDataset();
    expect(groups).toMatchObject([{ name: "Acme" }]);
    expect(people.map(({ groupIds }) => groupIds.length)).toEqual([1, 1, 1, 0, 0]);
  });

  test("Save all leaves nothing to suggest", async () => {
    await openInsights();

    await saveAll();

    expect(screen.getByText("No more groups to suggest.")).toBeOnTheScreen();
  });

  test("one Undo reverts Save all", async () => {
    const repository = await openInsights();
    await saveAll();

    await pressButton("Undo");

    expect(await repository.loadDataset()).toMatchObject({ groups: [], people: PEOPLE });
  });

  test("the second tap of a double tap does not save the next row", async () => {
    const repository = await openInsights();
    await fireEvent.press(screen.getByRole("button", { name: "Save Acme" }));

    await pressButton("Save Dev's household");

    expect((await repository.loadDataset()).groups).toHaveLength(1);
  });

  test("Arrange is not offered before a group is saved", async () => {
    await openInsights();

    expect(screen.queryByRole("button", { name: "Arrange" })).toBeNull();
  });

  test("Arrange applies Auto Layout and returns to the Graph", async () => {
    await openInsights();
    await saveAll();

    await pressButton("Arrange");
    await waitForAnimations();

    expect(screen.getByText("Layout applied")).toBeOnTheScreen();
    expect(getNodeNames()).toContain("Ana");
  });
});

describe("the card of a highlighted community", () => {
  async function openProfileOfNamesake() {
    await openInsights({
      people: ["Ana", "Ben", "Cleo"].map((name, index) => buildPerson(name, { x: 120 * index })),
      connections: [buildConnection("ben", "ana"), buildConnection("ben", "cleo")],
    });
    await pressButton(/^Around Ben/);
    await waitForAnimations();
    await tapPerson("Ben");
  }

  test("follows the new name of the person that it is named after", async () => {
    await openProfileOfNamesake();

    await pressButton("Edit");
    await typeText("Name", "Benedict");
    await pressButton("Save");
    await pressButton("Back");

    expect(screen.getByText("Around Benedict")).toBeOnTheScreen();
  });

  test("is named after another member once that person is deleted", async () => {
    await openProfileOfNamesake();

    await chooseMenuItem("More", "Delete");

    expect(screen.getByText("Around Ana")).toBeOnTheScreen();
  });
});

describe("suggested pairs", () => {
  const connections = ["ana", "dev"].flatMap((id) => [
    buildConnection(id, "ben"),
    buildConnection(id, "cleo"),
  ]);

  test("use names that tell people apart", async () => {
    const names = ["Anna Moss", "Dr. Patel", "Dr. Shah", "Anna Reed", "Tom"];
    const people = PEOPLE.map((person, index) => ({ ...person, name: names[index] }));

    await openInsights({ people, connections });

    expect(screen.getByText("Anna M. and Anna R.")).toBeOnTheScreen();
    expect(screen.getByText("Both know Dr. Patel and Dr. Shah")).toBeOnTheScreen();
  });

  test("disappear once the two people are connected", async () => {
    await openInsights({ connections });

    await pressButton("Connect Ana and Dev");
    await pressButton("Save");

    expect(screen.queryByRole("button", { name: "Connect Ana and Dev" })).toBeNull();
  });
});
