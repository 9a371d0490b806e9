import type { Person } from "@/types/entities";
import { indexById } from "@/utils/collections";
import { sortByName } from "@/utils/names";
import { createShortNames } from "@/utils/shortNames";

import type { RootState } from "../rootReducer";
import { createAppSelector } from "./createAppSelector";
import { selectNetworkContent } from "./networkSelectors";

export function selectNetworkPeople(state: RootState, networkId: string): Person[] {
  return selectNetworkContent(state, networkId).people;
}

export const selectPeopleById = createAppSelector([selectNetworkPeople], (people) =>
  indexById(people),
);

export function selectPerson(
  state: RootState,
  networkId: string,
  personId: string | undefined,
): Person | undefined {
  return personId === undefined ? undefined : selectPeopleById(state, networkId)[personId];
}

export const selectMe = createAppSelector([selectNetworkPeople], (people) =>
  people.find(({ isMe }) => isMe),
);

export const selectSortedNetworkPeople = createAppSelector([selectNetworkPeople], (people) =>
  sortByName(people),
);

export const selectShortNames = createAppSelector([selectNetworkPeople], createShortNames);

/** Counts the people of all networks. */
export function selectPersonCount(state: RootState): number {
  return Object.values(state.contents).reduce((count, { people }) => count + people.length, 0);
}

/** Reads the people of all networks, and is not memoised. */
export function selectPhotoPaths(state: RootState): Set<string> {
  const people = Object.values(state.contents).flatMap((content) => content.people);
  return new Set(people.flatMap((person) => person.photoUris));
}
