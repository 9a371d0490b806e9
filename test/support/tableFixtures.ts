import { parseImportFile } from "@/lib/import/parseImportFile";
import { readImportFiles } from "@/lib/import/readImportFiles";

/** Reads strings or bytes as the files "1.csv", "2.csv" and so on. */
export function readFiles(...contents) {
  const files = contents.map((content, index) => ({
    name: `${index + 1}.csv`,
    bytes: Buffer.from(content),
  }));
  return readImportFiles(files, {});
}

export async function parseFiles(...contents) {
  return parseImportFile(await readFiles(...contents));
}

/** Returns "Ana is parent of Ben" for a role with a direction, and otherwise "Ana – Ben". */
export function describeConnections({ people, connections }) {
  const getName = (id) => people.find((person) => person.id === id).name;
  return connections.map(({ aId, bId, role, fromPersonId }) =>
    fromPersonId === undefined
      ? `${getName(aId)} – ${getName(bId)}`
      : `${getName(fromPersonId)} is ${role} of ${getName(fromPersonId === aId ? bId : aId)}`,
  );
}
