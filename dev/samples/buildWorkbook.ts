import { strToU8, zipSync } from "fflate";

const RELATIONSHIP_URL = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const MILLISECONDS_PER_DAY = 86_400_000;
/** The serial number of 1970-01-01. */
const UNIX_EPOCH_DAY = 25_569;

type CellValue = string | number | Date | undefined;
/** Rows of at most 26 cells, or the XML of the rows. */
type SheetContent = CellValue[][] | string;

/** Style 1 has the built-in date format, and style 2 has `numberFormat`. */
function formatStyles(numberFormat: string): string {
  const formatTag = `<numFmt numFmtId="164" formatCode="${numberFormat.replaceAll('"', "&quot;")}"/>`;
  const styleTags = [0, 14, 164].map((id) => `<xf numFmtId="${id}"/>`).join("");
  return `<styleSheet><numFmts>${formatTag}</numFmts><cellXfs>${styleTags}</cellXfs></styleSheet>`;
}

/** Returns the bytes of an .xlsx file with shared strings, as Excel writes it. */
export function buildWorkbook(
  sheetsByName: Record<string, SheetContent>,
  numberFormat = "General",
): Uint8Array {
  const stringIndexes = new Map<string, number>();

  function formatCell(value: CellValue, address: string): string {
    if (value === undefined) return "";
    if (typeof value === "number") return `<c r="${address}"><v>${value}</v></c>`;
    if (typeof value !== "string") {
      const day = value.getTime() / MILLISECONDS_PER_DAY + UNIX_EPOCH_DAY;
      return `<c r="${address}" s="1"><v>${day}</v></c>`;
    }
    if (!stringIndexes.has(value)) stringIndexes.set(value, stringIndexes.size);
    return `<c r="${address}" t="s"><v>${stringIndexes.get(value)}</v></c>`;
  }

  function formatRow(values: CellValue[], rowIndex: number): string {
    const cells = values.map((value, index) =>
      formatCell(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cells.join("")}</row>`;
  }

  const entries: Record<string, Uint8Array> = {
    "xl/styles.xml": strToU8(formatStyles(numberFormat)),
  };
  let sheetTags = "";
  let relationshipTags = "";
  Object.entries(sheetsByName).forEach(([name, content], index) => {
    const path = `worksheets/sheet${index + 1}.xml`;
    const rows = typeof content === "string" ? content : content.map(formatRow).join("");
    entries[`xl/${path}`] = strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`);
    sheetTags += `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`;
    relationshipTags += `<Relationship Id="rId${index}" Type="${RELATIONSHIP_URL}/worksheet" Target="${path}"/>`;
  });
  const strings = [...stringIndexes.keys()].map(
    (text) => `<si><t>${text.replaceAll("&", "&amp;").replaceAll("<", "&lt;")}</t></si>`,
  );
  return zipSync({
    ...entries,
    "xl/sharedStrings.xml": strToU8(`<sst>${strings.join("")}</sst>`),
    "xl/workbook.xml": strToU8(`<workbook><sheets>${sheetTags}</sheets></workbook>`),
    "xl/_rels/workbook.xml.rels": strToU8(`<Relationships>${relationshipTags}</Relationships>`),
  });
}
