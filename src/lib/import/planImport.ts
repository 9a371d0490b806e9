import type { ConnectionCandidate, ImportPlan, ImportPreview, PersonCandidate } from "./types";

export function describeEndpoints([first, second]: ConnectionCandidate["endpoints"]): string {
  return `${first.name} – ${second.name}`;
}

/** Returns the ids that "Select all" selects: those neither added nor a possible duplicate. */
export function listNewCandidateIds(candidates: PersonCandidate[]): string[] {
  return candidates.filter(({ status }) => status === "new").map(({ id }) => id);
}

export function hasConnectionsAndDuplicates({ people, connections }: ImportPreview): boolean {
  return connections.length > 0 && people.some((person) => person.existingPersonId !== undefined);
}

/**
 * Returns what importing `selectedIds` adds. The connections of an unselected possible duplicate go
 * to the person whom it matches. Those of any other unselected person are left out.
 */
export function planImport(preview: ImportPreview, selectedIds: ReadonlySet<string>): ImportPlan {
  const people = preview.people.filter(
    ({ id, status }) => status !== "added" && selectedIds.has(id),
  );
  const connections: ConnectionCandidate[] = [];
  const warnings = [...preview.warnings];
  for (const { warning } of people) if (warning) warnings.push(warning);

  const isSelected = (endpoint: PersonCandidate) => selectedIds.has(endpoint.id);
  const isUnresolved = ({ id, existingPersonId }: PersonCandidate) =>
    existingPersonId === undefined && !selectedIds.has(id);
  for (const connection of preview.connections) {
    const { endpoints, isInNetwork, warning } = connection;
    const unresolvedEndpoint = endpoints.find(isUnresolved);
    if (unresolvedEndpoint?.status === "possibleDuplicate") {
      warnings.push({ kind: "ambiguousName", subject: unresolvedEndpoint.name });
    } else if (isInNetwork && !endpoints.some(isSelected)) {
      warnings.push({ kind: "existingConnection", subject: describeEndpoints(endpoints) });
    } else if (!unresolvedEndpoint) {
      connections.push(connection);
      if (warning) warnings.push(warning);
    }
  }
  return { people, connections, warnings };
}
