import { RELATIVE_ROLES } from "@/lib/model/roles";

import { findRelativeRole, formatLabel, getWordingTypeId } from "./relationWordings";

test.each([
  ["Spouse", "partner"],
  ["_$!<Mother>!$_", "parent"],
  ["domesticpartner", "partner"],
  ["youngerSister", "sibling"],
  ["Ex-wife", "formerPartner"],
  ["Mère", "parent"],
  ["Manager's Name", "manager"],
  ["motherInLaw", undefined],
  ["Business partner", undefined],
  ["Knows", undefined],
])("the wording %s has the role %s", (wording, expectedRole) => {
  expect(findRelativeRole(wording)).toBe(expectedRole);
});

test.each(Object.entries(RELATIVE_ROLES))("the label of %s has that role", (role, { label }) => {
  expect(findRelativeRole(label)).toBe(role);
});

test.each([
  ["Wife", "romantic"],
  ["motherInLaw", "family"],
  ["Assistant", "professional"],
  ["Friend", "personal"],
])("the wording %s has the type %s", (wording, expectedTypeId) => {
  expect(getWordingTypeId(wording)).toBe(expectedTypeId);
});

test.each([
  ["_$!<AssistantPhone>!$_", "Assistant phone"],
  ["sisterInLaw", "Sister in law"],
  ["friend", "Friend"],
  ["iPhone", "iPhone"],
  ["Met at PyCon", "Met at PyCon"],
])("formatLabel turns %s into %s", (label, expectedText) => {
  expect(formatLabel(label)).toBe(expectedText);
});
