import type { TaskOptions } from "@/types/task";
import { createScheduler } from "@/utils/scheduler";
import { createStageOptions, forEachInSlices } from "@/utils/tasks";

import { convertCardToPerson } from "../contactCard";
import { ImportError } from "../importError";
import { checkCount } from "../limits";
import type { ImportSource } from "../types";
import { readCard } from "./readCard";

const REPLACEMENT_CHARACTER = "\uFFFD";
const DATA_URI_PREFIX = /^data:[^,]*,/i;
// Not anchored to a line, because concatenated files can lack the line ending between two cards.
// A boundary before an escaped line ending belongs to a card inside a value, such as AGENT.
const CARD_BOUNDARY = /(BEGIN|END):VCARD(?!\\n)/gi;
const MAX_SEARCHED_LENGTH = 4096;

/** Allows a title above the first card. A card after a quote can be the text of a CSV cell. */
export function isVCard(text: string): boolean {
  const [unquotedText] = text.slice(0, MAX_SEARCHED_LENGTH).split('"');
  return /^[ \t\uFEFF]*BEGIN:VCARD/im.test(unquotedText);
}

/** One line above the first card is a title. Further lines can hold people, who would be lost. */
function checkLeadingText(text: string): void {
  const leadingText = text.slice(0, text.search(/BEGIN:VCARD/i)).trim();
  if (!/[\r\n]/.test(leadingText)) return;
  throw new ImportError(
    "This file has other text above its first contact. Delete everything above “BEGIN:VCARD”, then try again.",
  );
}

/** Returns the text of each card. One without a BEGIN or END line is "", which readCard rejects. */
async function splitCards(text: string, options: TaskOptions): Promise<string[]> {
  const scheduler = createScheduler(options);
  const cardTexts: string[] = [];
  let startIndex: number | undefined;
  for (const match of text.matchAll(CARD_BOUNDARY)) {
    if (match[1].toUpperCase() === "BEGIN") {
      startIndex = match.index;
      cardTexts.push("");
    } else if (startIndex === undefined) {
      cardTexts.push("");
    } else {
      cardTexts[cardTexts.length - 1] = text.slice(startIndex, match.index + match[0].length);
      startIndex = undefined;
    }
    checkCount("people", cardTexts.length);
    if (scheduler.shouldYield()) await scheduler.yieldControl(match.index / text.length);
  }
  return cardTexts;
}

function addCard({ people, warnings }: ImportSource, cardText: string, cardName: string): void {
  const card = readCard(cardText);
  const details = convertCardToPerson(card);
  if (!details) {
    warnings.push({ kind: "missingName", subject: cardName });
    return;
  }
  if (card.isGroup) {
    warnings.push({ kind: "groupCard", subject: details.name });
    return;
  }
  if (Object.values(details).join().includes(REPLACEMENT_CHARACTER)) {
    warnings.push({ kind: "undecodableText", subject: details.name });
  }

  const photo = card.photo.replace(DATA_URI_PREFIX, "");
  // Base64 has no colon, and every URL has one.
  const isPhotoUrl = photo.includes(":");
  if (isPhotoUrl) warnings.push({ kind: "linkedPhoto", subject: details.name });
  const photoBase64 = isPhotoUrl || photo === "" ? undefined : photo;
  people.push({ ...details, id: String(people.length), photoBase64 });
}

export async function parseVCards(text: string, options: TaskOptions): Promise<ImportSource> {
  checkLeadingText(text);
  const source: ImportSource = { people: [], connections: [], warnings: [] };
  const cardTexts = await splitCards(text, createStageOptions(options, 0, 0.1));
  await forEachInSlices(cardTexts, createStageOptions(options, 0.1, 1), (cardText, index) => {
    const cardName = `Card ${index + 1}`;
    try {
      addCard(source, cardText, cardName);
    } catch {
      source.warnings.push({ kind: "unreadableCard", subject: cardName });
    }
  });
  return source;
}
