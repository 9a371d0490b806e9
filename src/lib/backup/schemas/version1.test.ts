import { readFileSync } from "node:fs";

import { unzipSync, zipSync } from "fflate";

import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import { restoreBytes } from "@test/testBackups";
import { createTestStore } from "@test/testStore";

const FIXTURE_BYTES = readFileSync(
  require.resolve("../../../../test/fixtures/version1/backup.zip"),
);
const LONG_GRAPHEME = `a${"\u0301".repeat(1e6)}`;

/** Restores the fixture with each text of `replacements` changed, uncompressed as 1.0.0 writes it. */
async function restoreEditedFixture(path, replacements) {
  const entries = unzipSync(FIXTURE_BYTES);
  let text = Buffer.from(entries[path]).toString();
  for (const [oldText, newText] of replacements) text = text.replace(oldText, newText);
  const store = await createTestStore(FIRST_LAUNCH_DATASET);
  const editedEntries = { ...entries, [path]: new TextEncoder().encode(text) };
  await restoreBytes(store, zipSync(editedEntries, { level: 0 }));
  return store.getDataset();
}

test.each([
  ["a million combining marks", LONG_GRAPHEME, LONG_GRAPHEME.slice(0, 6400)],
  ["a zero-width space", "\u200B", "Unnamed"],
])("a version 1 backup with a name of %s restores", async (_description, name, expectedName) => {
  const { people } = await restoreEditedFixture("people.jsonl", [["Ana Silva", name]]);

  expect(people[0].name).toBe(expectedName);
});

test("a version 1 backup with an invisible icon restores with the default icon", async () => {
  const { networks } = await restoreEditedFixture("kithmap.json", [["💼", "\u200B"]]);

  expect(networks[0].icon).toBe("●");
});

test("two version 1 types whose names become equal restore as one type", async () => {
  const { connections } = await restoreEditedFixture("kithmap.json", [
    ['"Band"', `"${LONG_GRAPHEME}1"`],
    [/(?<="id": "family",\s+"name": )"Family"/, `"${LONG_GRAPHEME}2"`],
  ]);

  expect(connections[0].typeId).toBe(connections[1].typeId);
});
