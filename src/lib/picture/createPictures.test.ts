import { getFullName } from "@/lib/graph/names";
import { BUILT_IN_TYPES } from "@/lib/model/defaults";
import { runInSlices } from "@/utils/tasks";
import {
  buildConnection,
  buildContent,
  buildGroup,
  buildNetwork,
  buildPerson,
} from "@test/factories";

import { createNetworkPicture } from "./createPictures";
import { computePictureLayout } from "./pictureLayout";

const typesById = Object.fromEntries(BUILT_IN_TYPES.map((type) => [type.id, type]));

function createPicture(records, network = buildNetwork()) {
  const input = { ...buildContent(records), typesById, colorScheme: "dark", isFiltered: false };
  return runInSlices(createNetworkPicture(network, input));
}

function buildPeople(personCount, getPosition) {
  return Array.from({ length: personCount }, (_, index) =>
    buildPerson(`Wilhelmina Featherstonehaugh ${index}`, getPosition(index)),
  );
}

function createGrid(spacing) {
  return (index) => ({ x: (index % 12) * spacing, y: Math.floor(index / 12) * spacing });
}

function listNames({ figure }) {
  return figure.drawing.nodeViews.map(({ name }) => name?.text.replaceAll("\n", " ")).sort();
}

const labeledPair = {
  people: [buildPerson("Ana"), buildPerson("Ben", { x: 100 })],
  connections: [buildConnection("ana", "ben", { label: "Neighbours" })],
};

test.each([
  ["close together", createGrid(80)],
  ["at one position", () => ({ x: 5, y: 5 })],
  ["far apart", createGrid(9000)],
  ["with one far away", (index) => (index === 0 ? { x: 1e6, y: 0 } : createGrid(90)(index))],
])("150 people %s all have their full name", async (_description, getPosition) => {
  const people = buildPeople(150, getPosition);

  const picture = await createPicture({ people });

  expect(listNames(picture)).toEqual(people.map(getFullName).sort());
});

test("151 people are drawn as the overview", async () => {
  const { figure } = await createPicture({ people: buildPeople(151, createGrid(80)) });

  expect(figure.drawing.hasAvatars).toBe(false);
});

test("two distant people are drawn near each other", async () => {
  const people = [buildPerson("Ana"), buildPerson("Ben", { x: 3000 })];

  const { figure } = await createPicture({ people });

  expect(figure.size.width).toBeLessThan(400);
});

test("the user has their name instead of You", async () => {
  const picture = await createPicture({ people: [buildPerson("Ana Silva", { isMe: true })] });

  expect(listNames(picture)).toEqual(["Ana Silva"]);
});

test("a label that does not fit between two people moves them apart", async () => {
  const { figure } = await createPicture(labeledPair);

  expect(figure.drawing.edgeLabels).toMatchObject([{ text: "Neighbours" }]);
});

test("labels that the Graph hides are left out", async () => {
  const { figure } = await createPicture(labeledPair, buildNetwork("Work", { showLabels: false }));

  expect(figure.drawing.edgeLabels).toEqual([]);
});

test("the legend lists only what is drawn", async () => {
  const { legend } = await createPicture({
    people: [buildPerson("Ana", { groupIds: ["choir"] }), buildPerson("Ben", { x: 150 })],
    connections: [
      buildConnection("ana", "ben", {
        typeId: "family",
        strength: "weak",
        role: "parent",
        fromPersonId: "ana",
      }),
    ],
    groups: [buildGroup("Choir"), buildGroup("Empty")],
  });

  expect(legend.map(({ label }) => label)).toEqual(["Family", "Weak", "Parent to child", "Choir"]);
});

test.each([2, 2.625, 3, 4])(
  "a large picture is 4,096 pixels long at a pixel ratio of %d",
  async (pixelRatio) => {
    const picture = await createPicture({ people: buildPeople(150, createGrid(150)) });

    const { pixelSize, viewSize } = computePictureLayout(picture, pixelRatio);

    expect(Math.max(pixelSize.width, pixelSize.height)).toBe(4096);
    expect(Math.max(viewSize.width, viewSize.height) * pixelRatio).toBeCloseTo(4096);
  },
);
