import { mergeDetails } from "./mergeDetails";

const DETAILS = {
  name: "Ana Silva",
  jobTitle: "Designer",
  workplace: "Acme",
  email: "ana@example.com",
  phone: "555 0142",
  address: "12 Elm Row\nLeeds",
  notes: "Climbs",
};

test("an empty field takes the value of the merged person", () => {
  expect(mergeDetails({ name: "Ana Silva" }, DETAILS)).toEqual(DETAILS);
});

test("conflicting values go into the notes, after the notes of both people", () => {
  const merged = { name: "Ana", workplace: "Orbit", phone: "999", address: "York", notes: "Sings" };

  const details = mergeDetails(DETAILS, merged);

  expect(details).toEqual({
    ...DETAILS,
    notes:
      "Climbs\n\nSings\n\nOther name: Ana\nOther workplace: Orbit\nOther phone: 999\nOther address: York",
  });
});

test("a difference in case, spacing or phone punctuation is no conflict", () => {
  const merged = { name: "ANA SILVA", phone: "(555) 01-42", address: "12 Elm Row Leeds" };

  expect(mergeDetails(DETAILS, { ...DETAILS, ...merged })).toEqual(DETAILS);
});

test("words beside an equal phone number are kept", () => {
  const { notes } = mergeDetails(DETAILS, { ...DETAILS, phone: "555 0142 (evenings)" });

  expect(notes).toContain("Other phone: 555 0142 (evenings)");
});

test("a conflicting job title and email go into the notes", () => {
  const { notes } = mergeDetails(DETAILS, { ...DETAILS, jobTitle: "Chef", email: "a@example.org" });

  expect(notes).toBe("Climbs\n\nOther job title: Chef\nOther email: a@example.org");
});

test("a line that both notes have is not repeated", () => {
  const kept = { name: "Ana", notes: "Climbs\nMet in Leeds" };
  const merged = { name: "Ana", notes: "met in  Leeds\nSings\n\nHas a dog" };

  expect(mergeDetails(kept, merged).notes).toBe("Climbs\nMet in Leeds\n\nSings\n\nHas a dog");
});

test("a conflict that the notes already record is not repeated", () => {
  const kept = { name: "Ana", notes: "Other name: Annie" };

  expect(mergeDetails(kept, { name: "Annie" }).notes).toBe("Other name: Annie");
});

test("two people without notes or conflicts give no notes", () => {
  expect(mergeDetails({ name: "Ana" }, { name: "Ana" }).notes).toBeUndefined();
});

test("notes over the limit are not truncated", () => {
  const kept = { name: "Ana", notes: "a".repeat(5000) };
  const merged = { name: "Ana", notes: "b".repeat(5000) };

  expect(mergeDetails(kept, merged).notes).toBe(`${kept.notes}\n\n${merged.notes}`);
});
