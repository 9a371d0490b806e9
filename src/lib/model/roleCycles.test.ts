import { createRoleAcceptor } from "./roleCycles";

function buildRole(role, fromPersonId, toPersonId) {
  return { aId: toPersonId, bId: fromPersonId, role, fromPersonId };
}

const ANCESTRY = [buildRole("parent", "ana", "ben"), buildRole("parent", "ben", "cleo")];

test("a grandchild cannot become a parent of their grandparent", () => {
  expect(createRoleAcceptor(ANCESTRY)(buildRole("parent", "cleo", "ana"))).toBe(false);
});

test("a grandchild can manage their grandparent", () => {
  expect(createRoleAcceptor(ANCESTRY)(buildRole("manager", "cleo", "ana"))).toBe(true);
});

test("a second path in the same direction is no cycle", () => {
  expect(createRoleAcceptor(ANCESTRY)(buildRole("parent", "ana", "cleo"))).toBe(true);
});

test("an accepted role counts for the next one", () => {
  const acceptRole = createRoleAcceptor(ANCESTRY);

  acceptRole(buildRole("parent", "cleo", "dev"));

  expect(acceptRole(buildRole("parent", "dev", "ana"))).toBe(false);
});
