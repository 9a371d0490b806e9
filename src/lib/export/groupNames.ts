// The "Groups" cell is a CSV record of its own, so that a name can contain any character.
import Papa from "papaparse";

const RECORD_FORMAT = { delimiter: ";", newline: "\n" } as const;

export function formatGroupNames(names: string[]): string {
  return Papa.unparse([names], RECORD_FORMAT);
}

export function parseGroupNames(cell: string): string[] {
  const names = Papa.parse<string[]>(cell, RECORD_FORMAT).data.flat();
  return names.map((name) => name.trim()).filter((name) => name !== "");
}
