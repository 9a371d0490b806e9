import { selectMainPhone } from "@/lib/phone/selectMainPhone";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

import type { ImportedPerson, StatedRelation } from "./types";

export interface LabelledValue {
  label: string;
  value: string;
}

export interface CardPhone extends LabelledValue {
  isPreferred?: boolean;
  /** The user wrote the label, so the notes keep it even for the main phone. */
  hasCustomLabel?: boolean;
}

/** What a vCard or a row of a table says about one person. A missing text is "". */
export interface ContactCard {
  name: string;
  nickname: string;
  jobTitle: string;
  company: string;
  notes: string;
  /** Includes fax numbers, which their label identifies. */
  phones: CardPhone[];
  emails: string[];
  addresses: string[];
  groupNames: string[];
  relations: StatedRelation[];
  otherValues: LabelledValue[];
}

/** The labels that Google and Android add by themselves. */
const SYSTEM_GROUP_NAME = /^(\* )?(my ?contacts|starred( in android)?|imported on [\d/]+( \d+)?)$/i;

export function isSystemGroupName(name: string): boolean {
  return SYSTEM_GROUP_NAME.test(name);
}

/** Returns "label: value", only the value if `label` is "", or "" if `value` is "". */
function formatLabelledValue({ label, value }: LabelledValue): string {
  return value === "" ? "" : joinNonEmpty([label, value], ": ");
}

function omitEmptyList<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

/** Moves the values that a person has no field for into the notes. A nameless card gives undefined. */
export function convertCardToPerson(card: ContactCard): Omit<ImportedPerson, "id"> | undefined {
  const mainPhone = selectMainPhone(card.phones);
  const email = card.emails.at(0);
  const name = card.name || card.nickname || card.company || mainPhone?.value || email;
  if (!name) return undefined;

  const otherPhones = card.phones.filter((phone) => phone !== mainPhone);
  const otherEmails = card.emails.slice(1);
  const remainingValues = [
    { label: "Nickname", value: card.nickname === name ? "" : card.nickname },
    ...otherEmails.map((value) => ({ label: "Other email", value })),
    ...(mainPhone?.hasCustomLabel ? card.phones : otherPhones),
    ...card.addresses.slice(1).map((value) => ({ label: "Other address", value })),
    ...card.otherValues,
  ];
  const lines = new Set(remainingValues.map(formatLabelledValue));
  const notes = joinNonEmpty([card.notes, ...lines], "\n");
  return {
    name,
    jobTitle: card.jobTitle || undefined,
    workplace: card.company || undefined,
    phone: mainPhone?.value,
    email,
    address: card.addresses.at(0),
    notes: notes || undefined,
    otherPhones: omitEmptyList(otherPhones.map(({ value }) => value)),
    otherEmails: omitEmptyList(otherEmails),
    groupNames: omitEmptyList(card.groupNames),
    relations: omitEmptyList(card.relations),
  };
}
