import * as fc from "fast-check";

import { connectionDetailsSchema } from "@/lib/validation/connectionSchema";
import { networkDetailsSchema } from "@/lib/validation/networkSchema";
import { personDetailsSchema } from "@/lib/validation/personSchema";
import { typeDetailsSchema } from "@/lib/validation/relationshipTypeSchema";

const TEXT_UNITS = [..."aZé김م '\"\\,\n\0\u2028", "👩‍👩‍👧", "\ud83d", "\ude00"];
const textArbitrary = fc.string({ unit: fc.constantFrom(...TEXT_UNITS) });

/** Generates what an editor submits: typed values that `schema` accepted and cleaned. */
function createFormArbitrary(schema, fieldArbitraries) {
  return fc
    .record(fieldArbitraries)
    .map((values) => schema.safeParse(values).data)
    .filter((values) => values !== undefined);
}

// SQLite and JSON both store -0 as 0.
const coordinateArbitrary = fc
  .double({ min: -1e6, max: 1e6, noNaN: true })
  .filter((value) => !Object.is(value, -0));

export const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });

export const viewportArbitrary = fc.record({
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  zoom: fc.double({ min: 0.01, max: 4, noNaN: true }),
});

export const colorArbitrary = fc.stringMatching(/^#[0-9A-F]{6}$/);

export const settingsArbitrary = fc.record({
  defaultShowLabels: fc.boolean(),
  theme: fc.constantFrom("system", "light", "dark"),
  isBackupCurrent: fc.boolean(),
});

export const networkDetailsArbitrary = createFormArbitrary(networkDetailsSchema, {
  name: textArbitrary,
  icon: fc.constantFrom(...TEXT_UNITS),
});

export const personDetailsArbitrary = createFormArbitrary(personDetailsSchema, {
  name: textArbitrary,
  jobTitle: textArbitrary,
  workplace: textArbitrary,
  phone: textArbitrary,
  email: textArbitrary,
  address: textArbitrary,
  notes: textArbitrary,
});

export const connectionDetailsArbitrary = createFormArbitrary(
  connectionDetailsSchema.omit({ typeId: true }),
  { strength: fc.constantFrom("strong", "weak"), label: textArbitrary },
);

export const typeDetailsArbitrary = createFormArbitrary(typeDetailsSchema, {
  name: textArbitrary,
  colorHex: colorArbitrary,
});

/** Maps any natural number to an item. Returns undefined when `items` is empty. */
export function pickItem(items, index) {
  return items[index % items.length];
}
