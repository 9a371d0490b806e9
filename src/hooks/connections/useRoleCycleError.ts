import { useAppSelector } from "@/hooks/useStore";
import { getPairKey } from "@/lib/model/connections";
import { createRoleAcceptor } from "@/lib/model/roleCycles";
import { createConnectionRole, isDirectedRole, RELATIVE_ROLES } from "@/lib/model/roles";
import { describeRoleCycle } from "@/lib/people/roleTexts";
import { formatSentenceNames, type NamedPerson } from "@/lib/people/sentenceNames";
import { selectNetworkConnections } from "@/redux/selectors/connectionSelectors";
import type { RelativeRole } from "@/types/entities";

/**
 * Returns the reason why the first person of one of `pairs` cannot be the `relativeRole` of the
 * second. The role that a pair has now is ignored, because the new one replaces it.
 */
export function useRoleCycleError(
  networkId: string,
  relativeRole: RelativeRole | undefined,
  pairs: (readonly [NamedPerson, NamedPerson])[],
): string | undefined {
  const connections = useAppSelector((state) => selectNetworkConnections(state, networkId));
  if (relativeRole === undefined || pairs.length === 0) return undefined;
  const { role } = RELATIVE_ROLES[relativeRole];
  if (!isDirectedRole(role)) return undefined;

  const drafts = pairs.map(([{ id: aId }, { id: bId }]) => ({
    aId,
    bId,
    ...createConnectionRole(relativeRole, aId, bId),
  }));
  const pairKeys = new Set(drafts.map(getPairKey));
  const acceptRole = createRoleAcceptor(
    connections.filter((other) => other.role === role && !pairKeys.has(getPairKey(other))),
  );
  const refusedIndex = drafts.findIndex((draft) => !acceptRole(draft));
  if (refusedIndex === -1) return undefined;
  const [name, otherName] = formatSentenceNames([...pairs[refusedIndex]]);
  return describeRoleCycle(name, relativeRole, otherName);
}
