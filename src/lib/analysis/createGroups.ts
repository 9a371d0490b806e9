import { groupByWorkplace } from "@/lib/search/personSections";
import type { Person } from "@/types/entities";
import { groupBy } from "@/utils/collections";
import { getFirstName } from "@/utils/names";
import { isolateDirection } from "@/utils/textDirection";

import type { Partition } from "./findCommunities";

export interface Group {
  name: string;
  /** Best-connected first. */
  members: Person[];
}

/** Returns a short name, and a long one for use when several groups have the same short name. */
function createNameOptions(members: Person[]) {
  const firstMemberName = members[0].name;
  const majorityWorkplace = groupByWorkplace(members).find(
    ({ people }) => people.length > members.length / 2,
  );
  if (!majorityWorkplace) {
    return {
      shortName: `Around ${getFirstName(firstMemberName)}`,
      longName: `Around ${firstMemberName}`,
    };
  }
  return {
    shortName: majorityWorkplace.name,
    longName: `${isolateDirection(majorityWorkplace.name)}, around ${firstMemberName}`,
  };
}

/**
 * Returns the communities of `partition`, largest first. Each is named by the workplace that most
 * members share, or by its best-connected member. `rankedPeople` is sorted by descending degree.
 */
export function createGroups(rankedPeople: Person[], partition: Partition): Group[] {
  const candidates = [...groupBy(rankedPeople, (person) => partition[person.id]).values()]
    .sort((first, second) => second.length - first.length)
    .map((members) => ({ members, ...createNameOptions(members) }));
  const candidatesByShortName = groupBy(candidates, (candidate) => candidate.shortName);

  return candidates.map(({ members, shortName, longName }) => {
    const isUnique = candidatesByShortName.get(shortName)?.length === 1;
    return { name: isUnique ? shortName : longName, members };
  });
}
