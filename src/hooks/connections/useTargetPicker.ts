import { useCallback, useMemo, useState } from "react";

import { useNetworkPersonSearch } from "@/hooks/useNetworkPersonSearch";
import { useSelection } from "@/hooks/useSelection";
import { useAppSelector } from "@/hooks/useStore";
import { getOtherPersonId } from "@/lib/model/connections";
import { resolveTypedName, type ConnectionTarget } from "@/lib/people/resolveTypedName";
import { selectPersonConnections } from "@/redux/selectors/connectionSelectors";
import { selectSortedNetworkPeople } from "@/redux/selectors/personSelectors";
import type { Person } from "@/types/entities";

export type TargetPicker = ReturnType<typeof useTargetPicker>;

/** The rows, in order: `typedTargets`, the people who can be selected, and those who cannot. */
function useTargetRows(person: Person, typedTargets: ConnectionTarget[], canGainRole: boolean) {
  const { id: personId, networkId } = person;
  const people = useAppSelector((state) => selectSortedNetworkPeople(state, networkId));
  const connections = useAppSelector((state) =>
    selectPersonConnections(state, networkId, personId),
  );

  return useMemo(() => {
    const connectionsByOtherId = new Map(
      connections.map((connection) => [getOtherPersonId(connection, personId), connection]),
    );
    function isSelectable({ id }: ConnectionTarget): boolean {
      const connection = connectionsByOtherId.get(id);
      return !connection || (canGainRole && connection.role === undefined);
    }
    const omittedIds = new Set([personId, ...typedTargets.map(({ id }) => id)]);
    const others = people.filter(({ id }) => !omittedIds.has(id));
    const rows: ConnectionTarget[] = [
      ...[...typedTargets].reverse(),
      ...others.filter(isSelectable),
      ...others.filter((other) => !isSelectable(other)),
    ];
    return { rows, connectionsByOtherId, isSelectable };
  }, [people, connections, personId, typedTargets, canGainRole]);
}

/**
 * The people to connect `person` to: ticked rows and typed names. With `canGainRole`, a person whose
 * connection has no role can be selected too.
 */
export function useTargetPicker(person: Person, canGainRole: boolean) {
  const [typedTargets, setTypedTargets] = useState<ConnectionTarget[]>([]);
  const { selectedIds, toggleId } = useSelection();
  const { rows, connectionsByOtherId, isSelectable } = useTargetRows(
    person,
    typedTargets,
    canGainRole,
  );
  const search = useNetworkPersonSearch(person.networkId, rows);
  // Once a row is ticked among its results, a query is a search and no longer a name to add.
  const [isQueryUsed, setIsQueryUsed] = useState(false);
  const typedName = resolveTypedName(search.query, {
    rows,
    newTargetId: `typed-${typedTargets.filter(({ isNew }) => isNew).length}`,
    canSelect: (row) => isSelectable(row) && !selectedIds.has(row.id),
  });
  const pendingName = isQueryUsed ? undefined : typedName;
  const pendingTarget = pendingName?.target;

  function setQuery(query: string) {
    search.setQuery(query);
    setIsQueryUsed(false);
  }

  function addTarget(target: ConnectionTarget) {
    setTypedTargets([...typedTargets.filter(({ id }) => id !== target.id), target]);
    toggleId(target.id);
    setQuery("");
  }

  const toggleRow = useCallback(
    (rowId: string) => {
      toggleId(rowId);
      setIsQueryUsed(true);
    },
    [toggleId],
  );

  function submitQuery() {
    if (pendingTarget) addTarget(pendingTarget);
    else if (isQueryUsed) setQuery("");
  }

  const selectedTargets = [...typedTargets, ...rows.slice(typedTargets.length)].filter(({ id }) =>
    selectedIds.has(id),
  );
  const targets = pendingTarget ? [...selectedTargets, pendingTarget] : selectedTargets;

  return {
    search: { ...search, setQuery },
    connectionsByOtherId,
    isSelectable,
    /** The selected rows, and the typed name that Return would add. */
    targets,
    typedName,
    pendingName,
    canSave: targets.length > 0 && pendingName?.error === undefined,
    toggleRow,
    addTarget,
    submitQuery,
  };
}
