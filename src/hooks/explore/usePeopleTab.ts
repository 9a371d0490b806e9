import { useMemo } from "react";

import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import {
  createLetterSections,
  createWorkplaceSections,
  type SectionedPeople,
} from "@/lib/search/personSections";
import { selectConnectionsByPersonId } from "@/redux/selectors/connectionSelectors";
import { selectSortedNetworkPeople } from "@/redux/selectors/personSelectors";

export type PeopleTab = "name" | "workplace" | "unconnected";

/** Returns the rows and section headings of one tab of the People screen. */
export function usePeopleTab(networkId: string, tab: PeopleTab): SectionedPeople {
  const people = useFocusedSelector((state) => selectSortedNetworkPeople(state, networkId));
  const connectionsByPersonId = useFocusedSelector((state) =>
    selectConnectionsByPersonId(state, networkId),
  );

  return useMemo(() => {
    switch (tab) {
      case "name":
        return createLetterSections(people);
      case "workplace":
        return createWorkplaceSections(people);
      case "unconnected":
        return createLetterSections(people.filter(({ id }) => !connectionsByPersonId.has(id)));
    }
  }, [people, connectionsByPersonId, tab]);
}
