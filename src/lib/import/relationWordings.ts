import { DEFAULT_TYPE_ID } from "@/lib/model/defaults";
import { RELATIVE_ROLES } from "@/lib/model/roles";
import type { RelativeRole } from "@/types/entities";
import { normalizeText } from "@/utils/normalizeText";

/** English, then German, French and Spanish. Each entry is a result of getWordingKey. */
const WORDINGS_BY_ROLE: Record<RelativeRole, string> = {
  parent: `parent parents mother father mum mom dad
    mutter vater elternteil mere pere madre padre`,
  child: `child children son daughter youngestson youngestdaughter eldestson eldestdaughter
    kind sohn tochter enfant fils fille hijo hija`,
  sibling: `sibling siblings brother sister elderbrother eldersister eldersibling youngerbrother
    youngersister youngersibling eldestbrother eldestsister youngestbrother youngestsister
    bruder schwester frere soeur hermano hermana`,
  partner: `partner spouse wife husband domesticpartner malepartner femalepartner girlfriend
    boyfriend girlfriendorboyfriend fiance fiancee sweetheart
    ehepartner ehefrau ehemann partnerin conjoint conjointe epoux epouse conyuge esposo esposa pareja`,
  formerPartner: `ex expartner exspouse exwife exhusband exgirlfriend exboyfriend formerpartner
    formerspouse`,
  manager: `manager managersname linemanager boss supervisor reportsto
    vorgesetzter vorgesetzte responsable jefe jefa`,
  directReport: "directreport directreports",
};

const ROLES_BY_WORDING_KEY = new Map(
  (Object.keys(WORDINGS_BY_ROLE) as RelativeRole[]).flatMap((role) =>
    WORDINGS_BY_ROLE[role].split(/\s+/).map((key) => [key, role] as const),
  ),
);

const FAMILY_WORDING_KEY =
  /aunt|uncle|cousin|niece|nephew|^grand|^great|^step|inlaw|^relative$|^kin$/;
const WORK_WORDING_KEY = /assistant|colleague|coworker/;
const UNSPECIFIC_WORDING_KEY = /^(knows|other|contact|related|relation|relatedto)$/;
/** Apple wraps its own labels, as in `_$!<Spouse>!$_`. */
const APPLE_LABEL = /^_\$!<(.*)>!\$_$/;
const CAMEL_CASE_WORD = /^[A-Za-z][a-z]+([A-Z][a-z]+)+$/;

/** Keeps only the letters, so "Ex-wife", "exWife" and `_$!<ExWife>!$_` have one key. */
function getWordingKey(wording: string): string {
  return normalizeText(wording).replace(/\P{L}/gu, "");
}

/** Returns what a person whom a source calls `wording` is, if a role fits. */
export function findRelativeRole(wording: string): RelativeRole | undefined {
  return ROLES_BY_WORDING_KEY.get(getWordingKey(wording));
}

/** Returns the built-in relationship type for a relation that a source calls `wording`. */
export function getWordingTypeId(wording: string): string {
  const key = getWordingKey(wording);
  const role = ROLES_BY_WORDING_KEY.get(key);
  if (role) return RELATIVE_ROLES[role].typeId;
  if (FAMILY_WORDING_KEY.test(key)) return RELATIVE_ROLES.parent.typeId;
  return WORK_WORDING_KEY.test(key) ? RELATIVE_ROLES.manager.typeId : DEFAULT_TYPE_ID;
}

/** False for "" and for a wording such as "Knows", which says nothing that a connection does not. */
export function isSpecificWording(wording: string): boolean {
  return wording !== "" && !UNSPECIFIC_WORDING_KEY.test(getWordingKey(wording));
}

/** Turns an address book's label into words: "sisterInLaw" and `_$!<SisterInLaw>!$_` give "Sister in law". */
export function formatLabel(label: string): string {
  const name = label.replace(APPLE_LABEL, "$1");
  const words = CAMEL_CASE_WORD.test(name) ? name.replace(/\B[A-Z]/g, " $&").toLowerCase() : name;
  return words.replace(/^[a-z](?![A-Z])/, (letter) => letter.toUpperCase());
}
