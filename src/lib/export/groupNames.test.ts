import * as fc from "fast-check";

import { formatGroupNames, parseGroupNames } from "./groupNames";

test("formatGroupNames quotes only a name that contains the delimiter or a quotation mark", () => {
  const cell = formatGroupNames(["Book club", "Reid, Tam", "A; B", 'The "A" team']);

  expect(cell).toBe('Book club;Reid, Tam;"A; B";"The ""A"" team"');
});

test("parseGroupNames is the inverse of formatGroupNames", () => {
  const nameArbitrary = fc
    .string({ unit: fc.constantFrom(..."a;,|\"' \t\r\n") })
    .map((name) => name.trim() || "a");

  const property = fc.property(fc.array(nameArbitrary), (names) => {
    expect(parseGroupNames(formatGroupNames(names))).toEqual(names);
  });

  fc.assert(property, { seed: 1 });
});
