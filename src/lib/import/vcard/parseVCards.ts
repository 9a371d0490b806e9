import type { TaskOptions } from "@/types/task";
import { createScheduler } from "@/utils/scheduler";
import { createStageOptions, forEachInSlices } from "@/utils/tasks";

import { convertCardToPerson } from "../contactCard";
import { checkCount } from "../limits";
import type { ImportSource } from "../types";
import { readCard } from "./readCard";

const REPLACEMENT_CHARACTER = "\uFFFD";
const DATA_URI_PREFIX = /^data:[^,]*,/i;
// Not anchored to a line, because concatenated files can lack the line ending between two cards.
// A boundary before an escaped line ending belongs to a card inside a value, such as AGENT.
const CARD_BOUNDARY = /(BEGIN|END):VCARD(?!\\n)/gi;

export function isVCard(text: string): boolean {
  return /^\s*BEGIN:VCARD/i.test(text);
}

/** Returns the text of each card. A card without an END line is "", which readCard rejects. */
async function splitCards(text: string, options: TaskOptions): Promise<string[]> {
  const scheduler = createScheduler(options);
  const cardTexts: string[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(CARD_BOUNDARY)) {
    if (match[1].toUpperCase() === "BEGIN") {
      startIndex = match.index;
      cardTexts.push("");
      checkCount("people", cardTexts.length);
    } else {
      cardTexts[cardTexts.length - 1] = text.slice(startIndex, match.index + match[0].length);
    }
    if (scheduler.shouldYield()) await scheduler.yieldControl(startIndex / text.length);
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
