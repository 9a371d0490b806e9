import {
  convertRouteToPath,
  type ConnectionPath,
  type ConnectionIndex,
  type Route,
} from "@/lib/analysis/routeSearch";
import { getOtherPersonId, groupConnectionsByPerson } from "@/lib/model/connections";
import { getRelativeRole } from "@/lib/model/roles";
import { getRoleNoun } from "@/lib/people/roleTexts";
import type { Connection, RelativeRole } from "@/types/entities";

import { formatBloodTerm } from "./bloodTerms";
import { continuesTerm, findKinshipRoutes } from "./kinshipRoutes";

/** What the last person of the path is to the first. */
export interface Kinship extends ConnectionPath {
  /** For example "partner's cousin". */
  description: string;
  /** The person whom each term names: the partner, then the cousin. */
  termPersonIds: string[];
}

/** The steps of a path that one term describes. */
interface TermSegment {
  fromId: string;
  toId: string;
  roles: RelativeRole[];
}

function splitIntoSegments({ personIds, connections }: ConnectionPath): TermSegment[] {
  const segments: TermSegment[] = [];
  connections.forEach((connection, index) => {
    const toId = personIds[index + 1];
    const role = getRelativeRole(connection, toId);
    if (role === undefined) return;
    const segment = segments.at(-1);
    if (segment && continuesTerm(segment.roles[segment.roles.length - 1], role)) {
      segment.toId = toId;
      segment.roles.push(role);
    } else {
      segments.push({ fromId: personIds[index], toId, roles: [role] });
    }
  });
  return segments;
}

function listParentIds(index: ConnectionIndex, personId: string): string[] {
  return (index.get(personId) ?? [])
    .filter((connection) => getRelativeRole(connection, personId) === "child")
    .map((connection) => getOtherPersonId(connection, personId));
}

/** With fewer than two known parents, an unrecorded parent could be shared too. */
function areHalfSiblings(index: ConnectionIndex, firstId: string, secondId: string): boolean {
  const firstParentIds = listParentIds(index, firstId);
  const secondParentIds = listParentIds(index, secondId);
  const sharedCount = firstParentIds.filter((id) => secondParentIds.includes(id)).length;
  return firstParentIds.length >= 2 && secondParentIds.length >= 2 && sharedCount === 1;
}

function formatTerm(index: ConnectionIndex, { fromId, toId, roles }: TermSegment): string {
  // A sibling is one generation up to a shared parent, recorded or not, and one down.
  const upCount = roles.filter((role) => role === "parent" || role === "sibling").length;
  const downCount = roles.filter((role) => role === "child" || role === "sibling").length;
  if (upCount + downCount === 0) return getRoleNoun(roles[0]);
  const isHalf = upCount === 1 && downCount === 1 && areHalfSiblings(index, fromId, toId);
  return isHalf ? "half-sibling" : formatBloodTerm(upCount, downCount);
}

function createKinship(index: ConnectionIndex, route: Route | undefined): Kinship | undefined {
  if (!route?.connection) return undefined;
  const path = convertRouteToPath(route);
  const segments = splitIntoSegments(path);
  return {
    ...path,
    description: segments.map((segment) => formatTerm(index, segment)).join("'s "),
    termPersonIds: segments.map(({ toId }) => toId),
  };
}

export function findKinship(
  index: ConnectionIndex,
  fromId: string,
  toId: string,
  maxTermCount?: number,
): Kinship | undefined {
  return createKinship(index, findKinshipRoutes(index, fromId, toId, maxTermCount).get(toId));
}

/** Returns, by person id, the kinship to `fromId` of everyone whom roles link to that person. */
export function findAllKinships(
  index: ConnectionIndex,
  fromId: string,
): Map<string, Kinship | undefined> {
  const routes = [...findKinshipRoutes(index, fromId).values()];
  return new Map(routes.map((route) => [route.personId, createKinship(index, route)]));
}

/**
 * Returns what `toId` is to `fromId`, such as "aunt or uncle" or "partner's sibling". It is
 * undefined if no roles link them, or if the ids are equal.
 */
export function describeKinship(
  connections: Connection[],
  fromId: string,
  toId: string,
): string | undefined {
  return findKinship(groupConnectionsByPerson(connections), fromId, toId)?.description;
}
