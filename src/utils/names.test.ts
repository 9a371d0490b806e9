import { getInitials, sortByName } from "./names";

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

test("sortByName ignores case and accents", () => {
  const people = [{ name: "Zoe" }, { name: "ben" }, { name: "Álvaro" }];

  expect(sortByName(people).map(({ name }) => name)).toEqual(["Álvaro", "ben", "Zoe"]);
});
