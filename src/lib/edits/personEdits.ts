import { isFinitePoint } from "@/lib/graph/geometry";
import type { NetworkContent, Person } from "@/types/entities";

type PersonChanges = Partial<Omit<Person, "id" | "networkId">>;

/** A new person loses `isMe` when the network already has such a person. */
export function appendPeople(content: NetworkContent, newPeople: Person[]): NetworkContent {
  if (newPeople.length === 0) return content;
  const me = content.people.find(({ isMe }) => isMe) ?? newPeople.find(({ isMe }) => isMe);
  const acceptedPeople = newPeople.map((person) =>
    person.isMe && person !== me ? { ...person, isMe: undefined } : person,
  );
  return { ...content, people: [...content.people, ...acceptedPeople] };
}

function hasChanges(person: Person, changes: PersonChanges): boolean {
  const keys = Object.keys(changes) as (keyof PersonChanges)[];
  return keys.some((key) => changes[key] !== person[key]);
}

/** Applies the result of `getChanges` to each person. Returns `content` itself if nobody changes. */
export function updatePeople(
  content: NetworkContent,
  getChanges: (person: Person) => PersonChanges | undefined,
): NetworkContent {
  let isChanged = false;
  const people = content.people.map((person) => {
    const changes = getChanges(person);
    if (!changes || !hasChanges(person, changes)) return person;
    isChanged = true;
    return { ...person, ...changes };
  });
  return isChanged ? { ...content, people } : content;
}

export function updatePerson(
  content: NetworkContent,
  personId: string,
  changes: PersonChanges,
): NetworkContent {
  return updatePeople(content, ({ id }) => (id === personId ? changes : undefined));
}

/** Ignores a position that is not finite: NaN would block every later save. */
export function setPositions(
  content: NetworkContent,
  positions: Pick<Person, "id" | "x" | "y">[],
): NetworkContent {
  const pointsById = new Map(positions.filter(isFinitePoint).map(({ id, x, y }) => [id, { x, y }]));
  return updatePeople(content, ({ id }) => pointsById.get(id));
}

/** Marks `personId` and nobody else. Undefined marks nobody. */
export function setMe(content: NetworkContent, personId: string | undefined): NetworkContent {
  return updatePeople(content, ({ id }) => ({ isMe: id === personId || undefined }));
}

/** Also removes their connections. */
export function removePeople(content: NetworkContent, personIds: string[]): NetworkContent {
  const removedIds = new Set(personIds);
  return {
    ...content,
    people: content.people.filter(({ id }) => !removedIds.has(id)),
    connections: content.connections.filter(
      ({ aId, bId }) => !removedIds.has(aId) && !removedIds.has(bId),
    ),
  };
}
