import type { NetworkContent, RelationshipType } from "@/types/entities";
import type { ConnectionFilter, GraphHighlight } from "@/types/graphView";
import { joinNonEmpty } from "@/utils/joinNonEmpty";
import { isolateDirection } from "@/utils/textDirection";

/** Undefined if the highlight would name someone who is not in the subset. */
function describeHighlight(highlight: GraphHighlight, { people, groups }: NetworkContent) {
  function findName(records: { id: string; name: string }[], recordId: string) {
    const record = records.find(({ id }) => id === recordId);
    return record && isolateDirection(record.name);
  }

  function describeCenter(personId: string) {
    const name = findName(people, personId);
    return name && `Around ${name}`;
  }

  switch (highlight.kind) {
    case "person":
      return undefined;
    case "focus":
      return describeCenter(highlight.personId);
    case "path": {
      const sourceName = findName(people, highlight.sourceId);
      const targetName = findName(people, highlight.targetId);
      return sourceName && targetName && `From ${sourceName} to ${targetName}`;
    }
    case "group":
      return findName(groups, highlight.groupId);
    case "people":
      return highlight.title ?? describeCenter(highlight.personIds[0]);
  }
}

/** Returns a text such as "Around Ana Silva · Strong only". */
export function describeSubset(
  subset: NetworkContent,
  highlight: GraphHighlight | undefined,
  { typeIds, isStrongOnly }: ConnectionFilter,
  typesById: Record<string, RelationshipType>,
): string {
  return joinNonEmpty(
    [
      highlight && describeHighlight(highlight, subset),
      typeIds.map((typeId) => isolateDirection(typesById[typeId].name)).join(", "),
      isStrongOnly ? "Strong only" : undefined,
    ],
    " · ",
  );
}
