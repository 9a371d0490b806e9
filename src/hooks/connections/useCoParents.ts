import { useConnectedPeople } from "@/hooks/person/useConnectedPeople";
import { useSelection } from "@/hooks/useSelection";
import { useAppSelector } from "@/hooks/useStore";
import { selectPersonConnections } from "@/redux/selectors/connectionSelectors";
import type { Person, RelativeRole } from "@/types/entities";

/**
 * `candidates` are the further people whose child a new relative of `person` can be, and `coParents`
 * the selected ones. For a child they are the current and former partners, with a sole current partner
 * selected. For a sibling they are the parents, all selected.
 */
export function useCoParents({ id: personId, networkId }: Person, relativeRole: RelativeRole) {
  const connections = useAppSelector((state) =>
    selectPersonConnections(state, networkId, personId),
  );
  const connectedPeople = useConnectedPeople(networkId, personId, connections);

  function listPeople(role: RelativeRole): Person[] {
    return connectedPeople.filter((item) => item.relativeRole === role).map((item) => item.person);
  }

  function listCandidates(): { candidates: Person[]; defaults: Person[] } {
    if (relativeRole === "sibling") {
      return { candidates: listPeople("parent"), defaults: listPeople("parent") };
    }
    if (relativeRole !== "child") return { candidates: [], defaults: [] };
    const partners = listPeople("partner");
    return {
      candidates: [...partners, ...listPeople("formerPartner")],
      defaults: partners.length === 1 ? partners : [],
    };
  }

  const { candidates, defaults } = listCandidates();
  const { selectedIds, toggleId } = useSelection(defaults.map(({ id }) => id));
  const coParents = candidates.filter(({ id }) => selectedIds.has(id));
  return { candidates, coParents, toggleCoParent: toggleId };
}
