import { computeTreeViewport } from "./treeViewport";

const CANVAS_SIZE = { width: 416, height: 616 };

test.each([
  [
    "a high, narrow tree is shown at full size",
    [300, 3000],
    [50, 700],
    { x: 150, y: 700, zoom: 1 },
  ],
  ["a tree that fits is centred", [400, 300], [50, 20], { x: 200, y: 150, zoom: 1 }],
  ["a small tree is enlarged to at most 1.25", [100, 100], [50, 20], { x: 50, y: 50, zoom: 1.25 }],
  [
    "a large tree is readable around its focus",
    [2000, 3000],
    [900, 700],
    { x: 900, y: 700, zoom: 0.75 },
  ],
  [
    "a focus in a corner leaves no empty area",
    [2000, 3000],
    [50, 20],
    { x: 208 / 0.75 - 8, y: 308 / 0.75 - 8, zoom: 0.75 },
  ],
])("%s", (_description, [width, height], [x, y], expectedViewport) => {
  const layout = { width, height, cards: [{ personId: "me", x, y }] };

  expect(computeTreeViewport(layout, "me", CANVAS_SIZE)).toEqual(expectedViewport);
});
