// Helpers for the in-memory file system that expo-file-system ships for Jest.
import { Directory, File, Paths } from "expo-file-system";

export function createFile(directory, filePath, content) {
  const file = new File(directory, filePath);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(content);
  return file;
}

export function listFileUris(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : entry.uri));
}

export function clearFileSystem() {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
}
