import { screen } from "@testing-library/react-native";

import { advanceTime, launchApp, pressButton, typeText } from "@test/app";
import { buildDataset, buildNetwork, buildPerson } from "@test/factories";

const MEI = { jobTitle: "Designer", workplace: "Globex", phone: "555 0142" };
const DATASET = buildDataset({
  networks: [
    buildNetwork("Work"),
    buildNetwork("Family", { order: 1, icon: "🏠" }),
    buildNetwork("Band", { order: 2, icon: "🎸" }),
  ],
  people: [
    buildPerson("Mei", MEI),
    buildPerson("Tom", { workplace: "Acme" }),
    buildPerson("Mei", { ...MEI, id: "family-mei", networkId: "family", jobTitle: undefined }),
  ],
});

async function searchNetworks(query) {
  await launchApp(DATASET);
  await pressButton("Search all networks");
  await typeText("Search", query);
  await advanceTime(50);
}

test("results are listed under the networks that have them", async () => {
  await searchNetworks("globex");

  const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
  expect(headings).toEqual(["Search", "💼 Work", "🏠 Family"]);
});

test("a query without a match says so", async () => {
  await searchNetworks("initech");

  expect(screen.getByText("Nobody found")).toBeOnTheScreen();
});

test("Back from a Profile returns to the results", async () => {
  await searchNetworks("acme");
  await pressButton("Tom, Acme");

  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Tom, Acme" })).toBeOnTheScreen();
});

test("a result opens its network's Graph with the person highlighted", async () => {
  await searchNetworks("acme");

  await pressButton("Show Tom on the graph");

  expect(screen.getByRole("button", { name: "Tom, Acme · No connections" })).toBeOnTheScreen();
});

test("Back from the Graph returns to the results", async () => {
  await searchNetworks("acme");
  await pressButton("Show Tom on the graph");

  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Tom, Acme" })).toBeOnTheScreen();
});

test("Also in opens the same person's Profile in the other network", async () => {
  await searchNetworks("designer");
  await pressButton("Mei, Designer · Globex");

  await pressButton("Also in Family");

  expect(screen.getByRole("button", { name: "Also in Work" })).toBeOnTheScreen();
});
