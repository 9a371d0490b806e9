import { getWorkplaceKey } from "@/lib/model/workplaces";
import type { Person } from "@/types/entities";
import { groupBy } from "@/utils/collections";
import { sortByName } from "@/utils/names";
import { normalizeText } from "@/utils/normalizeText";

/** In a shorter list, most sections would have a single row. */
const MIN_COUNT_FOR_LETTER_HEADINGS = 20;

export interface PersonSection {
  name: string;
  people: Person[];
}

export interface SectionedPeople {
  people: Person[];
  sectionsByFirstPersonId: Map<string, PersonSection>;
}

function flattenSections(sections: PersonSection[]): SectionedPeople {
  return {
    people: sections.flatMap((section) => section.people),
    sectionsByFirstPersonId: new Map(sections.map((section) => [section.people[0].id, section])),
  };
}

function getIndexLetter(person: Person): string {
  const [firstCharacter] = person.name;
  const letterMatch = /^\p{L}/u.exec(normalizeText(firstCharacter));
  return letterMatch ? letterMatch[0].toUpperCase() : "#";
}

/** Ignores case, accents and legal forms, and omits people without a workplace. The first spelling is kept. */
function groupByWorkplace(people: Person[]): PersonSection[] {
  const peopleByWorkplace = groupBy(people, (person) => getWorkplaceKey(person.workplace ?? ""));
  return [...peopleByWorkplace.values()].flatMap((members) => {
    const name = members[0].workplace;
    return name === undefined ? [] : [{ name, people: members }];
  });
}

export function createLetterSections(sortedPeople: Person[]): SectionedPeople {
  if (sortedPeople.length < MIN_COUNT_FOR_LETTER_HEADINGS) {
    return { people: sortedPeople, sectionsByFirstPersonId: new Map() };
  }
  const peopleByLetter = groupBy(sortedPeople, getIndexLetter);
  return flattenSections([...peopleByLetter].map(([name, people]) => ({ name, people })));
}

export function createWorkplaceSections(sortedPeople: Person[]): SectionedPeople {
  const sections = sortByName(groupByWorkplace(sortedPeople));
  const otherPeople = sortedPeople.filter((person) => person.workplace === undefined);
  if (otherPeople.length > 0) sections.push({ name: "No workplace", people: otherPeople });
  return flattenSections(sections);
}
