import { buildConnection, buildPerson } from "@test/factories";

import { DOT_SEGMENT } from "./svgPath";
import { createThumbnail, THUMBNAIL_SIZE } from "./thumbnail";

const { width, height } = THUMBNAIL_SIZE;

test("a single person is drawn at the centre", () => {
  const ana = buildPerson("Ana", { x: 900, y: -300 });

  const { dotPath } = createThumbnail([ana], [], { ana });

  expect(dotPath).toBe(`M${width / 2} ${height / 2}${DOT_SEGMENT}`);
});

test("distant people are scaled to 3 pt inside the border", () => {
  const ana = buildPerson("Ana");
  const ben = buildPerson("Ben", { x: 5000, y: 5000 });

  const { linePaths } = createThumbnail([ana, ben], [buildConnection("ana", "ben")], { ana, ben });

  expect(linePaths).toEqual([{ typeId: "personal", path: `M3 3L${width - 3} ${height - 3}` }]);
});

test("a large network is sampled down to 90 dots", () => {
  const people = Array.from({ length: 5000 }, (_, x) => buildPerson(`Person ${x}`, { x }));

  const { dotPath } = createThumbnail(people, [], {});

  expect(dotPath.match(/M/g)).toHaveLength(90);
});
