import { indexMembersByGroupId } from "@/lib/model/groups";
import type { Group } from "@/types/entities";
import { indexById } from "@/utils/collections";
import { sortByName } from "@/utils/names";

import type { RootState } from "../rootReducer";
import { createAppSelector } from "./createAppSelector";
import { selectNetworkContent } from "./networkSelectors";
import { selectSortedNetworkPeople } from "./personSelectors";

export function selectNetworkGroups(state: RootState, networkId: string): Group[] {
  return selectNetworkContent(state, networkId).groups;
}

export const selectSortedGroups = createAppSelector([selectNetworkGroups], (groups) =>
  sortByName(groups),
);

export const selectGroupsById = createAppSelector([selectNetworkGroups], (groups) =>
  indexById(groups),
);

/** Members are sorted by name. A group without members has no entry. */
export const selectMembersByGroupId = createAppSelector(
  [selectSortedNetworkPeople],
  indexMembersByGroupId,
);
