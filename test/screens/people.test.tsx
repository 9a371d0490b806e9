import { screen } from "@testing-library/react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";

import { pressButton, pressByRole, typeText } from "@test/app";
import { buildConnection, buildDataset, buildNetwork, buildPerson } from "@test/factories";
import { isNodeOnScreen, launchGraph, waitForAnimations } from "@test/graph";
import { launchPeople, selectPeople } from "@test/people";

const DATASET = buildDataset({
  people: [
    buildPerson("Tom", { x: 3000, notes: "Climbs on Tuesdays" }),
    buildPerson("Ben", { x: 100, workplace: "Acme" }),
    buildPerson("Ana", { workplace: "Northwind", photoUris: ["photos/ana.jpg"] }),
  ],
  connections: [buildConnection("ana", "ben")],
});

function getRowLabels() {
  const rows = screen.getAllByRole("button", { name: /^(Ana|Ben|Tom), / });
  return rows.map((row) => row.props.accessibilityLabel);
}

describe("the People list", () => {
  test("is sorted by name, with each workplace and connection count", async () => {
    await launchPeople(DATASET);

    expect(getRowLabels()).toEqual([
      "Ana, Northwind · 1 connection",
      "Ben, Acme · 1 connection",
      "Tom, No connections",
    ]);
  });

  test("ends above a keyboard that is 244 pt higher than the tab bar", async () => {
    await useReanimatedKeyboardAnimation.withImplementation(
      () => ({ height: { get: () => -300 } }),
      () => launchPeople(DATASET),
    );

    expect(screen.getByTestId("keyboard-spacer")).toHaveAnimatedStyle({ height: 244 });
  });

  test("has a heading per workplace in the Workplace tab", async () => {
    await launchPeople(DATASET);

    await pressByRole("tab", "Workplace");

    const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
    expect(headings).toEqual(["People", "Acme", "Northwind", "No workplace"]);
  });

  test("has only people without connections in the Unconnected tab", async () => {
    await launchPeople(DATASET);

    await pressByRole("tab", "Unconnected");

    expect(getRowLabels()).toEqual(["Tom, No connections"]);
  });

  test("shows the text that a search matched", async () => {
    await launchPeople(DATASET);

    await typeText("Search", "TUESDAY");

    expect(getRowLabels()).toEqual(["Tom, Notes: Climbs on Tuesdays"]);
  });

  test("emphasises the match in that text", async () => {
    await launchPeople(DATASET);

    await typeText("Search", "TUESDAY");

    expect(screen.getByText("Tuesday")).toBeOnTheScreen();
  });

  test("brings a located person into view on the Graph", async () => {
    await launchGraph(DATASET);
    await pressButton("Search people");

    await pressButton("Show Tom on the graph");
    await waitForAnimations();

    expect(isNodeOnScreen("Tom")).toBe(true);
  });
});

describe("deleting a selection", () => {
  test("states the count in the confirmation", async () => {
    const { dialogs } = await launchPeople(DATASET);
    await selectPeople("Ana", "Tom");

    await pressButton("Delete");

    expect(dialogs.requestConfirmation.mock.lastCall[0].title).toBe("Delete 2 people?");
  });

  test("keeps the selection when the confirmation is cancelled", async () => {
    const { dialogs } = await launchPeople(DATASET);
    dialogs.requestConfirmation.mockResolvedValue(false);
    await selectPeople("Ana", "Tom");

    await pressButton("Delete");

    expect(screen.getByRole("heading", { name: "2 selected" })).toBeOnTheScreen();
  });

  test("after Select all removes only the search results, with their connections", async () => {
    await launchPeople(DATASET);
    await typeText("Search", "acme");
    await pressButton("Select");
    await pressButton("Select all");

    await pressButton("Delete");
    await pressButton("Clear search");

    expect(getRowLabels()).toEqual(["Ana, Northwind · No connections", "Tom, No connections"]);
  });
});

describe("copying a selection", () => {
  test("can create the target network first", async () => {
    await launchPeople(DATASET);
    await selectPeople("Ana");
    await pressButton("Copy to another network");

    await pressButton("New network");
    await typeText("Name", "Home");
    await pressButton("Save");
    await pressButton("Copy");

    expect(await screen.findByText("1 person copied to “Home”")).toBeOnTheScreen();
  });

  test("selects a new target network among existing ones", async () => {
    const networks = ["Work", "Club"].map((name, order) => buildNetwork(name, { order }));
    await launchPeople({ ...DATASET, networks });
    await selectPeople("Ana");
    await pressButton("Copy to another network");

    await pressButton("New network");
    await typeText("Name", "Home");
    await pressButton("Save");

    expect(screen.getByRole("radio", { name: /^Home/ })).toBeChecked();
  });

  test("creates exactly one copy in the target network after a retry", async () => {
    const networks = ["Work", "Club", "Home"].map((name, order) => buildNetwork(name, { order }));
    const { photoStore, repository } = await launchPeople({ ...DATASET, networks });
    jest.spyOn(photoStore, "writePhoto").mockRejectedValueOnce(new Error("ENOSPC"));
    await selectPeople("Ana");
    await pressButton("Copy to another network");
    await pressByRole("radio", /^Home/);
    await pressButton("Copy");

    await pressButton("Try again");

    const { people } = await repository.loadDataset();
    const copies = people.filter((person) => person.networkId !== "work");
    expect(copies).toMatchObject([{ name: "Ana", networkId: "home" }]);
  });
});
