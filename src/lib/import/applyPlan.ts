import { appendConnections } from "@/lib/edits/connectionEdits";
import { ensureGroups } from "@/lib/edits/groupEdits";
import { appendPeople, updatePeople } from "@/lib/edits/personEdits";
import { remapEndpoints } from "@/lib/model/connections";
import { pickPersonDetails } from "@/lib/model/personFields";
import type { PhotoSet } from "@/lib/model/photoSet";
import type { Connection, NetworkContent, Person } from "@/types/entities";
import type { Point } from "@/types/geometry";
import { groupBy } from "@/utils/collections";

import type { ImportPlan, PersonUpdate } from "./types";

/** Everything besides an ImportPlan that its records need. */
export interface PlanContext {
  networkId: string;
  createId: () => string;
  timestamp: string;
  /** The id and the position of the record of each of `plan.people`. */
  placements: (Point & { id: string })[];
  typeIdsByName: Map<string, string>;
  /** By the person id of the plan. */
  photoSetsById: Map<string, PhotoSet>;
}

function createPeople({ people }: ImportPlan, context: PlanContext): Person[] {
  return people.map((candidate, index) => ({
    ...pickPersonDetails(candidate),
    ...context.placements[index],
    networkId: context.networkId,
    photoUris: [],
    mainPhotoIndex: 0,
    groupIds: [],
    isMe: candidate.isMe,
    sourceContactId: candidate.sourceContactId,
    createdAt: context.timestamp,
    updatedAt: context.timestamp,
  }));
}

/** Returns the values of `updates` for the fields that `person` has no value for. */
function collectMissingDetails(person: Person, updates: PersonUpdate[]): PersonUpdate["details"] {
  const entries = updates.flatMap(({ details }) => Object.entries(details)).reverse();
  return Object.fromEntries(entries.filter(([key]) => person[key as keyof Person] === undefined));
}

/** Adds the people, groups and connections of `plan`. It replaces no value that `content` has. */
export function applyPlan(
  content: NetworkContent,
  plan: ImportPlan,
  context: PlanContext,
): NetworkContent {
  const { networkId, createId, timestamp, placements, typeIdsByName, photoSetsById } = context;
  const recordIdsByPlanId = new Map(plan.people.map(({ id }, index) => [id, placements[index].id]));
  const planIdsByRecordId = new Map(plan.people.map(({ id }, index) => [placements[index].id, id]));
  const updatesByPlanId = groupBy(plan.updates, ({ personId }) => personId);
  const { content: contentWithGroups, groupIds } = ensureGroups(content, plan.groups, context);
  const idsByGroup = new Map(plan.groups.map((group, index) => [group, groupIds[index]]));

  function getChanges(person: Person): Partial<Person> | undefined {
    const planId = planIdsByRecordId.get(person.id) ?? person.id;
    const updates = updatesByPlanId.get(planId);
    const groups = plan.groupsByPersonId.get(planId);
    const photoSet = person.photoUris.length === 0 ? photoSetsById.get(planId) : undefined;
    if (!updates && !groups && !photoSet) return undefined;
    const newGroupIds = groups?.flatMap((group) => idsByGroup.get(group) ?? []) ?? [];
    return {
      ...(updates && { ...collectMissingDetails(person, updates), updatedAt: timestamp }),
      ...photoSet,
      groupIds: [...new Set([...person.groupIds, ...newGroupIds])],
    };
  }

  const connections = plan.connections.map(
    ({ aId, bId, role, fromPersonId, strength, label, typeName = "", defaultTypeId }) => {
      const connection: Connection = {
        id: createId(),
        networkId,
        aId,
        bId,
        typeId: typeIdsByName.get(typeName) ?? defaultTypeId,
        strength,
        label,
        role,
        fromPersonId,
        createdAt: timestamp,
      };
      return remapEndpoints(connection, (planId) => recordIdsByPlanId.get(planId) ?? planId);
    },
  );
  const contentWithPeople = appendPeople(contentWithGroups, createPeople(plan, context));
  return appendConnections(updatePeople(contentWithPeople, getChanges), connections);
}
