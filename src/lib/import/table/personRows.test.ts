import { parseLines } from "@test/importFixtures";

async function parseRecord(valuesByHeading) {
  const cells = Object.values(valuesByHeading).map((value) => `"${value}"`);
  return (await parseLines(Object.keys(valuesByHeading).join(), cells.join())).people[0];
}

describe("a table of people", () => {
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

  test.each([
    [
      { "Phone 1 - Label": "Work Fax", "Phone 1 - Value": "1", "Phone 2 - Value": "2" },
      "Work fax: 1",
    ],
    [{ "Phone (fax)": "1", "Phone (home)": "2" }, "Phone (fax): 1"],
  ])("keeps the fax number of %j in the notes", async (record, expectedNotes) => {
    expect(await parseRecord({ Name: "Ana", ...record })).toMatchObject({
      phone: "2",
      notes: expectedNotes,
    });
  });

  test.each([
    { "Address (work)": "2 Oak", "Address (home)": "1 Elm\nLeeds" },
    { "Address 1 - Street": "1 Elm", "Address 1 - City": "Leeds", "Address 2 - Street": "2 Oak" },
    { "Address 1": "1 Elm", "Address 2": "Leeds", "Office address": "2 Oak" },
  ])("reads two addresses from %j", async (record) => {
    const person = await parseRecord({ Name: "Ana", ...record });

    expect(person).toMatchObject({ address: "1 Elm\nLeeds", notes: "Other address: 2 Oak" });
  });

  test("reads Connected to beside a person's details as a stated relation", async () => {
    const person = await parseRecord({ Name: "Ana", Phone: "1", "Connected to": "Ben" });

    expect(person).toMatchObject({ phone: "1", relations: [{ wording: "Knows", name: "Ben" }] });
  });

  test("skips the title Names above a header whose only known heading is Name", async () => {
    const { people } = await parseLines("Names,", "Name,Met at", "Ana,Gym");

    expect(people).toMatchObject([{ name: "Ana", notes: "Met at: Gym" }]);
  });

  test.each(["Silva, Ana", "Person, Ana"])("keeps %j whole in a single column", async (name) => {
    const { people } = await parseLines("Name", name);

    expect(people).toMatchObject([{ name }]);
  });

  test.each([
    { "Last name": "Li", "First name": "Lisa" },
    { "Employee name": "Lisa Li" },
    { Surname: "Li", Forenames: "Lisa" },
    { "First names": "Lisa", "Second name": "Li" },
    { "Given names": "Lisa", "Family name": "Li" },
    { "Name (last)": "Li", "Name (first)": "Lisa" },
    { "Guest name": "Lisa Li" },
    { Who: "Lisa Li" },
    { Contact: "Lisa Li" },
    { Contact: "555", Guest: "Lisa Li" },
    { "First name": "Lisa", Surname: "Li", Guest: "Ben", Contact: "555" },
    { Name: "Lisa", Surname: "Li" },
    { Name: "Lisa Li", Surname: "Li" },
    { Name: "Lisa Li", "Given Name": "Lisa", "Family Name": "Li" },
  ])("builds the full name from %j", async (record) => {
    expect((await parseRecord(record)).name).toBe("Lisa Li");
  });

  test("keeps a last name that is only part of a word of Name", async () => {
    const person = await parseRecord({ Name: "Joanna", "First name": "Joanna", Surname: "Jo" });

    expect(person.name).toBe("Joanna Jo");
  });

  test("writes a Korean name in its own order", async () => {
    expect((await parseRecord({ "First name": "지우", "Last name": "최" })).name).toBe("최지우");
  });

  test.each([
    ["Address Line 1,Address Line 2,Town/City,County,Post Code", "1\n2\n3\n4\n5"],
    ["Mailing Address,Apt/Suite,City,State/Province,Zip/Postal Code", "1\n2\n3\n4\n5"],
    ["Country,Postcode,County,City,Street", "5\n4\n3\n2\n1"],
  ])("joins the address parts %s", async (headings, address) => {
    const { people } = await parseLines(`Name,${headings}`, "Ana,1,2,3,4,5");

    expect(people).toMatchObject([{ address }]);
  });

  test.each([
    [{ Groups: "Choir; Gym, Street" }, ["Choir", "Gym", "Street"]],
    [{ Labels: "Friends, old ::: * myContacts ::: * starred" }, ["Friends, old"]],
    [{ Groups: "Choir,\u200F" }, ["Choir"]],
  ])("reads the groups of %j", async (record, groupNames) => {
    expect(await parseRecord({ Name: "Ana", ...record })).toMatchObject({ groupNames });
  });

  test("does not take a guest who is a partner for a second table", async () => {
    const { people } = await parseLines("Name,Invited as", "Ana,Friend", "Guest,Partner");

    expect(people).toMatchObject([{ name: "Ana" }, { name: "Guest" }]);
  });

  test("keeps an ID that no column refers to in the notes", async () => {
    const person = await parseRecord({ "Employee ID": "E7", Name: "Ana" });

    expect(person).toMatchObject({ notes: "Employee id: E7", hasFileId: true });
  });

  test("keeps a name part that the full name lacks in the notes", async () => {
    const person = await parseRecord({ Name: "Bob Lee", "First name": "Robert", Surname: "Lee" });

    expect(person).toMatchObject({ name: "Bob Lee", notes: "First name: Robert" });
  });

  test("uses the team as the workplace of a row without a company", async () => {
    const person = await parseRecord({ Name: "Ana", Team: "Finance" });

    expect(person).toEqual({ id: "0", name: "Ana", workplace: "Finance" });
  });

  test("keeps the team in the notes of a row with a company", async () => {
    const person = await parseRecord({ Name: "Ana", Team: "Finance", Company: "Acme" });

    expect(person).toMatchObject({ workplace: "Acme", notes: "Team: Finance" });
  });

  test("reads a Google export", async () => {
    const person = await parseRecord({
      "First Name": "Ana",
      "Last Name": "Silva",
      "Organization Name": "Acme",
      Labels: "* myContacts",
      "E-mail 1 - Value": "ana@example.com",
      "Phone 1 - Label": "Mobile",
      "Phone 1 - Value": "+44 1 ::: +44 2",
      "Address 1 - Formatted": "12 Elm Row\nLeeds",
      "Address 1 - City": "Leeds",
    });

    expect(person).toMatchObject({
      name: "Ana Silva",
      workplace: "Acme",
      phone: "+44 1",
      address: "12 Elm Row\nLeeds",
      email: "ana@example.com",
      notes: "Mobile: +44 2",
    });
  });

  test.each([
    ["Home", { phone: "2", notes: "Home: 1" }],
    ["* Home", { phone: "1", notes: "Mobile: 2" }],
    ["* Studio", { phone: "1", notes: "Studio: 1\nMobile: 2" }],
  ])("chooses between Google's phone labelled %j and a mobile", async (label, expectedFields) => {
    const { people } = await parseLines(
      "Name,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value",
      `Ana,${label},1,Mobile,2`,
    );

    expect(people).toMatchObject([expectedFields]);
  });

  test("reads an Outlook export", async () => {
    const person = await parseRecord({
      "First Name": "Ana",
      Company: "Acme",
      "Job Title": "Chef",
      "Business City": "York",
      "Home Street": "12 Elm Row",
      "Home Country/Region": "UK",
      "Business Phone": "2",
      "Mobile Phone": "1",
      Birthday: "0/0/00",
      Sensitivity: "Normal",
    });

    expect(person).toMatchObject({
      workplace: "Acme",
      phone: "1",
      address: "12 Elm Row\nUK",
      jobTitle: "Chef",
      notes: "Business phone: 2\nOther address: York",
    });
  });

  test("reads a LinkedIn export below its notes", async () => {
    const { people } = await parseLines(
      "Notes:",
      '"Some addresses, as set by members, are hidden."',
      "",
      "First Name,Last Name,Company,Position",
      "Ana,Silva,Acme,Chef",
    );

    expect(people).toMatchObject([{ name: "Ana Silva", workplace: "Acme", jobTitle: "Chef" }]);
  });

  test("keeps From and To beside a Name column as notes", async () => {
    const { notes } = await parseRecord({ Name: "Ana", From: "2019", To: "2022" });

    expect(notes).toBe("From: 2019\nTo: 2022");
  });

  test("reads a dash or N/A as empty, except in the notes", async () => {
    const person = await parseRecord({ Name: "Ana", Group: "-", Email: "N/A", Table: "-" });

    expect(person).toEqual({ id: "0", name: "Ana", notes: "Table: -" });
  });

  test("keeps a cell without a heading in the notes", async () => {
    expect((await parseRecord({ Name: "Ana", "": "Vegan" })).notes).toBe("Vegan");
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

  test("reports a phone that a spreadsheet rounded", async () => {
    const { warnings } = await parseLines("Name,Phone", "Ana,4.47701E+11");

    expect(warnings).toEqual([{ kind: "roundedPhone", subject: "Ana" }]);
  });
});
