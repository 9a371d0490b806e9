import { isWithinGraphemeLimit, truncateGraphemes } from "./graphemes";

test("truncateGraphemes keeps a joined emoji whole", () => {
  expect(truncateGraphemes("👩‍👩‍👧abc", 2)).toBe("👩‍👩‍👧a");
});

test("isWithinGraphemeLimit counts an emoji as one character", () => {
  expect(isWithinGraphemeLimit("💼", 1)).toBe(true);
});

test("isWithinGraphemeLimit rejects a text over the limit", () => {
  expect(isWithinGraphemeLimit("💼a", 1)).toBe(false);
});
