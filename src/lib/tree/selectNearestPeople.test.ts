import { groupConnectionsByPerson } from "@/lib/model/connections";
import { parseRoles } from "@test/roleConnections";

import { selectNearestPeople } from "./selectNearestPeople";

function createIds(prefix, count) {
  return Array.from({ length: count }, (_, index) => prefix + index);
}

function selectAroundMe(statements, kind = "family", visitedIds) {
  const index = groupConnectionsByPerson(parseRoles(statements));
  return selectNearestPeople(index, kind, { personId: "me", visitedIds });
}

test.each([
  ["family", ["me", "wife", "ex", "inLaw"]],
  ["work", ["me", "boss", "peer"]],
])("the %s tree follows only its own roles, nearest first", (kind, expectedIds) => {
  const statements = "me=wife inLaw>wife me/ex boss^me,peer me-friend friend>child";

  expect(selectAroundMe(statements, kind).personIds).toEqual(expectedIds);
});

test.each([
  [149, []],
  [150, [{ anchorId: "me", personCount: 1 }]],
])("with %i children the hidden branches are %j", (childCount, expectedBranches) => {
  const { branchesByPersonId } = selectAroundMe(`me>${createIds("c", childCount)}`);

  expect([...branchesByPersonId.values()]).toEqual(expectedBranches);
});

test("each role of a person has its own branch, which counts everyone beyond it", () => {
  const { branchesByPersonId } = selectAroundMe(`me>${createIds("c", 149)} c0>a,b a>d c0=e`);

  expect(Object.fromEntries(branchesByPersonId)).toEqual({
    a: { anchorId: "c0", personCount: 3 },
    e: { anchorId: "c0", personCount: 1 },
  });
});

test("a branch of children hangs from both parents", () => {
  const { connections } = selectAroundMe(`me=wife me,wife>${createIds("c", 150)}`);

  expect(connections.filter(({ bId }) => bId === "c148").map(({ aId }) => aId)).toEqual([
    "me",
    "wife",
  ]);
});

test("repeated selections reach each of 400 direct reports", () => {
  const visitedIds = new Set();

  for (let count = 0; count < 3; count++) {
    const { personIds, branchesByPersonId } = selectAroundMe(
      `me^${createIds("r", 400)}`,
      "work",
      visitedIds,
    );
    personIds.filter((id) => !branchesByPersonId.has(id)).forEach((id) => visitedIds.add(id));
  }

  expect(visitedIds.size).toBe(401);
});
