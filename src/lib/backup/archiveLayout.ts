import { BackupError } from "./backupError";
import { CONNECTIONS_PATH, MANIFEST_PATH, PEOPLE_PATH } from "./format";
import { checkPhotoPath } from "./validation";
import type { ZipEntry } from "./zip/zipDirectory";

const RECORD_PATHS = [MANIFEST_PATH, PEOPLE_PATH, CONNECTIONS_PATH];
/** Files that Finder and Explorer add when the user zips an unzipped backup again. */
const METADATA_PATH_PATTERN = /(^|\/)(__MACOSX\/.*|\._[^/]*|\.DS_Store|Thumbs\.db|desktop\.ini)$/;

/** Keys are relative to the directory of the manifest. */
export type EntriesByPath = Map<string, ZipEntry>;

export function findManifestEntry(entries: ZipEntry[]): ZipEntry {
  const entry = entries.find(({ path }) => path.split("/").pop() === MANIFEST_PATH);
  if (!entry) throw new BackupError("foreignFile", `The archive has no ${MANIFEST_PATH}`);
  return entry;
}

/** Throws if the archive has an entry that no backup contains. */
export function indexEntries(entries: ZipEntry[], manifestEntry: ZipEntry): EntriesByPath {
  const rootDirectory = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const entriesByPath: EntriesByPath = new Map();
  for (const entry of entries) {
    if (entry.path.endsWith("/") || METADATA_PATH_PATTERN.test(entry.path)) continue;
    if (!entry.path.startsWith(rootDirectory)) {
      throw new BackupError("unexpectedPath", `${entry.path} is outside ${rootDirectory}`);
    }
    const path = entry.path.slice(rootDirectory.length);
    if (!RECORD_PATHS.includes(path)) checkPhotoPath(path);
    entriesByPath.set(path, entry);
  }
  return entriesByPath;
}

export function requireEntry(entriesByPath: EntriesByPath, path: string): ZipEntry {
  const entry = entriesByPath.get(path);
  if (!entry) throw new BackupError("missingEntry", `The archive has no ${path}`);
  return entry;
}
