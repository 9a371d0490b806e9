import { describeRoleCycle, formatRoleCount } from "./roleTexts";

test.each([
  [1, "child", "1 child"],
  [2, "child", "2 children"],
  [3, "directReport", "3 direct reports"],
])("formatRoleCount(%i, %s) returns %s", (count, relativeRole, expectedText) => {
  expect(formatRoleCount(count, relativeRole)).toBe(expectedText);
});

test.each([
  ["parent", "Ana can't be Ben's parent: Ben is already Ana's ancestor."],
  ["child", "Ana can't be Ben's child: Ana is already Ben's ancestor."],
  ["manager", "Ana can't be Ben's manager: Ben is already above Ana at work."],
  ["directReport", "Ana can't be Ben's direct report: Ana is already above Ben at work."],
])("describeRoleCycle gives the reason for the role %s", (relativeRole, expectedText) => {
  expect(describeRoleCycle("Ana", relativeRole, "Ben")).toBe(expectedText);
});
