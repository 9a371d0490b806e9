import { groupBy } from "@/utils/collections";
import { formatNumber } from "@/utils/counts";
import { abbreviateText } from "@/utils/graphemes";
import { isolateDirection } from "@/utils/textDirection";

const MAX_EXAMPLE_COUNT = 5;
const MAX_EXAMPLE_LENGTH = 48;

const WARNING_TITLES = {
  unreadableCard: "Skipped: the card is damaged",
  unsupportedCharset:
    "Skipped: the card is in an older encoding, such as Shift_JIS. Export it again as vCard 3.0",
  groupCard: "Skipped: a group with no members in this file",
  missingName: "Skipped: no name",
  extraCells: "Skipped: more cells than headings",
  totalRow: "Skipped: a row of totals",
  incompleteConnection: "Not connected: From or To is missing",
  selfConnection: "Not connected: From and To are the same person",
  repeatedConnection: "Skipped: the pair is in an earlier row",
  ambiguousName: "Not connected: more than one person has this name",
  existingConnection: "Already connected, so left unchanged",
  roleCycle: "Connected without the role: someone would be their own ancestor or manager",
  strayText: "A line of the card was not understood, so it is in Notes",
  ignoredColumn: "Columns that weren't imported",
  unknownStrength: "Set to Strong: Strength wasn't Strong or Weak",
  roundedPhone: "A spreadsheet has rounded the phone number",
  undecodableText: "Some characters couldn't be read",
  valueCopiedToNotes: "Shortened: the full text is in Notes",
  truncatedValue: "Too long, so the end was cut off",
  linkedPhoto: "No photo: the file only links to it",
  failedPhoto: "No photo: it couldn't be read",
};

export interface ImportWarning {
  kind: keyof typeof WARNING_TITLES;
  /** What the warning is about, in the user's words: a name, a heading, "Row 7" or "Card 2". */
  subject: string;
}

function formatExample(subject: string): string {
  return isolateDirection(abbreviateText(subject, MAX_EXAMPLE_LENGTH));
}

function formatExamples(warnings: ImportWarning[]): string {
  const subjects = [...new Set(warnings.map((warning) => warning.subject))];
  const examples = subjects.slice(0, MAX_EXAMPLE_COUNT).map(formatExample).join(", ");
  const omittedCount = subjects.length - MAX_EXAMPLE_COUNT;
  return omittedCount > 0 ? `${examples} and ${formatNumber(omittedCount)} more` : examples;
}

/** Returns one entry of bounded length for each kind of warning. */
export function summarizeWarnings(warnings: ImportWarning[]) {
  return [...groupBy(warnings, (warning) => warning.kind)].map(([kind, group]) => ({
    title: WARNING_TITLES[kind],
    examples: formatExamples(group),
  }));
}
