import type { Path } from "@/lib/analysis/findPaths";
import type { Person } from "@/types/entities";
import { formatInlineName, formatNameList } from "@/utils/nameList";

/** The two ends of a path, and by id the names of at least the people on it. */
export interface PathSubjects {
  source: Person;
  target: Person;
  shortNames: Map<string, string>;
}

/** Returns "you" for the owner of the phone, and otherwise the short name. */
export function formatSubject({ id, name, isMe }: Person, shortNames: Map<string, string>): string {
  return isMe ? "you" : formatInlineName(shortNames.get(id) ?? name);
}

function formatPeople(personIds: string[], shortNames: Map<string, string>): string {
  return formatNameList(personIds.flatMap((personId) => shortNames.get(personId) ?? []));
}

/** Returns a text such as "Mei is Tom's cousin" or "You know Priya through Ana". */
export function describePath(path: Path, { source, target, shortNames }: PathSubjects): string {
  const sourceName = formatSubject(source, shortNames);
  const targetName = formatSubject(target, shortNames);
  if (path.kind === "kinship") {
    const subject = target.isMe ? "You are" : `${targetName} is`;
    return `${subject} ${source.isMe ? "your" : `${sourceName}'s`} ${path.description}`;
  }
  const subject = source.isMe ? "You know" : `${sourceName} knows`;
  const middleIds = path.personIds.slice(1, -1);
  const route =
    middleIds.length === 0 ? "directly" : `through ${formatPeople(middleIds, shortNames)}`;
  return `${subject} ${targetName} ${route}`;
}

export function describeMissingPath({ source, target, shortNames }: PathSubjects): string {
  return `No path between ${formatSubject(source, shortNames)} and ${formatSubject(target, shortNames)}`;
}

/** Returns the two lines of a Profile for a `path` whose source is the owner of the phone. */
export function describeRelationship(
  path: Path,
  subjects: PathSubjects,
): { title: string; subtitle?: string } {
  const directLabel = path.connections.length === 1 ? path.connections[0].label : undefined;
  if (path.kind !== "kinship") {
    return { title: describePath(path, subjects), subtitle: directLabel };
  }

  // A chain names the person of each term. A single term names everyone on its path.
  const middleIds = (
    path.termPersonIds.length > 1 ? path.termPersonIds : path.personIds.slice(1)
  ).slice(0, -1);
  return {
    title: `Your ${path.description}`,
    subtitle:
      middleIds.length === 0
        ? directLabel
        : `Through ${formatPeople(middleIds, subjects.shortNames)}`,
  };
}
