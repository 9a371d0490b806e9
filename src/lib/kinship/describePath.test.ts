import { groupConnectionsByPerson } from "@/lib/model/connections";
import { buildPerson } from "@test/factories";
import { parseRoles } from "@test/roleConnections";

import { describePath, describeRelationship } from "./describePath";
import { findRelationship } from "./findRelationship";

const PEOPLE = [
  buildPerson("Tom", { isMe: true }),
  ...["Maria", "Rosa", "Diego", "Mei"].map((name) => buildPerson(name)),
  buildPerson("Anna Moss", { id: "moss" }),
  buildPerson("Anna Reed", { id: "reed" }),
];

function createArguments(connections, sourceId, targetId) {
  const [source, target] = [sourceId, targetId].map((id) =>
    PEOPLE.find((person) => person.id === id),
  );
  const { path, subjects } = findRelationship(
    groupConnectionsByPerson(connections),
    PEOPLE,
    source,
    target,
  );
  return [path, subjects];
}

test.each([
  ["tom=maria maria~diego", "tom", "diego", "Diego is your partner's sibling"],
  ["tom=maria maria~diego", "diego", "tom", "You are Diego's sibling's partner"],
  ["rosa>maria", "maria", "rosa", "Rosa is Maria's parent"],
  ["tom-mei", "tom", "mei", "You know Mei directly"],
  ["tom-moss", "tom", "moss", "You know Anna M. directly"],
  ["tom=maria maria-mei", "tom", "mei", "You know Mei through Maria"],
  ["tom=maria maria-mei", "mei", "tom", "Mei knows you through Maria"],
  ["moss-mei mei-rosa rosa-reed", "moss", "reed", "Anna M. knows Anna R. through Mei and Rosa"],
])("describePath: %s, from %s to %s", (statements, sourceId, targetId, expectedText) => {
  expect(describePath(...createArguments(parseRoles(statements), sourceId, targetId))).toBe(
    expectedText,
  );
});

test.each([
  [
    "tom=maria rosa>maria,diego diego=mei",
    "Your partner's sibling's partner",
    "Through Maria and Diego",
  ],
  ["rosa>tom rosa~diego diego>mei", "Your cousin", "Through Rosa and Diego"],
  ["mei^tom", "Your manager", undefined],
  ["tom-rosa rosa-mei", "You know Mei through Rosa", undefined],
])("describeRelationship: %s", (statements, title, subtitle) => {
  expect(describeRelationship(...createArguments(parseRoles(statements), "tom", "mei"))).toEqual({
    title,
    subtitle,
  });
});

test("describeRelationship adds the label of a direct connection", () => {
  const connections = [{ ...parseRoles("tom-mei")[0], label: "climbing" }];

  expect(describeRelationship(...createArguments(connections, "tom", "mei")).subtitle).toBe(
    "climbing",
  );
});
