import { buildPerson } from "@test/factories";

import { createLetterSections, createWorkplaceSections } from "./personSections";

function getHeadings({ sectionsByFirstPersonId }) {
  return [...sectionsByFirstPersonId.values()].map(({ name, people }) => [name, people.length]);
}

test("a short list has no letter headings", () => {
  expect(getHeadings(createLetterSections([buildPerson("Ana"), buildPerson("Ben")]))).toEqual([]);
});

test("a long list has a heading per letter, without accents, and # for other characters", () => {
  const benNames = Array.from({ length: 16 }, (_, index) => `Ben ${index}`);
  const people = ["555 0142", "Álvaro", "ana", ...benNames, "🎸 Sam"].map((name) =>
    buildPerson(name),
  );

  expect(getHeadings(createLetterSections(people))).toEqual([
    ["#", 2],
    ["A", 2],
    ["B", 16],
  ]);
});

test("workplaces are sorted, ignore case and accents, and precede people without one", () => {
  const people = [
    buildPerson("Ana"),
    buildPerson("Ben", { workplace: "Northwind" }),
    buildPerson("Cleo", { workplace: "Café Luna" }),
    buildPerson("Dev", { workplace: "cafe luna" }),
  ];

  expect(getHeadings(createWorkplaceSections(people))).toEqual([
    ["Café Luna", 2],
    ["Northwind", 1],
    ["No workplace", 1],
  ]);
});
