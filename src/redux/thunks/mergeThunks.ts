import { appendConnections, updateConnection } from "@/lib/edits/connectionEdits";
import { removePeople, updatePerson } from "@/lib/edits/personEdits";
import { MAX_PHOTO_COUNT } from "@/lib/model/limits";
import type { NetworkContent, PersonDraft } from "@/types/entities";
import { formatInlineName } from "@/utils/nameList";

import { selectMergePlan } from "../selectors/mergeSelectors";
import type { AppThunk } from "../store";
import { editNetwork } from "./editThunks";

/** Gives `keptId` the values of `draft` and the connections of `mergedId`, who is removed. */
export function mergePeople(
  networkId: string,
  keptId: string,
  mergedId: string,
  draft: PersonDraft,
): AppThunk {
  return (dispatch, getState, { system }) => {
    const plan = selectMergePlan(getState(), networkId, keptId, mergedId);
    if (!plan) {
      throw new Error(
        `keptId ${keptId} and mergedId ${mergedId} are not two people of ${networkId}`,
      );
    }
    if (draft.photoUris.length > MAX_PHOTO_COUNT) {
      throw new Error(`draft.photoUris has more than ${MAX_PHOTO_COUNT} paths`);
    }

    const { keptPerson, mergedPerson, movedConnections, updatedConnections } = plan;
    const changes = { ...draft, isMe: plan.draft.isMe, updatedAt: new Date().toISOString() };
    const newConnections = movedConnections.map((moved) => ({ ...moved, id: system.createId() }));

    function updateContent(previousContent: NetworkContent): NetworkContent {
      let content = updatePerson(removePeople(previousContent, [mergedId]), keptId, changes);
      for (const { id, label, role, fromPersonId } of updatedConnections) {
        content = updateConnection(content, id, { label, role, fromPersonId });
      }
      return appendConnections(content, newConnections);
    }

    const description = `merge ${formatInlineName(mergedPerson.name)} into ${formatInlineName(keptPerson.name)}`;
    dispatch(editNetwork({ networkId, description, updateContent }));
  };
}
