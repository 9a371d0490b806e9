import { buildPerson } from "@test/factories";

import { rankMergeCandidates } from "./rankMergeCandidates";

const ANA = buildPerson("Ana Silva", { id: "kept", phone: "020 7946 0958" });

test.each([
  ["ANA SÍLVA", "+44 20 7946 0958", "Same name and phone"],
  ["Ana", "02079460958", "Similar name, same phone"],
  ["Silva, Ana", undefined, "Same name"],
  ["Ana S.", undefined, "Similar name"],
  ["Ana Maria Silva", undefined, "Similar name"],
  ["Mum", "020 7946 0958", "Same phone"],
  ["Ana Ruiz", undefined, undefined],
  ["Ana Adams", undefined, undefined],
  ["Ana A.", undefined, undefined],
  ["Reception", "958", undefined],
])("%s with the phone %s has the reason %s", (name, phone, expectedReason) => {
  const candidate = buildPerson(name, { phone });

  const { reasonsByPersonId } = rankMergeCandidates(ANA, [candidate]);

  expect(reasonsByPersonId.get(candidate.id)).toBe(expectedReason);
});

test("an initial that also starts the surname matches the given name", () => {
  const candidate = buildPerson("S. Silva");

  const { reasonsByPersonId } = rankMergeCandidates(buildPerson("Silva, Sara"), [candidate]);

  expect(reasonsByPersonId.get(candidate.id)).toBe("Similar name");
});

test("an email that differs only in case is the same email", () => {
  const candidate = buildPerson("Mum", { email: "ANA@example.com" });

  const { reasonsByPersonId } = rankMergeCandidates({ ...ANA, email: "ana@example.com" }, [
    candidate,
  ]);

  expect(reasonsByPersonId.get(candidate.id)).toBe("Same email");
});

test("two missing phones do not count as the same phone", () => {
  const { reasonsByPersonId } = rankMergeCandidates(buildPerson("Ana"), [buildPerson("Ben")]);

  expect(reasonsByPersonId.size).toBe(0);
});

test("the most likely duplicate comes first, and the other people keep their order", () => {
  const candidates = ["Abe", "Ana", "Ana Silva", "Ben"].map((name) => buildPerson(name));

  const { people } = rankMergeCandidates(ANA, candidates);

  expect(people.map(({ name }) => name)).toEqual(["Ana Silva", "Ana", "Abe", "Ben"]);
});

test("a person is not a candidate for their own merge", () => {
  expect(rankMergeCandidates(ANA, [ANA]).people).toEqual([]);
});
