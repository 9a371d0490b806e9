import { buildConnection } from "@test/factories";
import { buildPeopleAt, buildScene, drawScene } from "@test/scenes";

/** The centre of the surface is (300, 450). */
function getArrowheads(role, positions = { Ana: [-100, 0], Ben: [100, 0] }) {
  const connections = [buildConnection("ana", "ben", role)];
  const { paths } = drawScene(buildScene({ people: buildPeopleAt(positions), connections }));
  return paths.filter(({ style }) => style.fill).map(({ pathData }) => pathData);
}

test.each([
  ["parent", "ana", "M369 450 358 445 358 455Z"],
  ["manager", "ben", "M231 450 242 455 242 445Z"],
])(
  "the arrowhead of a %s line points away from fromPersonId %s",
  (role, fromPersonId, expectedPath) => {
    expect(getArrowheads({ role, fromPersonId })).toEqual([expectedPath]);
  },
);

test("a line with a symmetric role has no arrowhead", () => {
  expect(getArrowheads({ role: "partner" })).toEqual([]);
});

test("an arrowhead that the name would cover moves below the name", () => {
  const nameBottom = 450 + 50;

  const [pathData] = getArrowheads(
    { role: "parent", fromPersonId: "ana" },
    { Ana: [0, 200], Ben: [0, 0] },
  );

  expect(Number(pathData.split(" ")[1])).toBeGreaterThanOrEqual(nameBottom);
});
