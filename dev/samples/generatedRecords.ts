import { arrangePeople } from "@/lib/graph/arrangePeople";
import { computeFitViewport, type CanvasFrame } from "@/lib/graph/fit";
import type { Records } from "@/types/entities";

/** The Graph's canvas on a 390 × 844 phone. */
export const PHONE_FRAME: CanvasFrame = {
  size: { width: 390, height: 660 },
  topInset: 56,
  bottomInset: 80,
};

/** Moves the people of a one-network dataset to the positions that Auto Layout gives them. */
export async function applyLayout(records: Records): Promise<Records> {
  const positions = await arrangePeople(records.people, records.connections, {});
  const people = records.people.map((person, index) => ({ ...person, ...positions[index] }));
  return { ...records, people };
}

/** Gives a one-network dataset the viewport that shows all its people. */
export function fitViewport(records: Records): Records {
  const viewport = computeFitViewport(records.people, PHONE_FRAME);
  return { ...records, networks: records.networks.map((network) => ({ ...network, viewport })) };
}
