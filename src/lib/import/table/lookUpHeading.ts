import { normalizeText } from "@/utils/normalizeText";

import {
  HEADINGS_BY_TARGET,
  HOME_ADDRESS_WORD,
  LABEL_COLUMN_HEADING,
  OTHER_ADDRESS_WORD,
} from "./headings";
import { ADDRESS_TARGETS, hasAnyTarget, type ColumnTarget } from "./targets";

const MAX_KEY_LENGTH = 80;
/** The digit of "Phone 2", or the remark of "Phone (home)". */
const HEADING_QUALIFIER = /\d|\(\w*\)/g;
const HEADING_WITH_REMARK = /^(\w+)\((\w+)\)$/;

export interface HeadingDefinition {
  target: ColumnTarget;
  /** The heading's index within its target. A lower rank takes priority. */
  rank: number;
}

/** Returns a key that ignores case, accents, spacing and punctuation. */
export function getHeadingKey(heading: string): string {
  return normalizeText(heading.slice(0, MAX_KEY_LENGTH)).replace(/[\s_.:/*#"'-]/g, "");
}

const DEFINITIONS_BY_KEY = new Map(
  (Object.entries(HEADINGS_BY_TARGET) as [ColumnTarget, string][]).flatMap(([target, headings]) =>
    headings.split(",").map((heading, rank) => [getHeadingKey(heading.trim()), { target, rank }]),
  ),
);

export function isHeadingKey(key: string): boolean {
  return DEFINITIONS_BY_KEY.has(key);
}

function lookUpAddressPart(key: string): HeadingDefinition | undefined {
  const partKey = key.replace(HOME_ADDRESS_WORD, "").replace(OTHER_ADDRESS_WORD, "");
  const definition = DEFINITIONS_BY_KEY.get(partKey);
  return definition && hasAnyTarget(ADDRESS_TARGETS, [definition.target]) ? definition : undefined;
}

/** A qualifier is dropped last, because it can decide the target: "Person 2" is To. */
export function lookUpHeading(heading: string): HeadingDefinition | undefined {
  if (LABEL_COLUMN_HEADING.test(heading)) return { target: "nextHeading", rank: 0 };
  const key = getHeadingKey(heading);
  const unqualifiedKey = key.replace(HEADING_QUALIFIER, "");
  return (
    DEFINITIONS_BY_KEY.get(key) ??
    DEFINITIONS_BY_KEY.get(key.replace(HEADING_WITH_REMARK, "$2$1")) ??
    DEFINITIONS_BY_KEY.get(unqualifiedKey) ??
    lookUpAddressPart(unqualifiedKey)
  );
}
