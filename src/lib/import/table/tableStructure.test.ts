import { parseLines } from "@test/importFixtures";

test.each([
  ["commas", "Name,Phone,Met at\nAna,0113 496,Gym"],
  ["semicolons", "Name;Phone;Met at\nAna;0113 496;Gym"],
  ["tabs", "Name\tPhone\tMet at\nAna\t0113 496\tGym"],
  ["another header case", "NAME,phone,MET_AT\nAna,0113 496,Gym"],
  ["a byte-order mark", '\uFEFF"Name",Phone,Met at\nAna,0113 496,Gym'],
  ["CR line endings", "Name,Phone,Met at\rAna,0113 496,Gym"],
  ["a space before a quote", 'Name, "Phone", "Met at"\nAna, "0113 496", "Gym"'],
  ["a phone as a text formula", 'Name,Phone,Met at\nAna,="0113 496",Gym'],
  ["padded cells", "Name , Phone , Met at\n Ana , 0113 496 , Gym "],
  ["empty rows and columns", "\n,Name,Phone,Met at,\n,,,,\n,Ana,0113 496,Gym,\n\n"],
  ["a title with commas", "Friends, family, others\n\nName;Phone;Met at\nAna;0113 496;Gym"],
  ["a title that is a heading", "Names\nName,Phone,Met at\nAna,0113 496,Gym"],
  ["a title as wide as the header", "Name:,My list,2026\nName,Phone,Met at\nAna,0113 496,Gym"],
  ["Markdown syntax", "| Name | Phone | Met at |\n| :-- | --: | --- |\n| Ana | 0113 496 | Gym |"],
  ["a repeated header", "Name,Phone,Met at\nAna,0113 496,Gym\nName,Phone,Met at"],
  ["a header repeated in upper case", "Name,Phone,Met at\nAna,0113 496,Gym\nNAME,PHONE,MET AT"],
  ["a header repeated with spaces", "Met at,Name,Phone\nGym,Ana,0113 496\nMet at, Name, Phone"],
  [
    "the header of an appended file",
    'Name,Phone,Met at\nAna,0113 496,Gym\n\uFEFF"Name","Phone","Met at"',
  ],
])("reads the same with %s", async (_name, text) => {
  expect(await parseLines(text)).toEqual({
    people: [{ id: "0", name: "Ana", phone: "0113 496", notes: "Met at: Gym" }],
    connections: [],
    warnings: [],
  });
});

test("does not use a data row whose values are known headings as the header", async () => {
  const { people } = await parseLines("Name,Kind,Prefers", "Acme,Firm,Post", "Ana,Person,Email");

  expect(people).toMatchObject([{ name: "Acme" }, { name: "Ana" }]);
});

test.each([
  "Label,Type,Description,Tags\nAna,Person,CEO,\nBen,Person,CTO,",
  "Guest,Class\nAna,Economy\nBen,First",
  "Type,Name\nPerson,Ana\n\nPerson,Ben",
  "Name,Prefers\nAna,First name\nBen,Surname",
  "Name,\nAna,Guest\nBen,Host",
  "Name\nAna,\nBen,",
])("reads exactly Ana and Ben from %j", async (text) => {
  expect((await parseLines(text)).people).toMatchObject([{ name: "Ana" }, { name: "Ben" }]);
});

test.each([
  ["Name,Phone\nAna,1\nBen,2\nName,Company,Phone\nCy,Acme,3", "Row 4 starts a second table"],
  ["Name,Phone\nAna,1\n\nFrom,To,Type\nAna,Ben,Family", "Row 4 starts a second table"],
  ["Name,Company,Phone\nAna,Acme,1\nFrom,To\nAna,Ben", "Row 3 starts a second table"],
  ["Name,Phone\nAna,1\nPhone,Name\n2,Ben", "Row 3 starts a second table"],
  ["Name,Phone\nAna,1\n\nTable,Name\n2,Ben", "Row 4 starts a second table"],
  ["Name,Phone,,Name,Phone\nAna,1,,Ben,2", "more than one “Name” column"],
])("rejects %j with the message %j", async (text, expectedMessage) => {
  await expect(parseLines(text)).rejects.toThrow(expectedMessage);
});

test.each([
  ['Ben, "2 Oak, York"', "2 Oak, York"],
  ['Ben,  "2 Oak\nYork" , 555', "2 Oak\nYork"],
  ['Ben,"2, ""The Oak"", York"', '2, "The Oak", York'],
  ['Ben, "The Oak, 555', '"The Oak'],
  ['Ben, "The Oak" York, 555', '"The Oak" York'],
])("reads the quotes in the row %j", async (row, expectedAddress) => {
  const { people } = await parseLines("Name, Address, Phone", row);

  expect(people).toMatchObject([{ address: expectedAddress }]);
});

test("skips the title Names above a header whose only known heading is Name", async () => {
  const { people } = await parseLines("Names,", "Name,Met at", "Ana,Gym");

  expect(people).toMatchObject([{ name: "Ana", notes: "Met at: Gym" }]);
});

test.each(["Silva, Ana", "Person, Ana"])("keeps %j whole in a single column", async (name) => {
  const { people } = await parseLines("Name", name);

  expect(people).toMatchObject([{ name }]);
});

test("does not take a guest who is a partner for a second table", async () => {
  const { people } = await parseLines("Name,Invited as", "Ana,Friend", "Guest,Partner");

  expect(people).toMatchObject([{ name: "Ana" }, { name: "Guest" }]);
});

test("keeps unescaped quotes within one cell", async () => {
  const { people } = await parseLines("Name,Phone", '"Robert "Bob" Lee",1', "Ana,2");

  expect(people).toMatchObject([{ name: 'Robert "Bob" Lee' }, { name: "Ana" }]);
});

test.each([
  ["missingName", ",,Gym"],
  ["extraCells", "Ana,Acme, Inc.,Gym"],
])("reports %s for one row and reads the next", async (kind, row) => {
  const source = await parseLines("Name,Company,Met at", row, "Ben");

  expect(source).toMatchObject({
    people: [{ name: "Ben" }],
    warnings: [{ kind, subject: "Row 2" }],
  });
});

test.each([
  "Name,Paid\nAna,20\nTotal,20",
  "Name,Paid\nAna,20\nGRAND TOTAL:,£20.00",
  "Table,Name\n1,Ana\nSubtotal,1",
  "Name\nAna\nTotal: 1",
  "Name;Beitrag\nAna;20\nSumme;20",
  "From,To\nAna,Ben\nTotal,1",
])("skips and reports the row of totals in %j", async (text) => {
  const { warnings } = await parseLines(text);

  expect(warnings).toEqual([{ kind: "totalRow", subject: "Row 3" }]);
});

test.each([
  ["Company,Name\nTotal,Ana", "Ana"],
  ["Name,Phone\nTotal,0113 496 0000", "Total"],
  ["Name\nTotal Fitness", "Total Fitness"],
  ["ID,Name,From ID,From,To ID,To,Type,Type colour\n1,Total", "Total"],
])("reads %j as the person %s", async (text, name) => {
  expect((await parseLines(text)).people).toMatchObject([{ name }]);
});
