import { appendConnections } from "@/lib/edits/connectionEdits";
import { formatStepName } from "@/lib/edits/formatStepName";
import { removePeople, updatePerson } from "@/lib/edits/personEdits";
import type { PersonDraft } from "@/types/entities";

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
    if (!plan)
      throw new Error(
        `keptId ${keptId} and mergedId ${mergedId} are not two people of ${networkId}`,
      );

    const changes = { ...draft, updatedAt: new Date().toISOString() };
    const connections = plan.movedConnections.map((connection) => ({
      ...connection,
      id: system.createId(),
    }));
    dispatch(
      editNetwork({
        networkId,
        description: `merge ${formatStepName(plan.mergedPerson)} into ${formatStepName(plan.keptPerson)}`,
        updateContent: (content) =>
          appendConnections(
            updatePerson(removePeople(content, [mergedId]), keptId, changes),
            connections,
          ),
      }),
    );
  };
}
