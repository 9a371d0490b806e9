import { useAppSelector } from "@/hooks/useStore";
import { describePerson } from "@/lib/analysis/descriptions";
import { selectPersonConnections } from "@/redux/selectors/connectionSelectors";
import type { Person } from "@/types/entities";

/** Returns a text such as "Acme · 5 connections". */
export function usePersonDescription(person: Person): string {
  const connectionCount = useAppSelector(
    (state) => selectPersonConnections(state, person.networkId, person.id).length,
  );
  return describePerson(person, connectionCount);
}
