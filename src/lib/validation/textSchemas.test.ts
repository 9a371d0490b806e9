import { createNameSchema, createOptionalTextSchema } from "./textSchemas";

const nameSchema = createNameSchema(200);

function getErrorMessages(name) {
  return nameSchema.safeParse(name).error?.issues.map(({ message }) => message);
}

test.each([
  ["a zero-width space", "\u200B"],
  ["joiners between spaces", "\u200D \u200C \u2060"],
  ["direction marks", "\u200E\u202B\u2069"],
  ["a soft hyphen", "\u00AD"],
  ["a Hangul filler", "\u3164"],
  ["a blank Braille cell", "\u2800"],
  ["a variation selector", "\uFE0F"],
  ["a control character", "\u0007"],
])("a name of only %s is refused", (_description, name) => {
  expect(getErrorMessages(name)).toEqual(["Enter a name."]);
});

test.each(["علی\u200Cرضا", "👩‍👩‍👧", "❤️"])("the name %s keeps its invisible characters", (name) => {
  expect(nameSchema.parse(name)).toBe(name);
});

test("an optional text of only a zero-width space parses to undefined", () => {
  expect(createOptionalTextSchema(200).parse("\u200B")).toBeUndefined();
});

test("a name of one letter with a million combining marks is refused", () => {
  expect(getErrorMessages(`a${"\u0301".repeat(1e6)}`)).toEqual(["Use 200 characters or fewer."]);
});
