import type { SampleNetwork } from "./sampleRecords";

const COLUMN_COUNT = 5;
const GRID_SPACING = 130;

const NAMES = `Edith Moss, June Reed, Walter Reed, Rosa Ortiz, Luis Ortiz,
  Sam Cole, Alice Cole, Ben Reed, Elena Ortiz, Diego Ortiz,
  Ivy Cole, Karen Hall, Tom Reed, Maria Reed, Mei Chen,
  Noah Cole, Jake Reed, Sofia Reed, Lucas Ortiz, Wei Chen,
  Owen Reed, Emma Reed, Leo Reed, Ana Ortiz, Pia Ortiz`.split(/,\s+/);

const PORTRAITS_BY_ID: Record<string, string[]> = {
  tom: ["leo"],
  maria: ["marta"],
  rosa: ["rosa"],
  elena: ["maya"],
  sam: ["sam"],
  walter: ["joaquim"],
};

function createParentRoles(parentIds: string[], childIds: string[]) {
  return parentIds.flatMap((parentId) =>
    childIds.map((childId): [string, "parent", string] => [parentId, "parent", childId]),
  );
}

/** Three generations of 25 people, with both sets of in-laws, a divorce and half-siblings. */
export const EXTENDED_FAMILY_NETWORK: SampleNetwork = {
  id: "extended-family",
  name: "Family",
  icon: "🏠",
  viewport: { x: 0, y: 30, zoom: 0.6 },
  people: NAMES.map((name, index) => {
    const id = name.split(" ")[0].toLowerCase();
    return {
      id,
      name,
      portraits: PORTRAITS_BY_ID[id],
      isMe: id === "tom" || undefined,
      x: ((index % COLUMN_COUNT) - 2) * GRID_SPACING,
      y: (Math.floor(index / COLUMN_COUNT) - 2) * GRID_SPACING,
    };
  }),
  roles: [
    ["edith", "sibling", "june"],
    ["mei", "sibling", "wei"],
    ["june", "partner", "walter"],
    ["rosa", "partner", "luis"],
    ["alice", "partner", "sam"],
    ["tom", "partner", "maria"],
    ["tom", "formerPartner", "karen"],
    ["diego", "partner", "mei"],
    ...createParentRoles(["june", "walter"], ["alice", "ben", "tom"]),
    ...createParentRoles(["rosa", "luis"], ["maria", "elena", "diego"]),
    ...createParentRoles(["alice", "sam"], ["ivy", "noah"]),
    ...createParentRoles(["ben"], ["owen"]),
    ...createParentRoles(["tom", "karen"], ["jake", "emma"]),
    ...createParentRoles(["tom", "maria"], ["sofia", "leo"]),
    ...createParentRoles(["elena"], ["pia"]),
    ...createParentRoles(["diego", "mei"], ["lucas", "ana"]),
  ],
  connections: [],
};
