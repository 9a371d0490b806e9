import { DEFAULT_VIEWPORT } from "@/lib/model/defaults";
import {
  MAX_CONNECTION_LABEL_LENGTH,
  MAX_NETWORK_NAME_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_TYPE_NAME_LENGTH,
} from "@/lib/model/limits";
import { PERSON_FIELDS } from "@/lib/model/personFields";
import { TYPE_PALETTE } from "@/lib/model/relationshipTypes";

import type { SampleNetwork } from "./sampleRecords";

/** Repeats `text` to `length` characters, without a trailing space, which a form would trim. */
function repeatToLength(text: string, length: number): string {
  return "".padEnd(length, `${text} `).replace(/\s$/, ".");
}

const LONGEST_DETAILS = {
  name: repeatToLength(
    "Alexandria Wolfeschlegelsteinhausenbergerdorff-Montgomery",
    PERSON_FIELDS.name.maxLength,
  ),
  workplace: repeatToLength(
    "International Institute for Interdisciplinary Research",
    PERSON_FIELDS.workplace.maxLength,
  ),
  phone: "+44 20 7946 0958 ext. ".padEnd(PERSON_FIELDS.phone.maxLength, "1234"),
  address: repeatToLength(
    "Flat 12, The Old Biscuit Factory, Llanfairpwllgwyngyll,",
    PERSON_FIELDS.address.maxLength,
  ),
  notes: repeatToLength(
    "We met on the night train to Vienna and talked until the border.",
    PERSON_FIELDS.notes.maxLength,
  ),
};

const LONGEST_LABEL = repeatToLength(
  "shared a flat in their second year at university",
  MAX_CONNECTION_LABEL_LENGTH,
);

const PORTRAITS = ["ana", "ana-holiday", "ana-office"];

const LONGEST_TEXTS_NETWORK: SampleNetwork = {
  id: "extremes",
  name: repeatToLength("Extremes with the longest name that fits", MAX_NETWORK_NAME_LENGTH),
  icon: "👨‍👩‍👧‍👦",
  viewport: { x: 0, y: 30, zoom: 0.8 },
  customTypes: TYPE_PALETTE.map(({ name, colorHex }) => ({
    id: name.toLowerCase(),
    name: repeatToLength(`${name} Mountain Walking Club`, MAX_TYPE_NAME_LENGTH),
    colorHex,
  })),
  people: [
    {
      id: "longest",
      ...LONGEST_DETAILS,
      portraits: Array.from(
        { length: MAX_PHOTO_COUNT },
        (_, index) => PORTRAITS[index % PORTRAITS.length],
      ),
      x: 0,
      y: 0,
    },
    {
      id: "unbroken",
      ...LONGEST_DETAILS,
      name: "W".repeat(PERSON_FIELDS.name.maxLength),
      x: 0,
      y: -270,
    },
    {
      id: "arabic",
      name: "ليلى عبد الرحمن الهاشمي",
      workplace: "جامعة القاهرة",
      address: "١٢ شارع النيل\nالقاهرة",
      notes: "التقينا في معرض الكتاب.",
      x: -165,
      y: -150,
    },
    {
      id: "korean",
      name: "김민지",
      workplace: "한빛 도서관",
      notes: "주말마다 등산을 합니다.",
      x: 170,
      y: -150,
    },
    { id: "emoji", name: "👩🏽‍🚀 Captain Zoë 🚀", x: -165, y: 150 },
    { id: "one-letter", name: "X", x: 170, y: 150 },
    { id: "accents", name: "Nguyễn Thị Ánh Tuyết", portraits: ["yuna"], x: 0, y: 270 },
  ],
  connections: [
    ["longest", "unbroken", "orange", "strong", LONGEST_LABEL],
    ["longest", "arabic", "teal", "weak", "زميلة الدراسة"],
    ["longest", "korean", "pink", "strong", "대학 동창"],
    ["longest", "emoji", "yellow", "weak", "🎸🥁🎤"],
    ["longest", "one-letter", "purple", "strong"],
    ["longest", "accents", "cyan", "weak", LONGEST_LABEL],
    ["unbroken", "korean", "brown", "strong"],
    ["arabic", "emoji", "personal", "strong"],
    ["one-letter", "accents", "family", "weak"],
  ],
};

const ONE_PERSON_NETWORK: SampleNetwork = {
  id: "one-person",
  name: "One person",
  icon: "1",
  viewport: DEFAULT_VIEWPORT,
  people: [{ id: "cher", name: "Cher", x: 0, y: 0 }],
  connections: [],
};

const ARABIC_NETWORK: SampleNetwork = {
  id: "arabic-name",
  name: "العائلة والأصدقاء",
  icon: "ع",
  viewport: DEFAULT_VIEWPORT,
  people: [],
  connections: [],
};

export const EXTREME_NETWORKS = [LONGEST_TEXTS_NETWORK, ONE_PERSON_NETWORK, ARABIC_NETWORK];
