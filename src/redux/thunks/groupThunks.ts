import {
  addMembers,
  ensureGroups,
  removeGroup,
  removeMembers,
  updateGroup,
  type GroupRequest,
} from "@/lib/edits/groupEdits";
import type { GroupDetails } from "@/lib/validation/groupSchema";
import type { Group } from "@/types/entities";
import { formatCount } from "@/utils/counts";
import { formatInlineName } from "@/utils/nameList";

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
        ? `the group ${formatInlineName(drafts[0].name)}`
        : formatCount(drafts.length, "group");
    dispatch(
      editNetwork({
        networkId,
        description: `create ${subject}`,
        updateContent(previousContent) {
          const { content, groupIds } = ensureGroups(previousContent, drafts, {
            networkId,
            createId,
          });
          return addMembers(
            content,
            drafts.map(({ personIds }, index) => ({ groupId: groupIds[index], personIds })),
          );
        },
      }),
    );
  };
}

export function editGroup(group: Group, details: GroupDetails): AppThunk {
  return editNetwork({
    networkId: group.networkId,
    description: `edit the group ${formatInlineName(group.name)}`,
    updateContent: (content) => updateGroup(content, group.id, details),
  });
}

export function changeMembers(
  group: Group,
  addedIds: string[],
  removedIds: string[] = [],
): AppThunk {
  return editNetwork({
    networkId: group.networkId,
    description: `change who is in ${formatInlineName(group.name)}`,
    updateContent: (content) =>
      removeMembers(
        addMembers(content, [{ groupId: group.id, personIds: addedIds }]),
        group.id,
        removedIds,
      ),
  });
}

export function deleteGroup(group: Group): AppThunk {
  return editNetwork({
    networkId: group.networkId,
    description: `delete the group ${formatInlineName(group.name)}`,
    updateContent: (content) => removeGroup(content, group.id),
  });
}
