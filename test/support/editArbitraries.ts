import * as fc from "fast-check";

import { RELATIVE_ROLES } from "@/lib/model/roles";
import { selectDataset } from "@/redux/selectors/datasetSelectors";

import {
  connectionDetailsArbitrary,
  networkDetailsArbitrary,
  personDetailsArbitrary,
  pickItem,
  pointArbitrary,
  settingsArbitrary,
  typeDetailsArbitrary,
  viewportArbitrary,
} from "./arbitraries";
import { FINAL_EDITS, UNDOABLE_EDITS } from "./reliabilityEdits";

function createEditArbitrary(editTables, networkIndexArbitrary) {
  const edits = editTables.flatMap((table) =>
    Object.entries(table).flatMap(([targetKind, editsByName]) =>
      Object.entries(editsByName).map(([name, runEdit]) => ({ name, targetKind, runEdit })),
    ),
  );
  return fc.record({
    edit: fc.constantFrom(...edits),
    targetIndices: fc.record({
      network: networkIndexArbitrary,
      group: fc.nat(),
      person: fc.nat(),
      otherPerson: fc.nat(),
      connection: fc.nat(),
      type: fc.nat(),
    }),
    values: fc.record({
      network: networkDetailsArbitrary,
      viewport: viewportArbitrary,
      person: personDetailsArbitrary,
      position: pointArbitrary,
      connection: connectionDetailsArbitrary,
      type: typeDetailsArbitrary,
      settings: settingsArbitrary,
      relativeRole: fc.constantFrom(undefined, ...Object.keys(RELATIVE_ROLES)),
      contactId: fc.constantFrom("C1", "C2", "C3"),
    }),
  });
}

export const editArbitrary = createEditArbitrary(
  [UNDOABLE_EDITS, FINAL_EDITS],
  fc.constantFrom(0, 0, 0, 1, 2),
);
/** Edits only the first network, so that one history holds all the steps. */
export const undoableEditArbitrary = createEditArbitrary([UNDOABLE_EDITS], fc.constant(0));

function pickTargets(dataset, indices) {
  const network = pickItem(dataset.networks, indices.network);
  const isInNetwork = ({ networkId }) => networkId === network.id;
  const people = dataset.people.filter(isInNetwork);
  return {
    networks: dataset.networks,
    network,
    people,
    person: pickItem(people, indices.person),
    otherPerson: pickItem(people, indices.otherPerson),
    connection: pickItem(dataset.connections.filter(isInNetwork), indices.connection),
    group: pickItem(dataset.groups.filter(isInNetwork), indices.group),
    types: dataset.relationshipTypes,
    type: pickItem(dataset.relationshipTypes, indices.type),
  };
}

/** Applies a value of an edit arbitrary. Does nothing when the state has no record to apply it to. */
export async function applyEdit(app, { edit: { targetKind, runEdit }, targetIndices, values }) {
  const targets = pickTargets(selectDataset(app.getState()), targetIndices);
  if (targetKind === "app" || targets[targetKind]) await runEdit({ ...app, ...targets, values });
}
