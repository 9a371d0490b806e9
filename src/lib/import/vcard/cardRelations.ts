import { findRelativeRole } from "../relationWordings";
import type { StatedRelation } from "../types";
import type { CardProperty } from "./parseProperties";

/** The labels of ContactsContract.CommonDataKinds.Relation by their number. 0 is a custom one. */
const ANDROID_WORDINGS =
  `,Assistant,Brother,Child,Domestic partner,Father,Friend,Manager,Mother,Parent,Partner,
  Referred by,Relative,Sister,Spouse`.split(/,\s*/);

/** Outlook's X-MS-SPOUSE, and the same property of other programs. */
const NAMED_RELATION = /^x-(?:ms-|evolution-|kaddressbook-x-)?(spouse|manager|assistant|child)/;

/** Returns the relation that `property` states, if it is one. `name` can be the UID of a card. */
export function readRelation(property: CardProperty): StatedRelation | undefined {
  const { name, label, types, text, components } = property;
  if (name === "x-abrelatednames") return { wording: label, name: text };
  if (name === "related") {
    const wordings = types.map((type) => type.toLowerCase());
    const wording = wordings.find(findRelativeRole) ?? wordings.join(", ");
    return { wording: label || wording, name: text };
  }
  if (name === "x-android-custom" && components[0].endsWith("/relation") && components[1]) {
    const [, relativeName, typeNumber, customLabel = ""] = components;
    return { wording: ANDROID_WORDINGS[Number(typeNumber)] || customLabel, name: relativeName };
  }
  const wording = NAMED_RELATION.exec(name)?.[1];
  return wording === undefined ? undefined : { wording, name: text };
}
