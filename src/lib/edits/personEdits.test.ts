import { buildContent, buildPerson } from "@test/factories";

import { appendPeople, setMe, setPositions } from "./personEdits";

const CONTENT = buildContent({ people: [buildPerson("Ana", { isMe: true }), buildPerson("Ben")] });

function listMarkedIds({ people }) {
  return people.filter(({ isMe }) => isMe).map(({ id }) => id);
}

test.each([NaN, Infinity])("setPositions ignores a coordinate of %d", (y) => {
  expect(setPositions(CONTENT, [{ id: "ana", x: 5, y }])).toBe(CONTENT);
});

test("setPositions does not recreate a deleted person", () => {
  expect(setPositions(CONTENT, [{ id: "zoe", x: 5, y: 6 }])).toBe(CONTENT);
});

test("setMe moves the mark", () => {
  expect(listMarkedIds(setMe(CONTENT, "ben"))).toEqual(["ben"]);
});

test("appendPeople keeps the mark with the person who has it", () => {
  const content = appendPeople(CONTENT, [buildPerson("Zoe", { isMe: true })]);

  expect(listMarkedIds(content)).toEqual(["ana"]);
});
