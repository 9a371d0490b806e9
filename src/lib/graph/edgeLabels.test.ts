import { buildConnection } from "@test/factories";
import { buildPeopleAt, buildScene, drawScene } from "@test/scenes";

import { getBoundsCenter } from "./geometry";

function drawLabels(positions, label = "mentor", options = {}) {
  const connections = [buildConnection("ana", "ben", { label })];
  return drawScene(buildScene({ people: buildPeopleAt(positions), connections }), options)
    .edgeLabels;
}

test("a label is at the midpoint of a free line", () => {
  const [{ bounds }] = drawLabels({ Ana: [0, 0], Ben: [200, 0] });

  expect(getBoundsCenter(bounds)).toEqual({ x: expect.closeTo(100), y: 0 });
});

test("a label slides along its line past an avatar at the midpoint", () => {
  const [{ bounds }] = drawLabels({ Ana: [-200, 0], Ben: [200, 0], Cy: [0, 0] });

  expect(getBoundsCenter(bounds)).toEqual({ x: expect.closeTo(80), y: 0 });
});

test("a long label wraps and shows whole", () => {
  const [{ text }] = drawLabels({ Ana: [-200, 0], Ben: [200, 0] }, "shared a flat at university");

  expect(text).toBe("shared a flat at\nuniversity");
});

test("a label without a free position appears after zooming in", () => {
  const positions = { Ana: [-55, 0], Ben: [55, 0] };

  const counts = [1, 4].map((zoom) => drawLabels(positions, "old schoolmate", { zoom }).length);

  expect(counts).toEqual([0, 1]);
});
