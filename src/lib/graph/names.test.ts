import { buildConnection, buildGroup, buildPerson } from "@test/factories";
import { buildEmphasis, buildPeopleAt, buildScene, drawScene } from "@test/scenes";

import { getTextScale } from "./detailLevel";
import { computeFitViewport, computeRevealViewport } from "./fit";
import { areBoundsIntersecting, getDistance } from "./geometry";
import { NAME_METRICS } from "./metrics";
import { generateAddressBook } from "../../../dev/samples/generateAddressBook";
import { generateDataset } from "../../../dev/samples/generateDataset";
import { applyLayout, PHONE_FRAME } from "../../../dev/samples/generatedRecords";
import { generateLongNameNetwork } from "../../../dev/samples/longNames";

const FRAME_WITH_UNDO = { ...PHONE_FRAME, overlayInset: 48 };
const ZOOMS = [0.05, 0.1, 0.2, 0.34, 0.35, 0.5, 1, 4];
/** The height of the toolbar and of a group's card. */
const CARD_INSET = 196;

function listNames({ nodeViews }) {
  return nodeViews.flatMap(({ name }) => name?.text ?? []).sort();
}

function drawPeople(people, zoom) {
  return drawScene(buildScene({ people }), { zoom });
}

function drawOnPhone(records, viewport) {
  return drawScene(buildScene(records), { ...viewport, canvasSize: PHONE_FRAME.size });
}

test.each(ZOOMS)("a name is at least 10 pt at zoom %d", (zoom) => {
  expect(NAME_METRICS.fontSize * getTextScale(zoom)).toBeGreaterThanOrEqual(10);
});

test("with room, a long name wraps and shows whole", () => {
  const drawing = drawPeople(buildPeopleAt({ "Christopher Anderson": [0, 0] }), 1);

  expect(listNames(drawing)).toEqual(["Christopher\nAnderson"]);
});

test("names that would collide use their short forms", () => {
  const people = buildPeopleAt({
    "Anna Montgomery": [-100, 0],
    "Ben Featherstone": [0, 0],
    "Cy Worthingtonshire": [100, 0],
  });

  expect(listNames(drawPeople(people, 0.5))).toEqual(["Anna M.", "Ben F.", "Cy W."]);
});

test("a name moves above its avatar when another avatar is below it", () => {
  const { nodeViews } = drawPeople(buildPeopleAt({ Ana: [0, 0], Ben: [0, 64] }), 1);

  expect(nodeViews.find(({ node }) => node.person.id === "ana").name.bounds.y).toBeLessThan(-28);
});

test("the owner's name uses a short form rather than being truncated before its mark", () => {
  const name = "Maximiliana Wolfeschlegel Featherstonehaugh Montgomery";

  const drawing = drawPeople([buildPerson(name, { x: 0, y: 0, isMe: true })], 1);

  expect(listNames(drawing)).toEqual(["Maximiliana (You)"]);
});

test("the owner is marked You", () => {
  expect(listNames(drawPeople([buildPerson("Ana", { x: 0, y: 0, isMe: true })], 1))).toEqual([
    "Ana (You)",
  ]);
});

test.each([0.1, 0.4])("the owner is named outside a highlight at zoom %d", (zoom) => {
  const people = [
    buildPerson("Ana", { x: 0, y: 0, isMe: true }),
    buildPerson("Ben", { x: 0, y: 900 }),
  ];
  const emphasis = buildEmphasis({ personIds: ["ben"] });

  expect(listNames(drawScene(buildScene({ people, emphasis }), { zoom }))).toContain("Ana (You)");
});

describe("among dots", () => {
  const records = {
    people: buildPeopleAt({ Ana: [0, 0], Ben: [90, 0], Cy: [900, 0] }),
    connections: [buildConnection("ben", "cy")],
  };

  test.each([
    ["of two colliding people, the better connected is named", undefined, ["Ben", "Cy"]],
    [
      "selected people are named even when they collide",
      { selectedPersonIds: ["ana", "ben"] },
      ["Ana", "Ben", "Cy"],
    ],
    ["a dimmed person is not named", buildEmphasis({ personIds: ["ana"] }), ["Ana"]],
  ])("%s", (_name, emphasis, expectedNames) => {
    expect(listNames(drawScene(buildScene({ ...records, emphasis }), { zoom: 0.2 }))).toEqual(
      expectedNames,
    );
  });
});

