import { joinNameParts } from "./joinNameParts";

test.each([
  ["하은", "최", "최하은"],
  ["小明", "王", "王小明"],
  ["さくら", "佐々木", "佐々木さくら"],
  ["ジョン", "スミス", "ジョン スミス"],
  ["Amy", "王", "Amy 王"],
  ["Ana", "", "Ana"],
])("the given name %s and the family name %s give %s", (givenName, familyName, expectedName) => {
  expect(joinNameParts({ givenName, familyName })).toBe(expectedName);
});
