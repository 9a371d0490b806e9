import { arrangePeople } from "@/lib/graph/arrangePeople";
import { addJitter, findFreePositions } from "@/lib/graph/placement";
import { applyPlan, createConnections, type PlanContext } from "@/lib/import/applyPlan";
import { countChanges } from "@/lib/import/importCounts";
import { resolveTypes } from "@/lib/import/resolveTypes";
import { storePhotos } from "@/lib/import/storePhotos";
import type { ImportPlan, ImportResult } from "@/lib/import/types";
import { DEFAULT_VIEWPORT, EMPTY_CONTENT } from "@/lib/model/defaults";
import { runWithPhotoRollback } from "@/lib/model/photoRollback";
import type { Point } from "@/types/geometry";
import type { TaskOptions } from "@/types/task";
import { createStageOptions, yieldToInterface } from "@/utils/tasks";

import { selectNetwork } from "../selectors/networkSelectors";
import { selectNetworkPeople } from "../selectors/personSelectors";
import { selectRelationshipTypes } from "../selectors/relationshipTypeSelectors";
import type { AppThunk } from "../store";
import { commitEdit } from "./editThunks";
import { fitPeople } from "./graphViewThunks";

interface PlanCommit {
  networkId: string;
  plan: ImportPlan;
  /** The position of each of `plan.people`. */
  positions: Point[];
  /** Undefined adds no step to the history. */
  description: string | undefined;
  /** Runs Auto Layout on the new people, from `positions`. */
  shouldArrange?: boolean;
}

/** Stores the photos, then the records in one edit. When it rejects, nothing has changed. */
export function commitPlan(
  { networkId, plan, positions, description, shouldArrange = false }: PlanCommit,
  options: TaskOptions,
): AppThunk<Promise<ImportResult>> {
  return (dispatch, getState, services) =>
    runWithPhotoRollback(services.photoStore, async (newPhotoPaths) => {
      const { createId } = services.system;
      // Lets the screen show the progress, even when there is no photo to wait for.
      await yieldToInterface(options.signal);
      const photoStage = createStageOptions(options, 0, shouldArrange ? 0.5 : 1);
      const { photoSetsById, warnings } = await storePhotos(
        plan,
        services,
        newPhotoPaths,
        photoStage,
      );

      const types = selectRelationshipTypes(getState());
      const { typeIdsByName, createdTypes } = resolveTypes(plan.connections, types, createId);
      const context: PlanContext = {
        networkId,
        createId,
        timestamp: new Date().toISOString(),
        placements: positions.map(({ x, y }) => ({ id: createId(), x, y })),
        typeIdsByName,
        photoSetsById,
      };
      const connections = await createConnections(plan, context, { signal: options.signal });
      if (shouldArrange) {
        const { people } = applyPlan(EMPTY_CONTENT, plan, [], context);
        const layoutStage = createStageOptions(options, 0.5, 1);
        context.placements = await arrangePeople(people, connections, layoutStage);
      }

      await dispatch(
        commitEdit({
          networkId,
          description,
          updateContent: (content) => applyPlan(content, plan, connections, context),
          createdTypes,
          shouldRestoreView: true,
        }),
      );
      return {
        personIds: context.placements.map(({ id }) => id),
        ...countChanges(plan),
        warnings: [...plan.warnings, ...warnings],
      };
    });
}

/** Returns the ids in `plan` of the people who gain a connection, a role, a group or details. */
function listChangedIds(plan: ImportPlan): string[] {
  const { connections, roleUpdates, updates, groupsByPersonId } = plan;
  return [
    ...[...connections, ...roleUpdates].flatMap(({ aId, bId }) => [aId, bId]),
    ...updates.map(({ personId }) => personId),
    ...groupsByPersonId.keys(),
  ];
}

/** Imports into the open network as one undo step. An empty network ends laid out. */
export function runImport(
  networkId: string,
  plan: ImportPlan,
  options: TaskOptions,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState) => {
    const people = selectNetworkPeople(getState(), networkId);
    const viewport = selectNetwork(getState(), networkId)?.viewport ?? DEFAULT_VIEWPORT;
    const origin = addJitter(viewport, Math.random);
    const positions = findFreePositions(people, origin, plan.people.length);
    const shouldArrange = people.length === 0;

    const result = await dispatch(
      commitPlan({ networkId, plan, positions, description: "import", shouldArrange }, options),
    );
    dispatch(fitPeople(networkId, new Set([...result.personIds, ...listChangedIds(plan)])));
    return result;
  };
}
