import { buildPerson } from "@test/factories";

import { createLetterSections, createWorkplaceSections } from "./personSections";

function getHeadings({ sectionsByFirstPersonId }) {
  return [...sectionsByFirstPersonId.values()].map(({ name, people }) => [name, people.length]);
}

test("a short list has no letter headings", () => {
  expect(getHeadings(createLetterSections([buildPerson("Ana"), buildPerson("Ben")]))).toEqual([]);
});

function getLetterHeadings(...names) {
  const benNames = Array.from({ length: 20 }, (_, index) => `Ben ${index}`);
  return getHeadings(
    createLetterSections([...names, ...benNames].map((name) => buildPerson(name))),
  );
}

function getWorkplaceHeadings(...workplaces) {
  const people = workplaces.map((workplace, index) =>
    buildPerson(`Person ${index}`, { workplace }),
  );
  return getHeadings(createWorkplaceSections(people));
}

test("a long list has a heading for each letter", () => {
  expect(getLetterHeadings("Ana")).toEqual([
    ["A", 1],
    ["B", 20],
  ]);
});

test("a letter heading ignores case and accents", () => {
  expect(getLetterHeadings("Álvaro", "ana")).toContainEqual(["A", 2]);
});

test("names that start with no letter are under #", () => {
  expect(getLetterHeadings("555 0142", "🎸 Sam")).toContainEqual(["#", 2]);
});

test("workplaces are sorted", () => {
  expect(getWorkplaceHeadings("Northwind", "Acme")).toEqual([
    ["Acme", 1],
    ["Northwind", 1],
  ]);
});

test("spellings of one workplace share a heading", () => {
  expect(getWorkplaceHeadings("Café Luna", "cafe luna ltd")).toEqual([["Café Luna", 2]]);
});

test("people without a workplace come last", () => {
  expect(getWorkplaceHeadings(undefined, "Zenith")).toEqual([
    ["Zenith", 1],
    ["No workplace", 1],
  ]);
});
