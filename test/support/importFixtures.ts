import { parseImportFile } from "@/lib/import/parseImportFile";

export function parseLines(...lines) {
  return parseImportFile(new TextEncoder().encode(lines.join("\r\n")));
}

export function buildVCard(version, ...lines) {
  return ["BEGIN:VCARD", `VERSION:${version}`, ...lines, "END:VCARD"].join("\r\n");
}
