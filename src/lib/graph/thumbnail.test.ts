import { buildConnection, buildPerson } from "@test/factories";

import { createThumbnail } from "./thumbnail";

const SIZE = { width: 60, height: 40 };

test("a single person is drawn at the centre", () => {
  const ana = buildPerson("Ana", { x: 900, y: -300 });

  expect(createThumbnail([ana], [], { ana }, SIZE).dotPath).toBe("M30.0 20.0h0.01");
});

test("a wide network is scaled to the padded size", () => {
  const ana = buildPerson("Ana");
  const ben = buildPerson("Ben", { x: 5000, y: 5000 });

  const { linePaths } = createThumbnail(
    [ana, ben],
    [buildConnection("ana", "ben")],
    { ana, ben },
    SIZE,
  );

  expect(linePaths).toEqual([{ typeId: "personal", path: "M3.0 3.0L57.0 37.0" }]);
});

test("a large network is sampled", () => {
  const people = Array.from({ length: 5000 }, (_, x) => buildPerson(`Person ${x}`, { x }));

  const { dotPath } = createThumbnail(people, [], {}, SIZE);

  expect(dotPath.match(/M/g)).toHaveLength(90);
});
