import { formatInlineName, formatNameList } from "./nameList";

test.each([
  [1, "Ana"],
  [2, "Ana and Ben"],
  [3, "Ana, Ben and Cher"],
  [4, "Ana, Ben and 2 others"],
])("formatNameList lists %i names as %j", (nameCount, expectedText) => {
  expect(formatNameList(["Ana", "Ben", "Cher", "김민지"].slice(0, nameCount))).toBe(expectedText);
});

test("formatInlineName truncates a long name", () => {
  expect(formatInlineName("W".repeat(200))).toBe(`${"W".repeat(24)}…`);
});
