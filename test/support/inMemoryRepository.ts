import { getPairKey } from "@/lib/model/connections";
import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";

const TABLE_NAMES = ["networks", "people", "connections", "groups", "relationshipTypes"];

function indexById(entities) {
  return new Map(entities.map((entity) => [entity.id, entity]));
}

function applyDeletes(dataset, changes) {
  const result = { ...dataset };
  for (const tableName of TABLE_NAMES) {
    const deletedById = indexById(changes[tableName].deleted);
    result[tableName] = dataset[tableName].filter(({ id }) => !deletedById.has(id));
  }
  const networksById = indexById(result.networks);
  result.people = result.people.filter(({ networkId }) => networksById.has(networkId));
  result.groups = result.groups.filter(({ networkId }) => networksById.has(networkId));
  const peopleById = indexById(result.people);
  result.connections = result.connections.filter(
    ({ aId, bId }) => peopleById.has(aId) && peopleById.has(bId),
  );
  return result;
}

function applyUpserts(dataset, changes) {
  const result = { ...dataset, settings: changes.settings ?? dataset.settings };
  for (const tableName of TABLE_NAMES) {
    const entitiesById = indexById([...dataset[tableName], ...changes[tableName].upserted]);
    result[tableName] = [...entitiesById.values()];
  }
  return result;
}

function checkConstraints({ networks, people, connections, relationshipTypes }) {
  const networksById = indexById(networks);
  const peopleById = indexById(people);
  const typesById = indexById(relationshipTypes);
  for (const { id, networkId } of people) {
    if (!networksById.has(networkId)) throw new Error(`Person ${id} has no network ${networkId}`);
  }
  const pairKeys = new Set();
  for (const connection of connections) {
    const { id, networkId, aId, bId, typeId } = connection;
    const isValid =
      aId !== bId &&
      [aId, bId].every((personId) => peopleById.get(personId)?.networkId === networkId) &&
      typesById.has(typeId) &&
      !pairKeys.has(getPairKey(connection));
    if (!isValid) throw new Error(`Connection ${id} violates a constraint`);
    pairKeys.add(getPairKey(connection));
  }
}

/** A Repository with the cascades and constraints of the SQLite schema. */
export function createInMemoryRepository(initialDataset = FIRST_LAUNCH_DATASET) {
  let dataset = initialDataset;
  return {
    loadDataset: async () => dataset,
    async saveChanges(changes) {
      const nextDataset = applyUpserts(applyDeletes(dataset, changes), changes);
      checkConstraints(nextDataset);
      dataset = nextDataset;
    },
    async eraseRemovedText() {},
    async replaceDataset(nextDataset) {
      checkConstraints(nextDataset);
      dataset = nextDataset;
    },
  };
}
