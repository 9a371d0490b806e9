import { findConnectionsAmong } from "@/lib/analysis/subgraphs";
import { appendConnections } from "@/lib/edits/connectionEdits";
import { appendPeople } from "@/lib/edits/personEdits";
import { remapEndpoints } from "@/lib/model/connections";
import { runWithPhotoRollback } from "@/lib/model/photoRollback";
import { replacePhotoPaths } from "@/lib/model/photoSet";
import type { Person } from "@/types/entities";
import type { PhotoStore } from "@/types/photos";
import type { TaskOptions } from "@/types/task";
import { throwIfCancelled } from "@/utils/cancellation";
import { createScheduler } from "@/utils/scheduler";

import { selectNetworkConnections } from "../selectors/connectionSelectors";
import { selectNetworkPeople } from "../selectors/personSelectors";
import type { AppThunk } from "../store";
import { buildConnections } from "./connectionThunks";
import { editNetwork } from "./editThunks";
import { buildPeople } from "./personThunks";

interface CopyRequest {
  sourceNetworkId: string;
  targetNetworkId: string;
  personIds: string[];
}

/**
 * Resolves to the path of each copy by its source path. A missing file has no entry. After a failure
 * or a cancellation, no copy remains.
 */
function copyPhotos(photoStore: PhotoStore, sourcePaths: string[], options: TaskOptions) {
  return runWithPhotoRollback(photoStore, async (copiedPaths) => {
    const scheduler = createScheduler(options);
    // Lets the caller show its progress, even when there is no photo to wait for.
    await scheduler.yieldControl(0);
    for (const [index, sourcePath] of sourcePaths.entries()) {
      if (scheduler.shouldYield()) await scheduler.yieldControl(index / sourcePaths.length);
      const bytes = await photoStore.readPhoto(sourcePath);
      if (bytes) copiedPaths.set(sourcePath, await photoStore.writePhoto(bytes));
    }
    throwIfCancelled(options.signal);
    return copiedPaths;
  });
}

/**
 * Adds independent copies of people, their photo files and the connections among them to another
 * network. When it rejects, nothing has changed.
 */
export function copyPeople(
  { sourceNetworkId, targetNetworkId, personIds }: CopyRequest,
  options: TaskOptions = {},
): AppThunk<Promise<Person[]>> {
  return async (dispatch, getState, { photoStore }) => {
    const state = getState();
    const sourceIds = new Set(personIds);
    const people = selectNetworkPeople(state, sourceNetworkId).filter(({ id }) =>
      sourceIds.has(id),
    );
    const connections = selectNetworkConnections(state, sourceNetworkId);

    const sourcePaths = people.flatMap((person) => person.photoUris);
    const copiedPaths = await copyPhotos(photoStore, sourcePaths, options);

    const personDrafts = people.map((person) => ({
      ...replacePhotoPaths(person, copiedPaths),
      groupIds: [],
    }));
    const copies = dispatch(buildPeople(targetNetworkId, personDrafts));
    const copyIds = Object.fromEntries(people.map(({ id }, index) => [id, copies[index].id]));
    const connectionDrafts = findConnectionsAmong(connections, personIds).map((connection) =>
      remapEndpoints(connection, (personId) => copyIds[personId]),
    );
    const newConnections = dispatch(buildConnections(targetNetworkId, connectionDrafts));
    dispatch(
      editNetwork({
        networkId: targetNetworkId,
        description: undefined,
        updateContent: (content) =>
          appendConnections(appendPeople(content, copies), newConnections),
      }),
    );
    return copies;
  };
}
