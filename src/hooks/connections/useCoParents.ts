import { useConnectedPeople } from "@/hooks/person/useConnectedPeople";
import { useSelection } from "@/hooks/useSelection";
import { useAppSelector } from "@/hooks/useStore";
import type { RelativeRole } from "@/lib/model/roles";
import { selectPersonConnections } from "@/redux/selectors/connectionSelectors";
import type { Person } from "@/types/entities";

/**
 * `partners` are the current and former partners of `person` when `relativeRole` is "child", and
 * otherwise nobody. `coParents` are the selected ones: at first the current partner, if there is
 * exactly one.
 */
export function useCoParents({ id: personId, networkId }: Person, relativeRole: RelativeRole) {
  const connections = useAppSelector((state) =>
    selectPersonConnections(state, networkId, personId),
  );
  const connectedPeople = useConnectedPeople(networkId, personId, connections);

  function listPeople(role: RelativeRole): Person[] {
    return connectedPeople.filter((item) => item.relativeRole === role).map((item) => item.person);
  }

  const currentPartners = listPeople("partner");
  const partners =
    relativeRole === "child" ? [...currentPartners, ...listPeople("formerPartner")] : [];
  const { selectedIds, toggleId } = useSelection(
    currentPartners.length === 1 ? [currentPartners[0].id] : [],
  );
  const coParents = partners.filter(({ id }) => selectedIds.has(id));
  return { partners, coParents, toggleCoParent: toggleId };
}
