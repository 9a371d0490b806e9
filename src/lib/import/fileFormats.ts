import { MANIFEST_PATH } from "@/lib/backup/format";

import { ImportError } from "./importError";
import { listZipEntries } from "./xlsx/listZipEntries";

const SIGNATURE_LENGTH = 64;
const ZIP_SIGNATURE = /^PK(\x03\x04|\x05\x06)/;
const WORKBOOK_PATH = "xl/workbook.xml";

const CHOOSE_ADVICE = "Choose a contacts file (.vcf) or a spreadsheet (.xlsx or .csv).";
const PASTE_ADVICE = "Open it, copy the names or the table, then use Paste names.";
const SAVE_ADVICE = "Open it in Excel, Numbers or Google Sheets, and save a copy as .xlsx.";

/** Formats that are not read, by their first bytes after a byte-order mark. */
const MESSAGES_BY_SIGNATURE: [RegExp, string][] = [
  [
    /^\xD0\xCF\x11\xE0/,
    `This is an older Excel (.xls) or Word file, or one with a password. ${SAVE_ADVICE}`,
  ],
  [
    /^(\xFF\xD8\xFF|\x89PNG|GIF8|RIFF.{4}WEBP|\0{3}.ftyp)/s,
    `This is a photo or a video. ${CHOOSE_ADVICE}`,
  ],
  [/^%PDF-/, `This is a PDF. ${PASTE_ADVICE}`],
  [/^\{\\rtf/, `This is a rich text (.rtf) document. ${PASTE_ADVICE}`],
  [
    /^\s*0 HEAD\b/,
    "This is a GEDCOM family tree, which Kithmap can't read. Use a spreadsheet with the columns Name, Mother, Father and Partner.",
  ],
  [/^\s*BEGIN:VCALENDAR/i, `This is a calendar (.ics). ${CHOOSE_ADVICE}`],
  [/^\s*(\{\s*"|\[\s*[{["])/, `This is a JSON file. ${CHOOSE_ADVICE}`],
  [
    /^\s*<(\?xml|!doctype|html|graphml|gexf)/i,
    `This is a web page or an XML file, such as GraphML. ${CHOOSE_ADVICE}`,
  ],
];

/** Formats that are zip archives, by the path of an entry. */
const MESSAGES_BY_PATH: [RegExp, string][] = [
  [/^xl\/workbook\.bin$/, `This is a binary Excel (.xlsb) file. ${SAVE_ADVICE}`],
  [/^(word|ppt)\//, `This is a Word or PowerPoint document. ${PASTE_ADVICE}`],
  [/\.iwa$/, "This is a Numbers or Pages file. In Numbers, tap Export, then Excel."],
  [/^content\.xml$/, `This is an OpenDocument (.ods or .odt) file. ${SAVE_ADVICE}`],
];

function describeZip(paths: string[]): string {
  if (paths.includes(MANIFEST_PATH)) return "This is a Kithmap backup. Use Restore in Settings.";
  const entry = MESSAGES_BY_PATH.find(([pattern]) => paths.some((path) => pattern.test(path)));
  return (
    entry?.[1] ?? "This is a zip file. Unzip it in the Files app, then choose the file inside."
  );
}

/** Throws an ImportError that names the format if it is one that cannot be imported. */
export function detectFileFormat(bytes: Uint8Array): "workbook" | "text" {
  const firstBytes = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (ZIP_SIGNATURE.test(firstBytes)) {
    const paths = listZipEntries(bytes).map(({ name }) => name);
    if (paths.includes(WORKBOOK_PATH)) return "workbook";
    throw new ImportError(describeZip(paths));
  }
  const signature = firstBytes.replace(/^\xEF\xBB\xBF/, "");
  const entry = MESSAGES_BY_SIGNATURE.find(([pattern]) => pattern.test(signature));
  if (entry) throw new ImportError(entry[1]);
  return "text";
}
