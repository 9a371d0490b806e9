import { formatOccupation } from "@/lib/people/occupation";
import type { PersonDetails } from "@/types/entities";
import { formatConnectionCount } from "@/utils/counts";
import { isolateDirection } from "@/utils/textDirection";

/** Returns a text such as "Designer · Acme · 5 connections". */
export function describePerson(person: PersonDetails, connectionCount: number): string {
  const occupation = formatOccupation(person);
  const countText =
    connectionCount === 0 ? "No connections" : formatConnectionCount(connectionCount);
  return occupation === undefined ? countText : `${isolateDirection(occupation)} · ${countText}`;
}
