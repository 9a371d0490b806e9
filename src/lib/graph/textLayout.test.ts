import { MAX_CONNECTION_LABEL_LENGTH } from "@/lib/model/limits";

import { LABEL_METRICS, NAME_METRICS } from "./metrics";
import { layOutText, truncateLine } from "./textLayout";

test.each([
  ["a short name stays on one line", "Ana Silva", "Ana Silva"],
  ["a long name wraps at a space", "Christopher Anderson", "Christopher\nAnderson"],
  ["a long name wraps after a hyphen", "Oluwaseun Adebayo-Williams", "Oluwaseun\nAdebayo-Williams"],
  ["a line break in a name becomes a space", "Ana\nSilva", "Ana Silva"],
])("%s", (_name, text, expectedText) => {
  expect(layOutText(text, NAME_METRICS).text).toBe(expectedText);
});

test("a word that exceeds a line breaks between graphemes", () => {
  const lines = layOutText("👍🏽".repeat(9), NAME_METRICS).text.split("\n");

  expect(lines).toEqual(["👍🏽".repeat(7), "👍🏽".repeat(2)]);
});

test("a name ends in an ellipsis after three lines", () => {
  const { text } = layOutText("Wolfeschlegel ".repeat(5).trim(), NAME_METRICS);

  expect(text).toBe("Wolfeschlegel\nWolfeschlegel\nWolfeschlegel…");
});

test.each(["W", "김"])("the longest label of %s shows whole", (character) => {
  const label = character.repeat(MAX_CONNECTION_LABEL_LENGTH);

  expect(layOutText(label, LABEL_METRICS).text.replaceAll("\n", "")).toBe(label);
});

test.each([
  ["Anna", "Anna"],
  ["Christopher", "Chri…"],
  ["アレクサンダー", "アレ…"],
])("truncateLine fits %s in 44 pt as %s", (line, expectedText) => {
  expect(truncateLine(line, 13, 44)).toBe(expectedText);
});
