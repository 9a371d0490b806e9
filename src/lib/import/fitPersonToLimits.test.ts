import { fitPersonToLimits } from "./fitPersonToLimits";

const LONG_PHONE = "5".repeat(31);

test("an over-long value is truncated and kept whole in the notes", () => {
  expect(fitPersonToLimits({ name: "Ana", phone: LONG_PHONE, notes: "Hi" })).toEqual({
    name: "Ana",
    phone: "5".repeat(30),
    notes: `Hi\nFull phone: ${LONG_PHONE}`,
    warning: { kind: "valueCopiedToNotes", subject: "Ana" },
  });
});

test("a value that does not fit in the notes is reported as truncated", () => {
  const notes = "n".repeat(4990);

  expect(fitPersonToLimits({ name: "Ana", phone: LONG_PHONE, notes })).toMatchObject({
    notes,
    warning: { kind: "truncatedValue" },
  });
});

test("over-long notes are truncated", () => {
  expect(fitPersonToLimits({ name: "Ana", notes: "n".repeat(5001) }).notes).toHaveLength(5000);
});

test("a limit counts graphemes", () => {
  const person = { name: "👩‍👩‍👧".repeat(200) };

  expect(fitPersonToLimits(person)).toEqual(person);
});