describe("in a crowded network", () => {
  const dataset = generateDataset({
    personCount: 200,
    connectionCount: 600,
    seed: 1,
    groupCount: 5,
  });
  const scene = buildScene(dataset);

  function listTextBounds({ nodeViews, edgeLabels, groupNames }) {
    return [...nodeViews.flatMap(({ name }) => name ?? []), ...edgeLabels, ...groupNames].map(
      ({ bounds }) => bounds,
    );
  }

  function coversAvatar({ x, y, width, height }, { node, radius }) {
    const nearestPoint = {
      x: Math.min(Math.max(node.x, x), x + width),
      y: Math.min(Math.max(node.y, y), y + height),
    };
    return getDistance(nearestPoint, node) < radius;
  }

  test.each(ZOOMS)("no text covers an avatar at zoom %d", (zoom) => {
    const drawing = drawScene(scene, { zoom });

    const isCovering = (bounds) => drawing.nodeViews.some((view) => coversAvatar(bounds, view));
    expect(listTextBounds(drawing).filter(isCovering)).toEqual([]);
  });

  test.each(ZOOMS)("no two texts overlap at zoom %d", (zoom) => {
    const boxes = listTextBounds(drawScene(scene, { zoom }));

    const isCovered = (box) =>
      boxes.some((other) => other !== box && areBoundsIntersecting(box, other));
    expect(boxes.filter(isCovered)).toEqual([]);
  });

  test.each(ZOOMS)("the owner is named at zoom %d", (zoom) => {
    const people = dataset.people.map((person, index) =>
      index === 199 ? { ...person, isMe: true } : person,
    );

    const drawing = drawScene(buildScene({ ...dataset, people }), {
      x: people[199].x,
      y: people[199].y,
      zoom,
    });

    expect(listNames(drawing)).toContainEqual(expect.stringContaining("You"));
  });
});

describe("after Auto Layout, at 390 × 844,", () => {
  let addressBook;

  beforeAll(async () => {
    addressBook = await applyLayout(generateAddressBook());
  });

  test.each([1, 2, 3, 4, 5, 6])(
    "a fitted network of 30 long names names everyone (seed %d)",
    async (seed) => {
      const records = await applyLayout(generateLongNameNetwork(seed));

      const drawing = drawOnPhone(records, computeFitViewport(records.people, FRAME_WITH_UNDO));

      expect(listNames(drawing)).toHaveLength(30);
    },
  );

  test.each([1, 2, 3])("each fitted group of 30 names everyone (seed %d)", async (seed) => {
    const dataset = generateDataset({
      personCount: 180,
      connectionCount: 400,
      seed,
      groupCount: 6,
    });
    const people = dataset.people.map((person, index) => ({
      ...person,
      groupIds: [dataset.groups[Math.floor(index / 30)].id],
    }));
    const records = await applyLayout({ ...dataset, people });

    for (const { id: groupId } of records.groups) {
      const members = records.people.filter(({ groupIds }) => groupIds[0] === groupId);
      const emphasis = buildEmphasis({ personIds: members.map(({ id }) => id), groupId });
      const viewport = computeRevealViewport(members, {
        ...FRAME_WITH_UNDO,
        bottomInset: CARD_INSET,
      });
      const { nodeViews } = drawOnPhone({ ...records, emphasis }, viewport);

      expect(
        nodeViews.filter(({ node, name }) => name && !node.isDimmed).map(({ name }) => name.text),
      ).toHaveLength(30);
    }
  });

  test.each(["アレクサンダー", "Владимир Петров", "MAXWELL WOODHAMS"])(
    "a group of 30 who are all called %s names everyone above its card",
    async (name) => {
      const people = Array.from({ length: 30 }, (_, index) =>
        buildPerson(`P${index}`, { name, x: index, y: index % 5, groupIds: ["acme"] }),
      );
      const records = await applyLayout({ people, connections: [], groups: [buildGroup("Acme")] });
      const frame = { ...FRAME_WITH_UNDO, bottomInset: CARD_INSET };

      const drawing = drawOnPhone(records, computeRevealViewport(records.people, frame));

      expect(listNames(drawing)).toHaveLength(30);
    },
  );

  test("a fitted address book names its ten largest groups", () => {
    const { groupNames } = drawOnPhone(
      addressBook,
      computeFitViewport(addressBook.people, PHONE_FRAME),
    );

    const expectedNames = addressBook.groups.slice(0, 10).map(({ name }) => name);
    expect(groupNames.map(({ text }) => text)).toEqual(expect.arrayContaining(expectedNames));
  });

  test("a fitted address book names nobody but the owner", () => {
    const { nodeViews } = drawOnPhone(
      addressBook,
      computeFitViewport(addressBook.people, PHONE_FRAME),
    );

    expect(nodeViews.filter(({ node }) => !node.person.isMe)).toHaveLength(0);
  });

  test("a 4,096 px picture of 150 people names everyone", async () => {
    const records = await applyLayout(
      generateDataset({ personCount: 150, connectionCount: 300, seed: 1 }),
    );
    const size = { width: 1365, height: 1365 };
    const viewport = computeFitViewport(records.people, { size, topInset: 0, bottomInset: 0 });

    const drawing = drawScene(buildScene(records), {
      ...viewport,
      canvasSize: size,
      surfaceSize: size,
    });

    expect(listNames(drawing)).toHaveLength(150);
  });
});
