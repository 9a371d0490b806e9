import { remapEndpoints } from "./connections";
import { createConnectionRole, getRelativeRole, RELATIVE_ROLES } from "./roles";

test("a child is stored as a parent role from the other person", () => {
  expect(createConnectionRole("child", "elena", "rosa")).toEqual({
    role: "parent",
    fromPersonId: "rosa",
  });
});

test("a partner role has no direction", () => {
  expect(createConnectionRole("partner", "luis", "rosa")).toEqual({ role: "partner" });
});

test.each(Object.keys(RELATIVE_ROLES))("%s reads back from each side", (relativeRole) => {
  const connection = createConnectionRole(relativeRole, "ana", "ben");

  expect(getRelativeRole(connection, "ana")).toBe(relativeRole);
  expect(getRelativeRole(connection, "ben")).toBe(RELATIVE_ROLES[relativeRole].inverse);
});

test("remapEndpoints keeps the direction", () => {
  const connection = { aId: "ana", bId: "ben", role: "manager", fromPersonId: "ben" };

  const remapped = remapEndpoints(connection, (personId) => personId.toUpperCase());

  expect(remapped).toEqual({ aId: "ANA", bId: "BEN", role: "manager", fromPersonId: "BEN" });
});
