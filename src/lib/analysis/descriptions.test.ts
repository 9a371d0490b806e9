import { describePath, describePerson, formatFirstNames } from "./descriptions";

const PEOPLE = [{ name: "Ana Ruiz" }, { name: "Ben Cole" }, { name: "Cher" }, { name: "김민지" }];

test.each([
  [1, "Ana"],
  [2, "Ana and Ben"],
  [3, "Ana, Ben and Cher"],
  [4, "Ana, Ben and 2 others"],
])("formatFirstNames lists %i people as %j", (personCount, expectedText) => {
  expect(formatFirstNames(PEOPLE.slice(0, personCount))).toBe(expectedText);
});

test.each([
  [1, "Ana knows Ben directly"],
  [2, "Ana knows Ben through 1 person"],
  [3, "Ana knows Ben through 2 people"],
])("describePath describes %i steps as %j", (stepCount, expectedText) => {
  expect(describePath(PEOPLE[0], PEOPLE[1], stepCount)).toBe(expectedText);
});

test("a long first name is truncated in a sentence", () => {
  const text = describePath({ name: "W".repeat(200) }, PEOPLE[1], 1);

  expect(text).toBe(`${"W".repeat(14)}… knows Ben directly`);
});

test("describePerson isolates a right-to-left workplace from the count", () => {
  const text = describePerson({ name: "Layla", workplace: "جامعة" }, 2);

  expect(text).toBe("\u200eجامعة\u200e · 2 connections");
});
