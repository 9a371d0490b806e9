import { appendConnections } from "@/lib/edits/connectionEdits";
import { ensureGroups } from "@/lib/edits/groupEdits";
import { appendPeople, updatePeople } from "@/lib/edits/personEdits";
import { addMissingRoles } from "@/lib/edits/roleEdits";
import { pickPersonDetails } from "@/lib/model/personFields";
import type { PhotoSet } from "@/lib/model/photoSet";
import type { Connection, NetworkContent, Person } from "@/types/entities";
import type { Point } from "@/types/geometry";
import type { TaskOptions } from "@/types/task";
import { groupBy } from "@/utils/collections";
import { forEachInSlices } from "@/utils/tasks";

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

/** Returns the records of `plan.connections`, which can be too many to create in one step. */
export async function createConnections(
  plan: ImportPlan,
  { networkId, createId, timestamp, placements, typeIdsByName }: PlanContext,
  options: TaskOptions,
): Promise<Connection[]> {
  const recordIdsByPlanId = new Map(plan.people.map(({ id }, index) => [id, placements[index].id]));
  const getRecordId = (planId: string) => recordIdsByPlanId.get(planId) ?? planId;
  const connections: Connection[] = [];
  await forEachInSlices(plan.connections, options, (connection) => {
    const { aId, bId, role, fromPersonId, strength, label, typeName = "" } = connection;
    connections.push({
      id: createId(),
      networkId,
      aId: getRecordId(aId),
      bId: getRecordId(bId),
      typeId: typeIdsByName.get(typeName) ?? connection.defaultTypeId,
      strength,
      label,
      role,
      fromPersonId: fromPersonId && getRecordId(fromPersonId),
      createdAt: timestamp,
    });
  });
  return connections;
}

/** Returns the values of `updates` for the fields that `person` has no value for. */
function collectMissingDetails(person: Person, updates: PersonUpdate[]): PersonUpdate["details"] {
  const entries = updates.flatMap(({ details }) => Object.entries(details)).reverse();
  return Object.fromEntries(entries.filter(([key]) => person[key as keyof Person] === undefined));
}

/** Adds `plan` and the records of its `connections`. It replaces no value that `content` has. */
export function applyPlan(
  content: NetworkContent,
  plan: ImportPlan,
  connections: Connection[],
  context: PlanContext,
): NetworkContent {
  const { timestamp, placements, photoSetsById } = context;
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

  const contentWithPeople = appendPeople(contentWithGroups, createPeople(plan, context));
  const updatedContent = addMissingRoles(
    updatePeople(contentWithPeople, getChanges),
    plan.roleUpdates,
  );
  return appendConnections(updatedContent, connections);
}
