import { createSelector } from "@reduxjs/toolkit";

import type { Person } from "@/types/entities";
import { groupBy } from "@/utils/collections";
import { sortByName } from "@/utils/names";

import type { RootState } from "../rootReducer";
import { peopleAdapter } from "../slices/peopleSlice";

const NO_PEOPLE: Person[] = [];

export const { selectAll: selectAllPeople, selectEntities: selectPeopleById } =
  peopleAdapter.getSelectors((state: RootState) => state.people);

export function selectPerson(state: RootState, personId?: string): Person | undefined {
  return personId === undefined ? undefined : state.people.entities[personId];
}

const selectPeopleByNetworkId = createSelector([selectAllPeople], (people) =>
  groupBy(people, (person) => person.networkId),
);

export function selectNetworkPeople(state: RootState, networkId: string): Person[] {
  return selectPeopleByNetworkId(state).get(networkId) ?? NO_PEOPLE;
}

export const selectSortedNetworkPeople = createSelector([selectNetworkPeople], (people) =>
  sortByName(people),
);

export const selectPhotoPaths = createSelector(
  [selectAllPeople],
  (people) => new Set(people.flatMap((person) => person.photoUris)),
);
