/** At 4 bytes a code point, the name stays below the file systems' limit of 255 bytes. */
const MAX_CODE_POINT_COUNT = 60;

/** Keeps the letters and digits of `networkName`, which are valid in every file system and URI. */
export function getExportFileName(networkName: string, extension: "csv" | "png" = "csv"): string {
  const words = networkName.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? ["Network"];
  return `${[...words.join("-")].slice(0, MAX_CODE_POINT_COUNT).join("")}.${extension}`;
}
