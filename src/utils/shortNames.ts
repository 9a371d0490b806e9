import { truncateGraphemes } from "./graphemes";
import { foldCase } from "./normalizeText";

/** Excludes "Dr.", an initial, an emoji and the surname of "Silva, Ana". */
const GIVEN_NAME = /^\p{L}.*[\p{L}\p{M}]$/u;
// First words that name nobody.
const TITLES = new Set(
  `dr prof professor mr mrs ms miss mx sir dame rev father coach the aunt auntie aunty uncle cousin
   grandma grandpa granny grandad nana great great-aunt great-uncle`.split(/\s+/),
);

/** Returns the forms of `name` from the shortest: "Anna", "Anna M." and "Anna Moss". */
export function listNameForms(name: string): string[] {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  if (!GIVEN_NAME.test(firstWord) || TITLES.has(firstWord.toLowerCase())) return [name];
  const lastWord = otherWords.findLast((word) => /^\p{L}/u.test(word));
  if (lastWord === undefined) return [name];
  return [firstWord, `${firstWord} ${truncateGraphemes(lastWord, 1)}.`, name];
}

/** Returns, by id, the shortest form of each name that no other name of `people` has. */
export function createShortNames(people: { id: string; name: string }[]): Map<string, string> {
  const formsByIndex = people.map(({ name }) => listNameForms(name));
  const countsByKey = new Map<string, number>();
  for (const key of formsByIndex.flat().map(foldCase)) {
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  return new Map(
    people.map(({ id, name }, index) => [
      id,
      formsByIndex[index].find((form) => countsByKey.get(foldCase(form)) === 1) ?? name,
    ]),
  );
}
