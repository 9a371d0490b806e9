import { getMatchedText } from "./getMatchedText";

const PRIYA = {
  name: "Priya Nair",
  workplace: "Acme",
  phone: "555 0142",
  notes: "Grew up on Große Straße.\nWants to visit São Paulo in May.",
};

test("a name match has no matched text", () => {
  expect(getMatchedText(PRIYA, "priya")).toBeUndefined();
});

test("a phone match returns the phone as it was typed", () => {
  expect(getMatchedText(PRIYA, "5550142")).toBe("555 0142");
});

test("a match in the notes returns only its own line", () => {
  expect(getMatchedText(PRIYA, "sao")).toBe("Notes: Wants to visit São Paulo in May.");
});

test("a match late in a line returns an excerpt that starts just before it", () => {
  expect(getMatchedText(PRIYA, "may")).toBe("Notes: …São Paulo in May.");
});

test("matches in several fields are joined", () => {
  expect(getMatchedText(PRIYA, "priya 0142 acme")).toBe("Acme · 555 0142");
});

test("a match in the workplace returns it with the job title", () => {
  expect(getMatchedText({ ...PRIYA, jobTitle: "Head of product design" }, "acme")).toBe(
    "Head of product design · Acme",
  );
});

test("a match in a group returns the group", () => {
  const groups = [{ id: "choir", name: "Tuesday choir" }];

  expect(getMatchedText({ ...PRIYA, groupIds: ["choir"] }, "choir", groups)).toBe(
    "Group: Tuesday choir",
  );
});

test("a number in the notes is returned as it was typed", () => {
  expect(getMatchedText({ name: "Ben", notes: "Home: 0113 496 0000" }, "01134960000")).toBe(
    "Notes: Home: 0113 496 0000",
  );
});
