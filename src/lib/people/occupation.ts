import type { PersonDetails } from "@/types/entities";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

/** Returns a text such as "Designer · Globex", or undefined when `person` has neither field. */
export function formatOccupation({ jobTitle, workplace }: PersonDetails): string | undefined {
  return joinNonEmpty([jobTitle, workplace], " · ") || undefined;
}
