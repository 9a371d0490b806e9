import { getSignificantDigits } from "@/lib/phone/comparePhones";
import { addToGroup } from "@/utils/collections";

import {
  getNameKey,
  isPossiblySamePerson,
  listEmailKeys,
  listPhones,
  type PersonIdentity,
} from "./samePerson";

/** Two numbers that are equal for arePhonesEqual end in the same digits, of which this many. */
const PHONE_KEY_LENGTH = 7;
/** A second match already makes the result ambiguous. */
const MAX_MATCH_COUNT = 2;

/** Returns the keys of the phones and of the emails of `person`. */
function listKeysByField(person: PersonIdentity) {
  const phoneKeys = listPhones(person).map((phone) =>
    getSignificantDigits(phone).slice(-PHONE_KEY_LENGTH),
  );
  return Object.entries({ phone: phoneKeys, email: listEmailKeys(person) });
}

/** Finds possible duplicates without comparing each pair of thousands of namesakes. */
export function createDuplicateIndex<Item extends PersonIdentity>() {
  const itemsByKey = new Map<string, Item[]>();

  function addItem(item: Item): void {
    const nameKey = getNameKey(item.name);
    addToGroup(itemsByKey, nameKey, item);
    for (const [field, keys] of listKeysByField(item)) {
      for (const key of keys.length > 0 ? keys : ["none"]) {
        addToGroup(itemsByKey, `${nameKey}\n${field}\n${key}`, item);
      }
    }
  }

  /** Returns lists that together hold every match: the namesakes, narrowed by the best field. */
  function listComparedItems(person: PersonIdentity): Item[][] {
    const nameKey = getNameKey(person.name);
    const namesakes = itemsByKey.get(nameKey);
    if (!namesakes) return [];
    let best = { lists: [namesakes], count: namesakes.length };
    for (const [field, keys] of listKeysByField(person)) {
      const lists = [...keys, "none"].map(
        (key) => itemsByKey.get(`${nameKey}\n${field}\n${key}`) ?? [],
      );
      const count = lists.reduce((sum, list) => sum + list.length, 0);
      if (keys.length > 0 && count < best.count) best = { lists, count };
    }
    return best.lists;
  }

  /** Returns at most MAX_MATCH_COUNT items. */
  function findMatches(person: PersonIdentity): Item[] {
    const matches = new Set<Item>();
    for (const list of listComparedItems(person)) {
      for (const item of list) {
        if (matches.size === MAX_MATCH_COUNT) break;
        if (isPossiblySamePerson(person, item)) matches.add(item);
      }
    }
    return [...matches];
  }

  return { addItem, findMatches };
}
