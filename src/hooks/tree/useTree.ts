import { useCallback, useMemo, useState } from "react";

import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { createTree, listShownIds } from "@/lib/tree/createTree";
import { chooseInitialKind, countRoles, findDefaultFocusId } from "@/lib/tree/treeFocus";
import type { HiddenBranch, TreeFocus } from "@/lib/tree/types";
import { selectConnectionsByPersonId } from "@/redux/selectors/connectionSelectors";
import { selectMe, selectPeopleById, selectPerson } from "@/redux/selectors/personSelectors";
import type { TreeKind } from "@/types/tree";

/** The state of the Tree screen. `tree` is undefined if its focus has no role of the tab's kind. */
export function useTree(networkId: string, personId: string | undefined) {
  const index = useFocusedSelector((state) => selectConnectionsByPersonId(state, networkId));
  const peopleById = useFocusedSelector((state) => selectPeopleById(state, networkId));
  const me = useFocusedSelector((state) => selectMe(state, networkId));
  const requestedPerson = useFocusedSelector((state) => selectPerson(state, networkId, personId));
  const [kind, setKind] = useState(() => chooseInitialKind(index, personId ?? me?.id));
  const [branchFocus, setBranchFocus] = useState<TreeFocus>();

  const startId = useMemo(
    () => requestedPerson?.id ?? findDefaultFocusId(index, kind, me?.id),
    [requestedPerson, index, kind, me],
  );
  // An edit in a Profile that was opened from the tree can remove the focus or their roles.
  const isOnBranch = branchFocus !== undefined && countRoles(index, kind, branchFocus.personId) > 0;
  const tree = useMemo(() => {
    if (isOnBranch) return createTree(index, peopleById, kind, branchFocus);
    if (startId === undefined || countRoles(index, kind, startId) === 0) return undefined;
    return createTree(index, peopleById, kind, { personId: startId });
  }, [isOnBranch, branchFocus, startId, index, peopleById, kind]);

  const openBranch = useCallback(
    ({ anchorId }: HiddenBranch) => {
      const visitedIds = new Set([
        ...(branchFocus?.visitedIds ?? []),
        ...(tree ? listShownIds(tree) : []),
      ]);
      setBranchFocus({ personId: anchorId, visitedIds });
    },
    [branchFocus, tree],
  );

  function selectKind(newKind: TreeKind) {
    setKind(newKind);
    setBranchFocus(undefined);
  }

  return {
    tree,
    kind,
    selectKind,
    /** The person from whom the tree started, or whose profile can add the first role. */
    startPerson: startId === undefined ? me : peopleById[startId],
    isOnBranch,
    /** The people whom the trees before this branch showed. */
    visitedIds: isOnBranch ? branchFocus.visitedIds : undefined,
    openBranch,
    closeBranch: () => setBranchFocus(undefined),
  };
}
