import { buildPerson } from "@test/factories";

import { splitCardName } from "./describeTree";

test.each([
  ["Cher", ["Cher", ""]],
  ["Ana de la Cruz", ["Ana", "de la Cruz"]],
  ["Aunt May", ["Aunt", "May"]],
  ["Dr. Ana Silva", ["Dr. Ana", "Silva"]],
])("the card of %s has the lines %j", (name, expectedLines) => {
  expect(splitCardName(buildPerson(name))).toEqual(expectedLines);
});
