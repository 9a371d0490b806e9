import type { ConnectionIndex } from "@/lib/analysis/routeSearch";
import { findAllKinships } from "@/lib/kinship/describeKinship";
import { groupConnectionsByPerson } from "@/lib/model/connections";
import type { Person } from "@/types/entities";
import type { TreeKind } from "@/types/tree";

import { layOutTree } from "./layOutTree";
import { selectNearestPeople } from "./selectNearestPeople";
import type { Tree, TreeFocus } from "./types";

/** Returns the family or the reporting lines around `focus`. */
export function createTree(
  index: ConnectionIndex,
  peopleById: Record<string, Person>,
  kind: TreeKind,
  focus: TreeFocus,
): Tree {
  const { personIds, connections, branchesByPersonId } = selectNearestPeople(index, kind, focus);
  const layout = layOutTree(personIds, connections);
  const kinships = findAllKinships(groupConnectionsByPerson(connections), focus.personId);
  return {
    ...layout,
    focusPerson: peopleById[focus.personId],
    cards: layout.cards.map((card) => ({
      ...card,
      person: peopleById[card.personId],
      kinship: kinships.get(card.personId)?.description,
      branch: branchesByPersonId.get(card.personId),
    })),
  };
}

export function listShownIds({ cards }: Tree): string[] {
  return cards.filter(({ branch }) => !branch).map(({ personId }) => personId);
}
