import { buildConnection, buildContent, buildGroup, buildPerson } from "@test/factories";
import { planNewPeople } from "@test/testImports";

import { createPreview } from "./createPreview";
import { planImport } from "./planImport";

function previewEntries(entries, records = {}, sourceOverrides = {}) {
  const people = entries.map((entry, index) => ({ id: String(index), ...entry }));
  const source = { people, connections: [], warnings: [], ...sourceOverrides };
  return createPreview(source, buildContent(records));
}

async function planEntries(entries, records, choices) {
  return planNewPeople(await previewEntries(entries, records), choices);
}

function buildEntry(name, wording, relativeName) {
  return { name, relations: [{ wording, name: relativeName }] };
}

function listGroupNames(plan) {
  return plan.groups.map(({ name }) => name);
}

describe("duplicates", () => {
  test("of two matching entries, the fuller one is new", async () => {
    const { people } = await previewEntries([{ name: "Ana" }, { name: "Ana", workplace: "Acme" }]);

    expect(people.map(({ status }) => status)).toEqual(["possibleDuplicate", "new"]);
  });

  test.each([
    ["ids in the file", [{ hasFileId: true }, { hasFileId: true }]],
    ["phones", [{ phone: "555 0100" }, { phone: "555 0101" }]],
    ["emails", [{ email: "a@example.com" }, { email: "b@example.com" }]],
  ])("namesakes with different %s are both new", async (_name, entries) => {
    const plan = await planEntries(entries.map((entry) => ({ name: "Ana", ...entry })));

    expect(plan.people).toHaveLength(2);
  });

  test("a phone finds its person among namesakes", async () => {
    const people = ["07700 900461", "07700 900462"].map((phone) =>
      buildPerson("Ana", { id: phone, phone }),
    );

    const preview = await previewEntries([{ name: "Ana", phone: "+44 7700 900462" }], { people });

    expect(preview.people[0].existingPerson).toBe(people[1]);
  });

  test("an entry that matches two people fills in neither", async () => {
    const people = [buildPerson("Ana"), buildPerson("Ana", { id: "ana-2" })];

    const plan = await planEntries(
      [{ name: "Ana", phone: "555" }],
      { people },
      { shouldFillDetails: true },
    );

    expect(plan).toMatchObject({ people: [], updates: [] });
  });

  test("details are not filled in until that is chosen", async () => {
    const plan = await planEntries([{ name: "Ana", phone: "555" }], {
      people: [buildPerson("Ana")],
    });

    expect(plan.updates).toEqual([]);
  });

  test.each([
    [false, []],
    [true, ["Choir"]],
  ])(
    "with shouldFillDetails %s, an added contact joins %j",
    async (shouldFillDetails, expectedNames) => {
      const preview = await previewEntries(
        [{ name: "Ana", sourceContactId: "C1", groupNames: ["Choir"] }],
        { people: [buildPerson("Ana", { sourceContactId: "C1" })] },
        { isAddressBook: true },
      );

      expect(listGroupNames(planNewPeople(preview, { shouldFillDetails }))).toEqual(expectedNames);
    },
  );
});

describe("groups", () => {
  function buildColleagues(...workplaces) {
    return workplaces.map((workplace, index) => ({ name: `Colleague ${index}`, workplace }));
  }

  test.each([
    [["Acme Ltd", "Acme", "ACME Inc."], ["Acme"]],
    [["Acme", "Acme"], []],
  ])("the workplaces %j form the groups %j", async (workplaces, expectedNames) => {
    expect(listGroupNames(await planEntries(buildColleagues(...workplaces)))).toEqual(
      expectedNames,
    );
  });

  test("one person joins the network's group for their workplace", async () => {
    const plan = await planEntries(buildColleagues("Acme Ltd"), { groups: [buildGroup("Acme")] });

    expect(plan.groups).toMatchObject([{ name: "Acme", isNew: false }]);
  });

  test("a person is drawn in their smallest group", async () => {
    const plan = await planEntries([
      { name: "Ana", groupNames: ["Friends", "Choir"] },
      { name: "Ben", groupNames: ["friends"] },
    ]);

    const groups = plan.groupsByPersonId.get(plan.people[0].id);
    expect(listGroupNames({ groups })).toEqual(["Choir", "Friends"]);
  });

  test("workplaces form no group when the source lists its groups", async () => {
    const preview = await previewEntries(buildColleagues("A", "A", "A"), {}, { groups: [] });

    expect(planNewPeople(preview).groups).toEqual([]);
  });
});

