import { useMemo, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useSelection } from "@/hooks/useSelection";
import { useAppSelector } from "@/hooks/useStore";
import { getOtherPersonId } from "@/lib/model/connections";
import { selectPersonConnections } from "@/redux/selectors/connectionSelectors";
import { selectSortedNetworkPeople } from "@/redux/selectors/personSelectors";
import type { ConnectionCandidate } from "@/redux/thunks/bulkConnectionThunks";

/** The rows of "Connect to…": typed names, then unconnected people, then connected people. */
export function useConnectionCandidates(networkId: string, personId: string) {
  const { system } = useServices();
  const people = useAppSelector((state) => selectSortedNetworkPeople(state, networkId));
  const connections = useAppSelector((state) =>
    selectPersonConnections(state, networkId, personId),
  );
  const [newCandidates, setNewCandidates] = useState<ConnectionCandidate[]>([]);
  const { selectedIds, toggleId } = useSelection();

  const connectedIds = useMemo(
    () => new Set(connections.map((connection) => getOtherPersonId(connection, personId))),
    [connections, personId],
  );
  const candidates = useMemo<ConnectionCandidate[]>(
    () => [
      ...newCandidates,
      ...people.filter(({ id }) => id !== personId && !connectedIds.has(id)),
      ...people.filter(({ id }) => connectedIds.has(id)),
    ],
    [newCandidates, people, personId, connectedIds],
  );

  function addCandidate(name: string) {
    const id = system.createId();
    setNewCandidates([{ id, name, isNew: true }, ...newCandidates]);
    toggleId(id);
  }

  return { candidates, connectedIds, selectedIds, toggleId, addCandidate };
}
