import type { TaskGenerator, TaskOptions } from "@/types/task";
import { formatNumber } from "@/utils/counts";
import { createStageOptions, forEachInSlices, runInSlices } from "@/utils/tasks";

import { convertCardToPerson } from "../contactCard";
import { ImportError } from "../importError";
import { checkCount } from "../limits";
import type { ImportedPerson, ImportSource, StatedRelation } from "../types";
import { UnsupportedCharsetError } from "./parseProperties";
import { readCard, type VCard } from "./readCard";

const REPLACEMENT_CHARACTER = "\uFFFD";
const DATA_URI_PREFIX = /^data:[^,]*,/i;
// Not anchored to a line, because concatenated files can lack the line ending between two cards.
// A boundary before an escaped line ending belongs to a card inside a value, such as AGENT.
const CARD_BOUNDARY = /(BEGIN|END):VCARD(?!\\n)/gi;
const MAX_SEARCHED_LENGTH = 4096;
/** The largest file, if it is all photos, has about 700,000 lines. */
const MAX_LINE_COUNT = 1_000_000;
const UID_PREFIX = /^urn:uuid:/i;

/** The cards of a file, before their references to each other are resolved. */
interface ParsedCards {
  source: ImportSource;
  peopleByUid: Map<string, ImportedPerson>;
  groupCards: { name: string; memberUids: string[] }[];
}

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

function* checkLineCount(text: string): TaskGenerator {
  const lineEnding = /\r\r?\n|[\r\n]/g;
  for (let lineCount = 1; lineEnding.test(text); lineCount++) {
    if (lineCount > MAX_LINE_COUNT) {
      throw new ImportError(
        `This file has more than ${formatNumber(MAX_LINE_COUNT)} lines, the most that one import can take. Split it into smaller ones.`,
      );
    }
    if (lineCount % 1000 === 0) yield;
  }
}

/** Returns the text of each card, and "" for one without a BEGIN or END line. */
function* splitCards(text: string): TaskGenerator<string[]> {
  yield* checkLineCount(text);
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
    yield match.index / text.length;
  }
  return cardTexts;
}

function getUidKey(uid: string): string {
  return uid.replace(UID_PREFIX, "").toLowerCase();
}

function addCard({ source, peopleByUid, groupCards }: ParsedCards, card: VCard, cardName: string) {
  const { people, warnings } = source;
  const details = convertCardToPerson(card);
  if (!details) {
    warnings.push({ kind: "missingName", subject: cardName });
    return;
  }
  const subject = details.name;
  if (card.memberUids) {
    groupCards.push({ name: subject, memberUids: card.memberUids });
    return;
  }
  if (card.hasStrayText) warnings.push({ kind: "strayText", subject });
  if (Object.values(details).join().includes(REPLACEMENT_CHARACTER)) {
    warnings.push({ kind: "undecodableText", subject });
  }

  const photo = card.photo.replace(DATA_URI_PREFIX, "");
  // Base64 has no colon, and every URL has one.
  const isPhotoUrl = photo.includes(":");
  if (isPhotoUrl) warnings.push({ kind: "linkedPhoto", subject });
  const photoBase64 = isPhotoUrl || photo === "" ? undefined : photo;
  const person: ImportedPerson = { ...details, id: String(people.length), photoBase64 };
  people.push(person);
  // A card that repeats a UID does not describe a different person.
  if (card.uid === "" || peopleByUid.has(getUidKey(card.uid))) return;
  person.hasFileId = true;
  peopleByUid.set(getUidKey(card.uid), person);
}

/** Turns group cards into labels, and the UID in a relation into the person who has it. */
function resolveUids({ source, peopleByUid, groupCards }: ParsedCards): void {
  function resolveRelation({ wording, name }: StatedRelation): StatedRelation {
    const relative = peopleByUid.get(getUidKey(name));
    if (relative) return { wording, name: relative.name, personId: relative.id };
    return { wording, name: UID_PREFIX.test(name) ? "someone who wasn't in the file" : name };
  }

  for (const person of source.people) person.relations &&= person.relations.map(resolveRelation);
  for (const { name, memberUids } of groupCards) {
    const members = memberUids.flatMap((uid) => peopleByUid.get(getUidKey(uid)) ?? []);
    for (const member of members) (member.groupNames ??= []).push(name);
    if (members.length === 0) source.warnings.push({ kind: "groupCard", subject: name });
  }
}

export async function parseVCards(text: string, options: TaskOptions): Promise<ImportSource> {
  checkLeadingText(text);
  const source: ImportSource = { people: [], connections: [], warnings: [] };
  const cards: ParsedCards = { source, peopleByUid: new Map(), groupCards: [] };
  const cardTexts = await runInSlices(splitCards(text), createStageOptions(options, 0, 0.1));
  await forEachInSlices(cardTexts, createStageOptions(options, 0.1, 1), (cardText, index) => {
    const subject = `Card ${index + 1}`;
    try {
      if (cardText === "") source.warnings.push({ kind: "unreadableCard", subject });
      else addCard(cards, readCard(cardText), subject);
    } catch (error) {
      if (!(error instanceof UnsupportedCharsetError)) throw error;
      source.warnings.push({ kind: "unsupportedCharset", subject });
    }
  });
  resolveUids(cards);
  return source;
}
