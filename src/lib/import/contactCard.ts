import type { PersonDetails } from "@/types/entities";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

export interface LabelledValue {
  label: string;
  value: string;
}

/** What a vCard or a row of a table says about one person. A missing text is "". */
export interface ContactCard {
  name: string;
  nickname: string;
  company: string;
  /** The workplace of a person without a company, as in a staff directory. */
  team?: string;
  notes: string;
  /** Includes fax numbers, which their label identifies. */
  phones: LabelledValue[];
  emails: string[];
  addresses: string[];
  otherValues: LabelledValue[];
}

export function isFaxLabel(label: string): boolean {
  return /fax/i.test(label);
}

/** Returns "label: value", only the value if `label` is "", or "" if `value` is "". */
function formatLabelledValue({ label, value }: LabelledValue): string {
  return value === "" ? "" : joinNonEmpty([label, value], ": ");
}

/** Moves the values that a person has no field for into the notes. A nameless card gives undefined. */
export function convertCardToPerson(card: ContactCard): PersonDetails | undefined {
  const phones = card.phones.filter(({ label }) => !isFaxLabel(label));
  const phone = phones.at(0)?.value;
  const name = card.name || card.nickname || card.company || phone || card.emails.at(0);
  if (!name) return undefined;

  const remainingValues = [
    { label: "Nickname", value: card.nickname === name ? "" : card.nickname },
    ...card.emails.map((value) => ({ label: "Email", value })),
    ...phones.slice(1),
    ...card.addresses.slice(1).map((value) => ({ label: "Other address", value })),
    ...card.phones.filter(({ label }) => isFaxLabel(label)),
    ...card.otherValues,
  ];
  const notes = joinNonEmpty([card.notes, ...remainingValues.map(formatLabelledValue)], "\n");
  return {
    name,
    workplace: card.company || card.team || undefined,
    phone,
    address: card.addresses.at(0),
    notes: notes || undefined,
  };
}
