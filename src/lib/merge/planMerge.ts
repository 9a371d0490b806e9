import { listPhotosMainFirst } from "@/lib/model/photoSet";
import type { Connection, Person, PersonDraft } from "@/types/entities";

import { mergeConnections, type MergedConnections } from "./mergeConnections";
import { mergeDetails } from "./mergeDetails";

/** The effect of merging `mergedPerson`, who is then removed, into `keptPerson`. */
export interface MergePlan extends MergedConnections {
  keptPerson: Person;
  mergedPerson: Person;
  /** Its photos and notes can exceed their limits. The user reduces them in the Person editor. */
  draft: PersonDraft;
}

/** Requires two different people of one network, and all `connections` of that network. */
export function planMerge(
  keptPerson: Person,
  mergedPerson: Person,
  connections: Connection[],
): MergePlan {
  return {
    keptPerson,
    mergedPerson,
    draft: {
      ...mergeDetails(keptPerson, mergedPerson),
      photoUris: [...keptPerson.photoUris, ...listPhotosMainFirst(mergedPerson)],
      mainPhotoIndex: keptPerson.mainPhotoIndex,
      groupIds: [...new Set([...keptPerson.groupIds, ...mergedPerson.groupIds])],
      isMe: keptPerson.isMe ?? mergedPerson.isMe,
      sourceContactId: keptPerson.sourceContactId ?? mergedPerson.sourceContactId,
    },
    ...mergeConnections(keptPerson.id, mergedPerson.id, connections),
  };
}
