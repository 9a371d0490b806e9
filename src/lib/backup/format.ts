// docs/backup-format.md describes this format. Every release must read every earlier version.
export const FORMAT_NAME = "kithmap-backup";
export const FORMAT_VERSION = 2;

export const MANIFEST_PATH = "kithmap.json";
export const PEOPLE_PATH = "people.jsonl";
export const CONNECTIONS_PATH = "connections.jsonl";
export const PHOTO_PATH_PATTERN = /^photos\/[\w-]+\.jpg$/;
