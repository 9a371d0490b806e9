import { computeInsights } from "@/lib/analysis/computeInsights";
import { findUnconnectedPairs } from "@/lib/analysis/unconnectedPairs";
import { createShortNames } from "@/utils/shortNames";

import { buildConnection, buildContent, buildPerson } from "./factories";

export function analyzeRecords(records, options?) {
  return computeInsights(buildContent(records), createShortNames(records.people), options);
}

/** Each word of `text` is a clique of one-letter person ids. */
export function parseCliques(text) {
  return text.split(" ").map((word) => [...word]);
}

/** Each clique is a list of person ids. `detailsById` overrides the fields of some people. */
export function analyzeCliques(cliques, detailsById = {}, groups = []) {
  const personIds = [...new Set(cliques.flat())];
  const connections = [];
  for (const clique of cliques) {
    const pairs = findUnconnectedPairs(connections, clique);
    connections.push(...pairs.map(({ aId, bId }) => buildConnection(aId, bId)));
  }
  return analyzeRecords({
    people: personIds.map((id) => buildPerson(id, detailsById[id])),
    connections,
    groups,
  });
}

export function joinIds(people) {
  return people.map((person) => person.id).join("");
}
