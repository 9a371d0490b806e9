import { buildConnection } from "@test/factories";
import { buildEmphasis, buildPeopleAt, buildScene } from "@test/scenes";

import { getMarkerBounds, selectMarkerNodes } from "./markers";
import { generateDataset } from "../../../dev/samples/generateDataset";

const RECORDS = {
  people: buildPeopleAt({ Ana: [0, 0], Ben: [90, 0], Cy: [900, 0] }),
  connections: [buildConnection("ben", "cy")],
};

function getMarkerNames(records) {
  const markerNodes = selectMarkerNodes(buildScene(records).rankedNodes, 0.2);
  return markerNodes.map((node) => node.person.name).sort();
}

function areOverlapping(first, second) {
  return (
    Math.max(first.x, second.x) < Math.min(first.x + first.width, second.x + second.width) &&
    Math.max(first.y, second.y) < Math.min(first.y + first.height, second.y + second.height)
  );
}

test("of two colliding nodes, the one with the higher degree is a marker", () => {
  expect(getMarkerNames(RECORDS)).toEqual(["Ben", "Cy"]);
});

test("ringed nodes are markers even when they collide", () => {
  const emphasis = { ringedPersonIds: ["ana", "ben"] };

  expect(getMarkerNames({ ...RECORDS, emphasis })).toEqual(["Ana", "Ben", "Cy"]);
});

test("a dimmed node is never a marker", () => {
  const emphasis = buildEmphasis({ personIds: ["ana"] });

  expect(getMarkerNames({ ...RECORDS, emphasis })).toEqual(["Ana"]);
});

test.each([0.1, 0.45])("no two markers overlap at zoom %d", (zoom) => {
  const scene = buildScene(generateDataset({ personCount: 200, connectionCount: 600, seed: 1 }));

  const markerNodes = selectMarkerNodes(scene.rankedNodes, zoom);

  const boxes = markerNodes.map((node) => getMarkerBounds(node, zoom));
  const isCovered = (box) => boxes.some((other) => other !== box && areOverlapping(box, other));
  expect(boxes.filter(isCovered)).toEqual([]);
});