describe("stated relations", () => {
  const SPOUSES = [buildEntry("Ana", "Spouse", "Ben"), buildEntry("Ben", "Wife", "ana")];

  test("partners who name each other have one connection and no note", async () => {
    const { people, connections } = await planEntries(SPOUSES);

    expect(connections).toMatchObject([{ role: "partner", defaultTypeId: "romantic" }]);
    expect(people.map(({ notes }) => notes)).toEqual([undefined, undefined]);
  });

  test.each([
    ["sisterInLaw", "Sister in law"],
    ["Knows", undefined],
  ])("the wording %s has no role and the label %s", async (wording, label) => {
    const { connections } = await planEntries([buildEntry("Ana", wording, "Ben"), { name: "Ben" }]);

    expect(connections).toMatchObject([{ role: undefined, label }]);
  });

  test("a name can refer to a person of the network", async () => {
    const plan = await planEntries([buildEntry("Ana", "Mother", "Rosa")], {
      people: [buildPerson("Rosa")],
    });

    expect(plan.connections).toMatchObject([{ bId: "rosa", role: "parent", fromPersonId: "rosa" }]);
  });

  test("a repeated entry does not make its name ambiguous", async () => {
    const plan = await planEntries([SPOUSES[0], { name: "Ben" }, { name: "Ben" }]);

    expect(plan.connections).toHaveLength(1);
  });

  test("a repeated entry that the user selects makes its name ambiguous", async () => {
    const preview = await previewEntries([SPOUSES[0], { name: "Ben" }, { name: "Ben" }]);

    const plan = planImport(preview, new Set(preview.people.map(({ id }) => id)));

    expect([plan.people[0].notes, plan.connections]).toEqual(["Spouse: Ben", []]);
  });

  test("a son can name the father whose name he has", async () => {
    const plan = await planEntries([
      { ...buildEntry("Ben", "Father", "Ben"), phone: "555 0100" },
      { name: "Ben", phone: "555 0101" },
    ]);

    expect(plan.connections).toMatchObject([{ fromPersonId: plan.people[1].id }]);
  });

  test.each([
    ["nobody", [{ name: "Ben Silva" }]],
    [
      "two people",
      [
        { name: "Ben", phone: "555 0100" },
        { name: "Ben", phone: "555 0101" },
      ],
    ],
  ])("a relation that names %s goes into the notes", async (_name, otherEntries) => {
    const plan = await planEntries([{ ...SPOUSES[0], notes: "Tea" }, ...otherEntries]);

    expect([plan.people[0].notes, plan.connections]).toEqual(["Tea\nSpouse: Ben", []]);
  });

  test("a relation to an unselected person goes into the notes", async () => {
    const preview = await previewEntries(SPOUSES);

    const { people } = planImport(preview, new Set([preview.people[0].id]));

    expect(people).toMatchObject([{ notes: "Spouse: Ben" }]);
  });

  test("without shouldAddStructure, a relation goes into the notes", async () => {
    const plan = await planEntries(SPOUSES, {}, { shouldAddStructure: false });

    expect([plan.people[0].notes, plan.connections]).toEqual(["Spouse: Ben", []]);
  });

  test("a second relation of one pair goes into the notes", async () => {
    const relations = ["Colleague", "Sister"].map((wording) => ({ wording, name: "Bea" }));

    const plan = await planEntries([{ name: "Ana", relations }, { name: "Bea" }]);

    expect([plan.people[0].notes, plan.connections[0].role]).toEqual(["Colleague: Bea", "sibling"]);
  });

  test("a role that closes a cycle is reported, and its connection has no role", async () => {
    const network = {
      people: [buildPerson("Ben"), buildPerson("Cy")],
      connections: [buildConnection("ben", "cy", { role: "manager", fromPersonId: "ben" })],
    };

    const plan = await planEntries(
      [buildEntry("Ana", "Manager", "Cy"), buildEntry("Ben", "Manager", "Ana")],
      network,
    );

    expect(plan).toMatchObject({
      connections: [{ role: "manager" }, { role: undefined }],
      warnings: [{ kind: "roleCycle", subject: "Ben – Ana" }],
    });
  });
});
