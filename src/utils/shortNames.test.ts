import { createShortNames } from "./shortNames";

test.each([
  [
    ["Anna Moss", "Ben Reed"],
    ["Anna", "Ben"],
  ],
  [
    ["Anna Moss", "Anna Smith"],
    ["Anna M.", "Anna S."],
  ],
  [
    ["Anna Moss", "Anna Mills"],
    ["Anna Moss", "Anna Mills"],
  ],
  [
    ["Anna", "Anna Moss"],
    ["Anna", "Anna M."],
  ],
  [
    ["Dr. Patel", "Aunt May"],
    ["Dr. Patel", "Aunt May"],
  ],
  [
    ["Silva, Ana", "🚀 Zoe Fox", "J R Hartley"],
    ["Silva, Ana", "🚀 Zoe Fox", "J R Hartley"],
  ],
])("%j have the short names %j", (names, expectedNames) => {
  const shortNames = createShortNames(names.map((name) => ({ id: name, name })));

  expect([...shortNames.values()]).toEqual(expectedNames);
});
