import { personDetailsSchema } from "./personSchema";

const FIELD_LIMITS = [
  ["name", 200],
  ["workplace", 200],
  ["phone", 30],
  ["address", 500],
  ["notes", 5000],
];

function isValidPerson(fields) {
  return personDetailsSchema.safeParse({ name: "Ana", ...fields }).success;
}

test.each(FIELD_LIMITS)("%s accepts %i graphemes", (field, maxLength) => {
  expect(isValidPerson({ [field]: "🙂".repeat(maxLength) })).toBe(true);
});

test.each(FIELD_LIMITS)("%s rejects more than %i graphemes", (field, maxLength) => {
  expect(isValidPerson({ [field]: "a".repeat(maxLength + 1) })).toBe(false);
});

test("a name of only spaces is rejected", () => {
  expect(isValidPerson({ name: "   " })).toBe(false);
});

test("a blank optional field becomes undefined", () => {
  expect(personDetailsSchema.parse({ name: "Ana", workplace: " " }).workplace).toBeUndefined();
});

test("NUL characters are removed", () => {
  expect(personDetailsSchema.parse({ name: "A\0na" }).name).toBe("Ana");
});
