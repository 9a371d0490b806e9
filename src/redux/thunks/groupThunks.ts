import { formatStepName } from "@/lib/edits/formatStepName";
import { addMembers, ensureGroups, type GroupRequest } from "@/lib/edits/groupEdits";
import { formatCount } from "@/utils/counts";

import type { AppThunk } from "../store";
import { editNetwork } from "./editThunks";

/** Creates groups with their members, as one step. A name that is in use adds to that group. */
export function createGroups(
  networkId: string,
  drafts: (GroupRequest & { personIds: string[] })[],
): AppThunk {
  return (dispatch, _getState, { system: { createId } }) => {
    const subject =
      drafts.length === 1
        ? `the group ${formatStepName(drafts[0])}`
        : formatCount(drafts.length, "group");
    dispatch(
      editNetwork({
        networkId,
        description: `create ${subject}`,
        updateContent(previousContent) {
          let { content, groupIds } = ensureGroups(previousContent, drafts, {
            networkId,
            createId,
          });
          for (const [index, { personIds }] of drafts.entries()) {
            content = addMembers(content, groupIds[index], personIds);
          }
          return content;
        },
      }),
    );
  };
}
