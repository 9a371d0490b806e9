import type { Connection, Person } from "@/types/entities";
import type { Point } from "@/types/geometry";

import { createCluster, type Cluster } from "./clusters";

export type SceneCache = ReturnType<typeof createSceneCache>;

function indexPeople(people: Person[]): Record<string, number> {
  const indexesById: Record<string, number> = {};
  people.forEach(({ id }, index) => (indexesById[id] = index));
  return indexesById;
}

function arePositionsEqual(first: Point[], second: Point[]): boolean {
  return (
    first.length === second.length &&
    first.every((point, index) => point.x === second[index].x && point.y === second[index].y)
  );
}

/**
 * Keeps the two costliest results of the previous scene, most of which an edit leaves valid. Each
 * function returns the same with or without them.
 */
export function createSceneCache() {
  let previous = {
    people: [] as Person[],
    connections: [] as Connection[],
    endpoints: new Int32Array(),
  };
  const clustersByGroupId = new Map<string, Cluster>();

  /** Returns the indexes in `people` of `aId` and of `bId` of each connection, interleaved. */
  function getEndpoints(people: Person[], connections: Connection[]): Int32Array {
    const hasSameOrder = previous.people.every(
      (person, index) => person === people[index] || person.id === people.at(index)?.id,
    );
    const reusableConnections = hasSameOrder ? previous.connections : [];
    const endpoints = new Int32Array(2 * connections.length);
    endpoints.set(previous.endpoints.subarray(0, endpoints.length));
    let indexesById: Record<string, number> | undefined;
    if (connections !== reusableConnections) {
      connections.forEach((connection, index) => {
        if (connection === reusableConnections[index]) return;
        indexesById ??= indexPeople(people);
        endpoints[2 * index] = indexesById[connection.aId];
        endpoints[2 * index + 1] = indexesById[connection.bId];
      });
    }
    previous = { people, connections, endpoints };
    return endpoints;
  }

  function getCluster(groupId: string, members: Point[]): Cluster {
    let cluster = clustersByGroupId.get(groupId);
    if (!cluster || !arePositionsEqual(cluster.points, members)) {
      // The copies keep no node of an earlier scene alive.
      cluster = createCluster(members.map(({ x, y }) => ({ x, y })));
      clustersByGroupId.set(groupId, cluster);
    }
    return cluster;
  }

  return { getEndpoints, getCluster };
}
