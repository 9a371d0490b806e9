import { compareText, getFirstName, getInitials } from "./names";

test.each([
  ["Ana Ruiz", "AR"],
  ["maya de la ortiz", "MO"],
  ["Cher", "C"],
  ["김민지", "김"],
  ["👩‍🚀 Zoe", "👩‍🚀Z"],
  ["Sam Lee (plumber)", "SL"],
  ["555 0142", "5"],
])("getInitials(%j) is %j", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test("getFirstName returns the first word", () => {
  expect(getFirstName("Ana María Ruiz")).toBe("Ana");
});

test("compareText ignores case and accents", () => {
  expect(["Zoe", "ben", "Álvaro"].sort(compareText)).toEqual(["Álvaro", "ben", "Zoe"]);
});
