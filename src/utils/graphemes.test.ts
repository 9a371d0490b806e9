import { isWithinGraphemeLimit, truncateGraphemes } from "./graphemes";

test("truncateGraphemes keeps a joined emoji whole", () => {
  expect(truncateGraphemes("👩‍👩‍👧abc", 2)).toBe("👩‍👩‍👧a");
});

test.each([
  ["Zoë Lee", "Zoë"],
  ["Zoe\u0308 Lee", "Zoe\u0308"],
  ["a\r\nbc", "a\r\nb"],
])("truncateGraphemes keeps three characters of %j", (text, expectedText) => {
  expect(truncateGraphemes(text, 3)).toBe(expectedText);
});

test("isWithinGraphemeLimit counts an emoji as one character", () => {
  expect(isWithinGraphemeLimit("💼", 1)).toBe(true);
});

test("isWithinGraphemeLimit rejects a text over the limit", () => {
  expect(isWithinGraphemeLimit("💼a", 1)).toBe(false);
});

test("isWithinGraphemeLimit accepts the longest emoji at each position", () => {
  expect(isWithinGraphemeLimit("👩🏽‍❤️‍💋‍👨🏿".repeat(200), 200)).toBe(true);
});

test.each([
  [31, true],
  [32, false],
])("isWithinGraphemeLimit for a letter with %i combining marks is %s", (markCount, expected) => {
  expect(isWithinGraphemeLimit(`a${"\u0301".repeat(markCount)}`, 1)).toBe(expected);
});

test("truncateGraphemes does not split a surrogate pair at the size bound", () => {
  const variationSelector = "\u{E0100}";

  const text = truncateGraphemes(`a${variationSelector.repeat(100)}`, 1);

  expect(text).toBe(`a${variationSelector.repeat(15)}`);
});
