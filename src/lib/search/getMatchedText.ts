import { formatOccupation } from "@/lib/people/occupation";
import type { Group } from "@/types/entities";

import { splitAtFirstMatch } from "./matchRanges";
import { parseQuery, type SearchTerm } from "./parseQuery";
import { DETAIL_FIELD_NAMES, getSearchEntry } from "./searchIndex";
import type { SearchablePerson } from "./searchPeople";

/** The most characters that an excerpt keeps before the match. */
const CONTEXT_LENGTH = 16;

function createExcerpt(line: string, terms: SearchTerm[]): string | undefined {
  const parts = splitAtFirstMatch(line, terms);
  if (!parts) return undefined;
  const precedingCharacters = [...parts.before];
  if (precedingCharacters.length <= CONTEXT_LENGTH) return line;
  const context = precedingCharacters.slice(-CONTEXT_LENGTH).join("");
  return `…${context.slice(context.indexOf(" ") + 1)}${parts.match}${parts.after}`;
}

function listExcerpts(text: string | undefined, terms: SearchTerm[]): string[] {
  return (text?.split("\n") ?? []).flatMap((line) => createExcerpt(line.trim(), terms) ?? []);
}

/** Returns the text outside the name that `query` matched, or undefined if the name suffices. */
export function getMatchedText(
  person: SearchablePerson,
  query: string,
  groups: Group[] = [],
): string | undefined {
  const entry = getSearchEntry(person);
  const personGroups = groups.filter(({ id }) => person.groupIds?.includes(id));
  const terms = parseQuery(query, personGroups).filter((term) => !entry.name.includes(term.text));
  if (terms.length === 0) return undefined;

  const excerpts = DETAIL_FIELD_NAMES.flatMap((fieldName) => {
    const lines = listExcerpts(person[fieldName], terms);
    if (lines.length === 0) return [];
    if (fieldName === "jobTitle" || fieldName === "workplace") {
      return formatOccupation(person) ?? [];
    }
    return fieldName === "notes" ? `Notes: ${lines.join(" · ")}` : lines;
  });
  const groupNames = terms.flatMap((term) => [...term.groupNamesById.values()]);
  // A group that is named after the workplace would repeat it.
  const groupTexts = groupNames
    .filter((name) => name !== person.workplace)
    .map((name) => `Group: ${name}`);
  return [...new Set([...excerpts, ...groupTexts])].join(" · ");
}
