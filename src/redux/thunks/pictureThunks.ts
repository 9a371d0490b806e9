import { createNetworkPicture, createTreePicture } from "@/lib/picture/createPictures";
import type { Picture, PictureSubject } from "@/lib/picture/types";
import type { ColorScheme } from "@/lib/theme/palettes";
import { createTree } from "@/lib/tree/createTree";
import { runInSlices } from "@/utils/tasks";

import { selectConnectionsByPersonId } from "../selectors/connectionSelectors";
import { selectNetwork, selectNetworkContent } from "../selectors/networkSelectors";
import { selectPeopleById } from "../selectors/personSelectors";
import { selectPictureSubset } from "../selectors/pictureSelectors";
import { selectRelationshipTypesById } from "../selectors/relationshipTypeSelectors";
import type { AppThunk } from "../store";

export function computePicture(
  networkId: string,
  subject: PictureSubject,
  colorScheme: ColorScheme,
  signal: AbortSignal,
): AppThunk<Promise<Picture>> {
  return async (_dispatch, getState) => {
    const state = getState();
    const network = selectNetwork(state, networkId);
    if (!network) throw new Error(`No network has the id ${networkId}`);
    const typesById = selectRelationshipTypesById(state);

    if (typeof subject === "object") {
      const tree = createTree(
        selectConnectionsByPersonId(state, networkId),
        selectPeopleById(state, networkId),
        subject.kind,
        { personId: subject.personId, visitedIds: new Set(subject.visitedIds) },
      );
      return createTreePicture(network, tree, typesById, colorScheme);
    }
    const subset = subject === "subset" ? selectPictureSubset(state, networkId) : undefined;
    const input = {
      ...(subset?.content ?? selectNetworkContent(state, networkId)),
      typesById,
      colorScheme,
      isFiltered: false,
      emphasis: subset && { selectedPersonIds: subset.selectedPersonIds },
    };
    return runInSlices(createNetworkPicture(network, input, subset?.description), { signal });
  };
}
