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
  expect(getMatchedText(PRIYA, "sao")).toBe("Wants to visit São Paulo in May.");
});

test("a match late in a line returns an excerpt that starts just before it", () => {
  expect(getMatchedText(PRIYA, "may")).toBe("…São Paulo in May.");
});

test("matches in several fields are joined", () => {
  expect(getMatchedText(PRIYA, "priya 0142 acme")).toBe("Acme · 555 0142");
});
