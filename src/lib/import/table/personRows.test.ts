import { parseLines } from "@test/importFixtures";

async function parseRecord(valuesByHeading) {
  const cells = Object.values(valuesByHeading).map((value) => `"${value}"`);
  return (await parseLines(Object.keys(valuesByHeading).join(), cells.join())).people[0];
}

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

test("reports a phone that a spreadsheet rounded", async () => {
  const { warnings } = await parseLines("Name,Phone", "Ana,4.47701E+11");

  expect(warnings).toEqual([{ kind: "roundedPhone", subject: "Ana" }]);
});
