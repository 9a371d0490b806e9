import { computeLayout, type Edge } from "@/lib/layout/computeLayout";
import type { Records } from "@/types/entities";

/** Moves the people of a one-network dataset to the positions that Auto Layout gives them. */
export async function applyLayout(records: Records): Promise<Records> {
  const { people, connections } = records;
  const indexById = Object.fromEntries(people.map((person, index) => [person.id, index]));
  const edges = connections.map(({ aId, bId }): Edge => [indexById[aId], indexById[bId]]);
  const positions = await computeLayout(people, edges);
  return {
    ...records,
    people: people.map((person, index) => ({ ...person, ...positions[index] })),
  };
}

/** Gives a one-network dataset the viewport that shows all its people on a 390 × 844 phone. */
export function fitViewport(records: Records): Records {
  const xs = records.people.map(({ x }) => x);
  const ys = records.people.map(({ y }) => y);
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const zoom = Math.min(330 / (right - left + 56), 460 / (bottom - top + 56), 1);
  const viewport = { x: (left + right) / 2, y: (top + bottom) / 2, zoom };
  return { ...records, networks: records.networks.map((network) => ({ ...network, viewport })) };
}
