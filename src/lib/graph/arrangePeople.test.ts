import { buildPerson } from "@test/factories";
import { getSameGroupNeighborRatio } from "@test/layoutQuality";

import { arrangePeople } from "./arrangePeople";

test("arrangePeople puts a person in the first of their groups", async () => {
  const groupIndexes = Array.from({ length: 60 }, (_, index) => index % 3);
  const people = groupIndexes.map((groupIndex, index) =>
    buildPerson(`Person ${index}`, { groupIds: [`first-${groupIndex}`, `second-${index % 4}`] }),
  );

  const positions = await arrangePeople(people, [], {});

  expect(getSameGroupNeighborRatio(positions, groupIndexes)).toBe(1);
});
