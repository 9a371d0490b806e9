import type { SearchablePerson } from "@/lib/search/searchPeople";
import { selectNetworkGroups } from "@/redux/selectors/groupSelectors";

import { usePersonSearch, type PersonSearch } from "./usePersonSearch";
import { useAppSelector } from "./useStore";

/** Searches people of one network, also by the names of its groups. */
export function useNetworkPersonSearch<Item extends SearchablePerson>(
  networkId: string,
  people: Item[],
): PersonSearch<Item> {
  return usePersonSearch(
    people,
    useAppSelector((state) => selectNetworkGroups(state, networkId)),
  );
}
