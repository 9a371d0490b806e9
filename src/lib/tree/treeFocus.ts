import type { ConnectionIndex } from "@/lib/analysis/routeSearch";
import type { ConnectionRole } from "@/types/entities";
import type { TreeKind } from "@/types/tree";

export function isTreeConnection({ role }: ConnectionRole, kind: TreeKind): boolean {
  return role !== undefined && (role === "manager") === (kind === "work");
}

export function countRoles(index: ConnectionIndex, kind: TreeKind, personId: string): number {
  return (
    index.get(personId)?.filter((connection) => isTreeConnection(connection, kind)).length ?? 0
  );
}

/** Returns `meId` if that person has a role of `kind`, or else the id with the most such roles. */
export function findDefaultFocusId(
  index: ConnectionIndex,
  kind: TreeKind,
  meId: string | undefined,
): string | undefined {
  if (meId !== undefined && countRoles(index, kind, meId) > 0) return meId;
  let best: { personId?: string; roleCount: number } = { roleCount: 0 };
  for (const personId of index.keys()) {
    const roleCount = countRoles(index, kind, personId);
    if (roleCount > best.roleCount) best = { personId, roleCount };
  }
  return best.personId;
}

/** Returns "work" if `personId` has only work roles. Without roles of theirs, the network decides. */
export function chooseInitialKind(index: ConnectionIndex, personId: string | undefined): TreeKind {
  const kinds = ["family", "work"] as const;
  return (
    kinds.find((kind) => personId !== undefined && countRoles(index, kind, personId) > 0) ??
    kinds.find((kind) => findDefaultFocusId(index, kind, undefined) !== undefined) ??
    "family"
  );
}
