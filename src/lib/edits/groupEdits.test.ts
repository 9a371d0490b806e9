import { buildContent, buildGroup, buildPerson, NETWORK_ID } from "@test/factories";

import { addMembers, ensureGroups, removeGroup } from "./groupEdits";

const CONTENT = buildContent({
  people: [buildPerson("Ana", { groupIds: ["choir"] })],
  groups: [buildGroup("Choir", { colorHex: "#4A90E2" }), buildGroup("Acme")],
});
const ID_OPTIONS = { networkId: NETWORK_ID, createId: () => "new" };

test("ensureGroups finds a group whose name differs in case", () => {
  expect(ensureGroups(CONTENT, [{ name: "CHOIR" }], ID_OPTIONS)).toEqual({
    content: CONTENT,
    groupIds: ["choir"],
  });
});

test("ensureGroups gives a new group an unused colour", () => {
  const { content } = ensureGroups(CONTENT, [{ name: "Band" }], ID_OPTIONS);

  expect(content.groups.at(-1)).toEqual({
    id: "new",
    networkId: NETWORK_ID,
    name: "Band",
    colorHex: "#7B61FF",
  });
});

test("addMembers keeps the group that a person is drawn in", () => {
  expect(addMembers(CONTENT, [{ groupId: "acme", personIds: ["ana"] }]).people[0].groupIds).toEqual(
    ["choir", "acme"],
  );
});

test("removeGroup keeps its members in the network", () => {
  expect(removeGroup(CONTENT, "choir").people).toEqual([buildPerson("Ana")]);
});
