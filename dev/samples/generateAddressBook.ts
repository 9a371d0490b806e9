import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import type { Connection, ConnectionRole, Dataset, Person } from "@/types/entities";
import { splitIntoChunks } from "@/utils/collections";
import { createSeededRandom } from "@/utils/random";

import { createGroup, generatePeople, NETWORK, SAMPLE_TIMESTAMP } from "./generateDataset";
import { generateAddress, pickRandom, type GetRandom } from "./randomDetails";

const PERSON_COUNT = 400;

interface GroupTemplate {
  name: string;
  memberCount: number;
  /** The spellings of the members' workplace. */
  workplaces?: string[];
  /** The first members form households of these sizes: a couple and their children. */
  householdSizes?: number[];
}

const GROUP_TEMPLATES: GroupTemplate[] = [
  { name: "Family", memberCount: 22, householdSizes: [4, 5, 3, 2, 4] },
  { name: "Friends", memberCount: 54, householdSizes: [2, 2, 3, 2, 2, 4, 2, 2] },
  { name: "Acme", memberCount: 58, workplaces: ["Acme", "Acme", "Acme Ltd", "ACME Inc."] },
  { name: "University", memberCount: 34 },
  { name: "School parents", memberCount: 26, householdSizes: [2, 2, 2, 2] },
  { name: "Globex", memberCount: 24, workplaces: ["Globex", "Globex Corporation"] },
  { name: "Climbing", memberCount: 19 },
  { name: "Neighbours", memberCount: 16, householdSizes: [2, 3, 2, 4] },
  { name: "Initech", memberCount: 14, workplaces: ["Initech", "initech"] },
  { name: "Book club", memberCount: 9 },
  { name: "Riverside Hospital", memberCount: 8, workplaces: ["Riverside Hospital"] },
  { name: "Five-a-side", memberCount: 7 },
  { name: "Kestrel Press", memberCount: 5, workplaces: ["Kestrel Press", "Kestrel Press Ltd"] },
  { name: "Choir", memberCount: 4 },
  { name: "Allotment committee", memberCount: 3 },
];

const UNTIDY_NAMES =
  `Taxi, GP Surgery, Dentist, Voicemail, Plumber Dave, Pizza 🍕, Dr. Patel, Dr. Okoro,
  Aunt Jo, Anna, Anna (yoga), Sam from the pub, +44 7700 900123, Window cleaner, Vet, DO NOT ANSWER,
  School office, Car insurance, 김민지, محمد علي`.split(/,\s+/);

/** One in this many members is also in the next group. */
const SECOND_GROUP_INTERVAL = 12;

function createConnection(first: Person, second: Person, role: ConnectionRole): Connection {
  return {
    ...role,
    id: `connection-${first.id}-${second.id}`,
    networkId: NETWORK.id,
    aId: first.id,
    bId: second.id,
    typeId: role.role === "partner" ? "romantic" : "family",
    strength: "strong",
    createdAt: SAMPLE_TIMESTAMP,
  };
}

/** Gives `members` one surname and address, and returns their connections. */
function createHousehold(members: Person[], getRandom: GetRandom): Connection[] {
  const [parent, partner, ...children] = members;
  const surname = parent.name.split(" ")[1];
  const address = generateAddress(getRandom);
  for (const member of members) {
    member.name = `${member.name.split(" ")[0]} ${surname}`;
    member.address = address;
  }
  return [
    createConnection(parent, partner, { role: "partner" }),
    ...children.map((child) =>
      createConnection(parent, child, { role: "parent", fromPersonId: parent.id }),
    ),
  ];
}

/** Generates an imported address book: groups, few connections, and entries that are no person. */
export function generateAddressBook(): Dataset {
  const getRandom = createSeededRandom(1);
  const people = generatePeople(PERSON_COUNT, getRandom);
  const groups = GROUP_TEMPLATES.map(({ name }, index) => createGroup(name, index));
  const ungroupedPeople = [...people];
  const connections: Connection[] = [];

  GROUP_TEMPLATES.forEach(({ memberCount, workplaces, householdSizes = [] }, groupIndex) => {
    const members = ungroupedPeople.splice(0, memberCount);
    for (const member of members) {
      member.groupIds = [groups[groupIndex].id];
      member.workplace = workplaces && pickRandom(workplaces, getRandom);
    }
    for (const [member] of splitIntoChunks(members, SECOND_GROUP_INTERVAL).slice(1)) {
      member.groupIds.push(groups[groupIndex + 1].id);
    }
    for (const size of householdSizes) {
      connections.push(...createHousehold(members.splice(0, size), getRandom));
    }
  });
  UNTIDY_NAMES.forEach((name, index) => {
    Object.assign(ungroupedPeople[index], { name, workplace: undefined });
  });

  return { ...FIRST_LAUNCH_DATASET, networks: [NETWORK], people, connections, groups };
}
