import { useMemo } from "react";

import { findCounterparts } from "@/lib/search/findCounterparts";
import { selectContents, selectNetworks } from "@/redux/selectors/networkSelectors";
import type { Person } from "@/types/entities";

import { useFocusedSelector } from "./useFocusedSelector";

/** Returns the records of `person` in the other networks, in the order of those networks. */
export function useCounterparts(person: Person): Person[] {
  const networks = useFocusedSelector(selectNetworks);
  const contents = useFocusedSelector(selectContents);
  return useMemo(() => {
    const otherNetworks = networks.filter(({ id }) => id !== person.networkId);
    return findCounterparts(
      person,
      otherNetworks.map(({ id }) => contents[id]),
    );
  }, [person, networks, contents]);
}
