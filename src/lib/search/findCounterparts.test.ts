import { buildContent, buildPerson } from "@test/factories";

import { findCounterparts } from "./findCounterparts";

const MEI = buildPerson("Mei Chen", {
  phone: "07700 900123",
  email: "mei@example.com",
  sourceContactId: "C1",
});

function findAmong(otherPerson) {
  return findCounterparts(MEI, [buildContent({ people: [otherPerson] })]);
}

test.each([
  ["the same contact under another name", buildPerson("Mum", { sourceContactId: "C1" })],
  ["the same name and phone", buildPerson("mei chen", { phone: "+44 7700 900123" })],
  [
    "the same name and email",
    buildPerson("Mei Chen", { phone: "555 0142", email: "Mei@example.com" }),
  ],
])("%s is the same person", (_description, otherPerson) => {
  expect(findAmong(otherPerson)).toEqual([otherPerson]);
});

test.each([
  ["only the same name", buildPerson("Mei Chen")],
  ["only the same phone", buildPerson("Wei Chen", { phone: "07700 900123" })],
])("%s is another person", (_description, otherPerson) => {
  expect(findAmong(otherPerson)).toEqual([]);
});
