import type { Person } from "@/types/entities";
import type { TaskGenerator } from "@/types/task";

import { computeBetweenness } from "./computeBetweenness";
import type { ConnectionGraph } from "./connectionGraph";

const MAX_KEY_PERSON_COUNT = 10;
/** Below one whole pair, a person is only one of several ways between people who are close. */
const MIN_SCORE = 1;
/** Rounding to this precision makes scores that differ by floating-point error equal. */
const SCORE_PRECISION = 1e6;

export interface KeyPerson {
  person: Person;
  connectionCount: number;
  /** The fraction of the network's shortest paths that pass through the person. */
  pathRatio: number;
}

/** Returns the people who most often lie between two others, except the one with `isMe`. */
export function* findKeyPeople(graph: ConnectionGraph): TaskGenerator<KeyPerson[]> {
  const { people, adjacencyList } = graph;
  const { scores, pairCount } = yield* computeBetweenness(adjacencyList);
  return scores
    .map((score, index) => ({
      index,
      score: Math.round(score * SCORE_PRECISION) / SCORE_PRECISION,
    }))
    .filter(({ index, score }) => score >= MIN_SCORE && !people[index].isMe)
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .slice(0, MAX_KEY_PERSON_COUNT)
    .map(({ index, score }) => ({
      person: people[index],
      connectionCount: adjacencyList[index].length,
      pathRatio: score / pairCount,
    }));
}
