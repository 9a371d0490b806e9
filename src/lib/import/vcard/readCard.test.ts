import { buildVCard, parseLines } from "@test/importFixtures";

async function parsePerson(...lines) {
  return (await parseLines(buildVCard("3.0", "FN:Ana", ...lines))).people[0];
}

test.each([
  ["the preferred one", ["TEL;CELL:1", "TEL;TYPE=work,pref:2"]],
  ["the lowest PREF", ["TEL;PREF=2:1", "TEL;PREF=1:2"]],
  ["the mobile", ["TEL;WORK:1", "TEL;CELL:2"]],
  ["no preferred fax", ["TEL;FAX;PREF:1", "TEL;HOME:2"]],
  ["no fax with a label", ["item1.TEL;TYPE=FAX:1", "item1.X-ABLabel:Shop", "TEL:2"]],
])("the phone is %s", async (_name, lines) => {
  expect((await parsePerson(...lines)).phone).toBe("2");
});

test.each([
  [
    ["item1.TEL:1", "item1.X-ABLabel:Boat", "item2.TEL:2", "item2.X-ABLabel:Her son"],
    "Boat: 1\nHer son: 2",
  ],
  [["TEL;X-Boat:1"], "Boat: 1"],
  [
    ["EMAIL:a@example.com", "item1.EMAIL:b@example.com", "item1.X-ABLabel:Club"],
    "Club: b@example.com",
  ],
  [["X-PHONETIC-FIRST-NAME:Ahna", "X-PHONETIC-LAST-NAME:Silva"], "Phonetic name: Ahna Silva"],
  [["N:Silva;Anabela;;;"], "Full name: Anabela Silva"],
  [["item1.X-ABDATE:2001-05-06", "item1.X-ABLabel:_$!<Anniversary>!$_"], "Anniversary: 2001-05-06"],
  [["X-MS-ANNIVERSARY:20010506"], "Anniversary: 2001-05-06"],
  [["X-ANDROID-CUSTOM:vnd.android.cursor.item/nickname;Nita;1;;;"], "Nickname: Nita"],
  [
    ["X-ANDROID-CUSTOM:vnd.android.cursor.item/contact_event;2001-05-06;0;Moved"],
    "Moved: 2001-05-06",
  ],
  [["X-SKYPE:ana.s"], "Skype: ana.s"],
  [["PRODID:-//Apple//EN", "REV:2020", "X-MS-OL-DESIGN:<card/>", "X-CERT;BASE64:QUJD"], undefined],
])("the lines %j give the notes %j", async (lines, expectedNotes) => {
  expect((await parsePerson(...lines)).notes).toBe(expectedNotes);
});

test.each([
  "ADR:;;9 Oak Way;York;;;;9 Oak Way\\nYork",
  "ADR:;9 Oak Way\\nYork;9 Oak Way;York;;;",
  "ADR:;;;;;;;9 Oak Way\\nYork",
])("the address of %s is read once", async (line) => {
  expect((await parsePerson(line)).address).toBe("9 Oak Way\nYork");
});

test.each([[["N:최;하은;;;"]], [["FN:하은 최", "N:최;하은;;;"]]])(
  "the Korean name of %j has the family name first",
  async (lines) => {
    expect((await parseLines(buildVCard("3.0", ...lines))).people[0].name).toBe("최하은");
  },
);

test.each([
  ["Apple", ["item1.X-ABRELATEDNAMES:Rui", "item1.X-ABLabel:_$!<Father>!$_"], "Father"],
  ["Android", ["X-ANDROID-CUSTOM:vnd.android.cursor.item/relation;Rui;14;;;"], "Spouse"],
  [
    "Android with a label",
    ["X-ANDROID-CUSTOM:vnd.android.cursor.item/relation;Rui;0;Coach"],
    "Coach",
  ],
  ["Outlook", ["X-MS-MANAGER:Rui"], "manager"],
  ["vCard 4.0", ['RELATED;TYPE="friend,sibling";VALUE=text:Rui'], "sibling"],
])("reads a relation as %s writes it", async (_name, lines, wording) => {
  expect((await parsePerson(...lines)).relations).toEqual([{ wording, name: "Rui" }]);
});

test("a relation by UID refers to the card that has it", async () => {
  const { people } = await parseLines(
    buildVCard("4.0", "FN:Ana", "RELATED;TYPE=child:urn:uuid:B2"),
    buildVCard("4.0", "FN:Rui", "UID:urn:uuid:b1"),
    buildVCard("4.0", "FN:Rui", "UID:urn:uuid:b2"),
  );

  expect(people[0].relations).toEqual([{ wording: "child", name: "Rui", personId: people[2].id }]);
});

test("categories are labels, except those that a program adds", async () => {
  const { groupNames } = await parsePerson("CATEGORIES:Band,Tea\\, cake,myContacts,starred");

  expect(groupNames).toEqual(["Band", "Tea, cake"]);
});

test("a group card labels its members", async () => {
  const source = await parseLines(
    buildVCard("4.0", "FN:Band", "KIND:group", "MEMBER:urn:uuid:a1"),
    buildVCard("4.0", "FN:Ana", "UID:a1"),
  );

  expect(source).toMatchObject({ people: [{ name: "Ana", groupNames: ["Band"] }], warnings: [] });
});
