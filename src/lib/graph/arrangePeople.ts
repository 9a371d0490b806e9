import { computeLayout } from "@/lib/layout/computeLayout";
import type { Connection, Person } from "@/types/entities";
import type { TaskOptions } from "@/types/task";

export type PersonPosition = Pick<Person, "id" | "x" | "y">;

/** Runs Auto Layout on the records of one network. */
export async function arrangePeople(
  people: Person[],
  connections: Connection[],
  taskOptions: TaskOptions,
): Promise<PersonPosition[]> {
  const indexesById = Object.fromEntries(people.map(({ id }, index) => [id, index]));
  const edges = connections.map(({ aId, bId }) => [indexesById[aId], indexesById[bId]] as const);
  const groupIds = [...new Set(people.flatMap((person) => person.groupIds))];
  const groupIndexesById = new Map(groupIds.map((id, index) => [id, index]));
  const positions = await computeLayout(people, edges, {
    ...taskOptions,
    groupIndexes: people.map((person) => groupIndexesById.get(person.groupIds[0])),
  });
  return positions.map(({ x, y }, index) => ({ id: people[index].id, x, y }));
}
