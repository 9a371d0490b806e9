import { describePath, formatFirstNames } from "./descriptions";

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
