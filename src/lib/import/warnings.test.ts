import { summarizeWarnings } from "./warnings";

test("thousands of warnings of one kind become one short entry", () => {
  const warnings = Array.from({ length: 2000 }, (_, index) => ({
    kind: "missingName",
    subject: `Row ${index + 1}`,
  }));

  expect(summarizeWarnings(warnings)).toEqual([
    { title: "Skipped: no name", examples: "Row 1, Row 2, Row 3, Row 4, Row 5 and 1,995 more" },
  ]);
});

test("a long subject is abbreviated", () => {
  const [{ examples }] = summarizeWarnings([{ kind: "failedPhoto", subject: "a".repeat(200) }]);

  expect(examples).toBe(`${"a".repeat(48)}…`);
});

test("an Arabic subject does not reorder the list of examples", () => {
  const warnings = ["ليلى", "Ana"].map((subject) => ({ kind: "failedPhoto", subject }));

  const [{ examples }] = summarizeWarnings(warnings);

  expect(examples).toBe("\u200eليلى\u200e, Ana");
});
