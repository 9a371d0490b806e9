import * as fc from "fast-check";

import { getPairKey } from "@/lib/model/connections";
import { BUILT_IN_TYPES, FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import { getTypeNameKey } from "@/lib/model/relationshipTypes";
import { createRoleAcceptor } from "@/lib/model/roleCycles";
import { createConnectionRole, RELATIVE_ROLES } from "@/lib/model/roles";
import { createBackup } from "@/redux/thunks/backupThunks";
import {
  colorArbitrary,
  connectionDetailsArbitrary,
  networkDetailsArbitrary,
  personDetailsArbitrary,
  pickItem,
  pointArbitrary,
  settingsArbitrary,
  typeDetailsArbitrary,
  viewportArbitrary,
} from "@test/arbitraries";
import {
  buildConnection,
  buildCustomType,
  buildGroup,
  buildNetwork,
  buildPerson,
} from "@test/factories";
import { normalizeDataset, restoreBytes } from "@test/testBackups";
import { recordSharedFiles } from "@test/testFiles";
import { createTestStore } from "@test/testStore";

const ZIP_SIGNATURES = ["PK\x03\x04", "PK\x07\x08", "PK\x01\x02", "PK\x05\x06", "PK\x06\x07"];

const photoBytesArbitrary = fc
  .array(fc.oneof(fc.uint8Array(), fc.constantFrom(...ZIP_SIGNATURES)))
  .map((parts) => Buffer.concat(parts.map((part) => Buffer.from(part))));

const typesArbitrary = fc
  .tuple(
    fc.array(colorArbitrary, { maxLength: BUILT_IN_TYPES.length }),
    fc.uniqueArray(typeDetailsArbitrary, { selector: ({ name }) => getTypeNameKey(name) }),
  )
  .map(([colors, customTypes]) => [
    ...BUILT_IN_TYPES.map((type, index) => ({ ...type, colorHex: colors[index] ?? type.colorHex })),
    ...customTypes.map((details, index) =>
      buildCustomType(`type-${index}`, { ...details, order: BUILT_IN_TYPES.length + index }),
    ),
  ]);

const GROUP_NAMES = ["Book club", "Choir", "가족"];

const personSpecArbitrary = fc.record({
  groupIndexes: fc.shuffledSubarray([...GROUP_NAMES.keys()]),
  details: personDetailsArbitrary,
  position: pointArbitrary,
  photos: fc.array(photoBytesArbitrary, { maxLength: 3 }),
  photoIndex: fc.nat(),
});

const networkSpecArbitrary = fc.record({
  details: networkDetailsArbitrary,
  view: fc.record({ viewport: viewportArbitrary, showLabels: fc.boolean() }),
  personSpecs: fc.array(personSpecArbitrary),
  connectionSpecs: fc.array(
    fc.tuple(
      connectionDetailsArbitrary,
      fc.nat(),
      fc.nat(),
      fc.nat(),
      fc.constantFrom(undefined, ...Object.keys(RELATIVE_ROLES)),
    ),
  ),
});

function buildPeople(personSpecs, networkId, bytesByPath) {
  return personSpecs.map(({ details, position, photos, photoIndex, groupIndexes }, personIndex) => {
    const id = `${networkId}-person-${personIndex}`;
    const photoUris = photos.map((_bytes, index) => `photos/${id}-${index}.jpg`);
    photoUris.forEach((path, index) => bytesByPath.set(path, photos[index]));
    const mainPhotoIndex = photoIndex % Math.max(photos.length, 1);
    return buildPerson(id, {
      ...details,
      ...position,
      networkId,
      photoUris,
      mainPhotoIndex,
      groupIds: groupIndexes.map((index) => `${networkId}-group-${index}`),
      isMe: personIndex === 1 || undefined,
    });
  });
}

function buildConnections(connectionSpecs, people, types) {
  const connectionsByPairKey = new Map();
  for (const [details, aIndex, bIndex, typeIndex, relativeRole] of connectionSpecs) {
    const [personA, personB] = [pickItem(people, aIndex), pickItem(people, bIndex)];
    if (personA === personB) continue;
    const connection = buildConnection(personA.id, personB.id, {
      ...details,
      ...createConnectionRole(relativeRole, personA.id, personB.id),
      networkId: personA.networkId,
      typeId: pickItem(types, typeIndex).id,
    });
    connectionsByPairKey.set(getPairKey(connection), connection);
  }
  return [...connectionsByPairKey.values()].filter(createRoleAcceptor([]));
}

async function createSourceStore(networkSpecs, relationshipTypes, settings) {
  const dataset = {
    networks: [],
    people: [],
    connections: [],
    groups: [],
    relationshipTypes,
    settings: { ...settings },
  };
  const bytesByPath = new Map();
  for (const [order, { details, view, personSpecs, connectionSpecs }] of networkSpecs.entries()) {
    const network = buildNetwork(`network-${order}`, { ...details, ...view, order });
    const people = buildPeople(personSpecs, network.id, bytesByPath);
    dataset.networks.push(network);
    for (const [index, name] of GROUP_NAMES.entries()) {
      const id = `${network.id}-group-${index}`;
      dataset.groups.push(buildGroup(name, { id, networkId: network.id }));
    }
    dataset.people.push(...people);
    dataset.connections.push(...buildConnections(connectionSpecs, people, relationshipTypes));
  }
  const store = await createTestStore(dataset);
  store.services.photoStore.readPhoto = async (path) => bytesByPath.get(path);
  return store;
}

test("restoring any backup into a fresh install gives back every record, photo and setting", async () => {
  const property = fc.asyncProperty(
    fc.array(networkSpecArbitrary, { minLength: 1, maxLength: 4 }),
    typesArbitrary,
    settingsArbitrary,
    async (networkSpecs, types, settings) => {
      const source = await createSourceStore(networkSpecs, types, settings);
      const sharedFiles = recordSharedFiles(source.services);
      const target = await createTestStore(FIRST_LAUNCH_DATASET);

      await source.dispatch(createBackup("directory"));
      await restoreBytes(target, sharedFiles[0].bytes);

      const storedDataset = await target.services.repository.loadDataset();
      expect(await normalizeDataset(storedDataset, target.services.photoStore)).toEqual(
        await normalizeDataset(source.getDataset(), source.services.photoStore),
      );
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
