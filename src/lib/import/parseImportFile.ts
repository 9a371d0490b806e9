import type { TaskOptions } from "@/types/task";

import { parseCsv } from "./csv/parseCsv";
import { ImportError } from "./importError";
import { checkFileSize } from "./limits";
import type { ImportSource } from "./types";
import { isVCard, parseVCards } from "./vcard/parseVCards";
import { summarizeWarnings, type ImportWarning } from "./warnings";

const SIGNATURE_LENGTH = 12;

/** Formats that people pick by mistake, by their first bytes. */
const UNSUPPORTED_FORMATS = [
  {
    signature: /^PK\x03\x04/,
    message:
      "This is an Excel (.xlsx), Numbers or zip file. Save the sheet as CSV UTF-8, or unzip it first. For a Kithmap backup, use Restore in Settings.",
  },
  {
    signature: /^\xD0\xCF\x11\xE0/,
    message: "This is an older Excel (.xls) or Word file. Save it as CSV UTF-8 first.",
  },
  {
    signature: /^(\xFF\xD8\xFF|\x89PNG|GIF8|RIFF.{4}WEBP|\0{3}.ftyp)/s,
    message: "This is a photo or a video. Choose a contacts file (.vcf) or a CSV file.",
  },
  { signature: /^%PDF-/, message: "This is a PDF. Choose a contacts file (.vcf) or a CSV file." },
];

function checkFileFormat(bytes: Uint8Array): void {
  const firstBytes = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const format = UNSUPPORTED_FORMATS.find(({ signature }) => signature.test(firstBytes));
  if (format) throw new ImportError(format.message);
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(
      "This file isn't saved as UTF-8. It may be UTF-16 or an older Windows format. Open it, choose Save As, and pick “CSV UTF-8” in Excel or “UTF-8” in a text editor.",
    );
  }
}

function describeMissingPeople(warnings: ImportWarning[]): string {
  const causes = summarizeWarnings(warnings).map(
    ({ title, examples }) => `${title} (${examples}).`,
  );
  return `There are no people in this file. ${causes.join(" ") || "It has only headings."}`;
}

/** Reads a vCard or CSV file. Rejects with an ImportError unless it holds at least one person. */
export async function parseImportFile(
  bytes: Uint8Array,
  options: TaskOptions = {},
): Promise<ImportSource> {
  checkFileSize(bytes.length);
  checkFileFormat(bytes);
  const text = decodeText(bytes);
  if (!/\S/.test(text)) throw new ImportError("This file is empty. Save or export it again.");

  const source = await (isVCard(text) ? parseVCards(text, options) : parseCsv(text, options));
  if (source.people.length === 0) throw new ImportError(describeMissingPeople(source.warnings));
  return source;
}
