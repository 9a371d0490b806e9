import { buildVCard, parseLines } from "@test/importFixtures";

async function parseCard(version, ...lines) {
  return (await parseLines(buildVCard(version, ...lines))).people[0];
}

test("maps a card's name, company, first phone and first address to fields", async () => {
  const person = await parseCard(
    "3.0",
    "FN:Ana Silva",
    "ORG:Acme\\, Inc.;",
    "TEL;type=CELL:555 0100",
    "item1.ADR;type=HOME:;;12 Elm Row;Leeds;;;",
  );

  expect(person).toEqual({
    id: "0",
    name: "Ana Silva",
    workplace: "Acme, Inc.",
    phone: "555 0100",
    address: "12 Elm Row\nLeeds",
  });
});

test("puts further emails and phones after the note", async () => {
  const { notes } = await parseCard(
    "3.0",
    "FN:Ana",
    "TEL:1",
    "TEL;TYPE=WORK:2",
    "EMAIL:ana@example.com",
    "EMAIL:chef@example.com",
    "NOTE:Tea, not coffee",
  );

  expect(notes).toBe("Tea, not coffee\nOther email: chef@example.com\nWork phone: 2");
});

test("does not use a fax number as the phone", async () => {
  const person = await parseCard("2.1", "FN:Ana", "TEL;WORK;FAX:1", "TEL;CELL;PREF:2");

  expect(person).toMatchObject({ phone: "2", notes: "Fax: 1" });
});

test("reads a vCard 4.0 tel URI", async () => {
  const { phone } = await parseCard(
    "4.0",
    "FN:Ana",
    'TEL;VALUE=uri;TYPE="work,voice":tel:+1-555-0100;ext=7',
  );

  expect(phone).toBe("+1-555-0100 ext. 7");
});

test.each([
  [
    "a soft break inside a character",
    ["FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Zo=C3=", "=AB Lee"],
  ],
  ["a soft break before a space", ["FN;QUOTED-PRINTABLE:Zo=C3=AB=", " Lee"]],
  ["a declared Windows charset", ["FN;CHARSET=Windows-1252;ENCODING=QUOTED-PRINTABLE:Zo=EB Lee"]],
  ["a folded line", ["FN:Zoë L", " ee"]],
  ["CR CR LF line endings", ["FN:Zoë L\r", " ee\r"]],
])("reads a name with %s", async (_name, lines) => {
  expect((await parseCard("2.1", ...lines)).name).toBe("Zoë Lee");
});

test("ignores spaces at the ends of lines", async () => {
  const { people } = await parseLines("BEGIN:VCARD ", "N:Silva;Ana ", "END:VCARD ");

  expect(people[0].name).toBe("Ana Silva");
});

test("keeps the line breaks of a quoted-printable note", async () => {
  const { notes } = await parseCard(
    "2.1",
    "FN:Ana",
    "NOTE;ENCODING=QUOTED-PRINTABLE:One=0D=0A=",
    "Two",
  );

  expect(notes).toBe("One\nTwo");
});

test("removes the escapes that Apple and Google add", async () => {
  const { notes } = await parseCard("3.0", "FN:Ana", 'NOTE:Said\\: \\"hi\\"\\; left');

  expect(notes).toBe('Said: "hi"; left');
});

test.each([
  ["Ana Silva", ["N:Silva;Ana;;;", "NICKNAME:Annie"]],
  ["Annie", ["FN:", "NICKNAME:Annie", "ORG:Acme"]],
  ["Acme", ["ORG:Acme", "TEL:555"]],
  ["555", ["TEL:555", "EMAIL:ana@example.com"]],
  ["ana@example.com", ["EMAIL:ana@example.com"]],
])("names a card without FN %s", async (expectedName, lines) => {
  expect((await parseCard("3.0", ...lines)).name).toBe(expectedName);
});

test.each([
  ["2.1", ["PHOTO;ENCODING=BASE64;JPEG:", " QUJD", " RA==", ""]],
  ["3.0", ["PHOTO;ENCODING=b;TYPE=JPEG:QUJD", " RA=="]],
  ["4.0", ["PHOTO:data:image/jpeg;base64,QUJDRA=="]],
])("reads the embedded photo of vCard %s", async (version, lines) => {
  expect((await parseCard(version, "FN:Ana", ...lines)).photoBase64).toBe("QUJDRA==");
});

test("reads a card that has another card inside a value", async () => {
  const source = await parseLines(
    buildVCard("3.0", "FN:Ana", "AGENT:BEGIN:VCARD\\nFN:Ben\\nEND:VCARD\\n", "TEL:555"),
  );

  expect(source).toMatchObject({ people: [{ name: "Ana", phone: "555" }], warnings: [] });
});

test("reports a photo URL instead of using it", async () => {
  const { people, warnings } = await parseLines(
    buildVCard("3.0", "FN:Ana", "PHOTO:https://example.com/ana.jpg"),
  );

  expect(people).toEqual([{ id: "0", name: "Ana" }]);
  expect(warnings).toEqual([{ kind: "linkedPhoto", subject: "Ana" }]);
});

test("reports a value with invalid bytes", async () => {
  const { warnings } = await parseLines(
    buildVCard("2.1", "FN:Ana", "ORG;ENCODING=QUOTED-PRINTABLE:Acme=80"),
  );

  expect(warnings).toEqual([{ kind: "undecodableText", subject: "Ana" }]);
});

test.each([
  [
    "Shift_JIS text",
    buildVCard("2.1", "FN;CHARSET=SHIFT_JIS;QUOTED-PRINTABLE:=8E=52"),
    "unsupportedCharset",
  ],
  ["no END line", "BEGIN:VCARD\r\nFN:Ana", "unreadableCard"],
  ["no content", buildVCard("3.0"), "missingName"],
])("reports a card with %s and reads the next one", async (_name, card, kind) => {
  const source = await parseLines(card, buildVCard("3.0", "FN:Ben"));

  expect(source).toMatchObject({
    people: [{ name: "Ben" }],
    warnings: [{ kind, subject: "Card 1" }],
  });
});

test("reports a card without a BEGIN line and reads the cards around it", async () => {
  const source = await parseLines(
    buildVCard("3.0", "FN:Ana"),
    "FN:Ben",
    "END:VCARD",
    buildVCard("3.0", "FN:Cy"),
  );

  expect(source).toMatchObject({
    people: [{ name: "Ana" }, { name: "Cy" }],
    warnings: [{ kind: "unreadableCard", subject: "Card 2" }],
  });
});

test.each([
  ["a vCard below a title", ["My contacts", buildVCard("3.0", "FN:Ana")]],
  [
    "a vCard with a soft break before its END line",
    [buildVCard("2.1", "FN;QUOTED-PRINTABLE:Ana=")],
  ],
  [
    "a CSV file with a vCard in a cell",
    ["Name,Notes", 'Ana,"Sent:', `${buildVCard("3.0", "FN:Ben")}"`],
  ],
])("reads %s", async (_name, lines) => {
  expect(await parseLines(...lines)).toMatchObject({ people: [{ name: "Ana" }], warnings: [] });
});

test.each(["KIND:group", "X-ADDRESSBOOKSERVER-KIND:group"])(
  "skips a card with %s and no members",
  async (line) => {
    const source = await parseLines(
      buildVCard("4.0", "FN:Choir", line),
      buildVCard("4.0", "FN:Ana"),
    );

    expect(source).toMatchObject({
      people: [{ name: "Ana" }],
      warnings: [{ kind: "groupCard", subject: "Choir" }],
    });
  },
);

test.each([
  ["4.0", 'ADR;LABEL="1 Elm Row\\nLeeds, UK":;;;;;;', "1 Elm Row\nLeeds, UK"],
  ["4.0", 'ADR;LABEL="1 Elm Row; Leeds; UK":;;;;;;', "1 Elm Row; Leeds; UK"],
  ["2.1", "LABEL;HOME:1 Elm Row", "1 Elm Row"],
])("reads the address of vCard %s from %s", async (version, line, expectedAddress) => {
  expect((await parseCard(version, "FN:Ana", line)).address).toBe(expectedAddress);
});

test.each([
  ["3.0", "BDAY:19850412", "1985-04-12"],
  ["4.0", "BDAY:--0412", "--04-12"],
  ["3.0", "BDAY;X-APPLE-OMIT-YEAR=1604:1604-04-12", "--04-12"],
  ["3.0", "BDAY:12 April", "12 April"],
  ["4.0", "BDAY:12 April", "12 April"],
])("reads the birthday of vCard %s from %s", async (version, line, expectedBirthday) => {
  expect((await parseCard(version, "FN:Ana", line)).notes).toBe(`Birthday: ${expectedBirthday}`);
});

test.each([
  ["a stray line", "ring after 6:30"],
  ["an unclosed quote", 'X-NOTE;TYPE="a:b'],
])("keeps a person whose card has %s, with the line in the notes", async (_name, line) => {
  const source = await parseLines(buildVCard("3.0", "FN:Ana", line, "TEL:555"));

  expect(source).toMatchObject({
    people: [{ name: "Ana", phone: "555", notes: line }],
    warnings: [{ kind: "strayText", subject: "Ana" }],
  });
});

test("reads a name with an unescaped line break", async () => {
  const person = await parseCard("3.0", "FN:Ana Maria", "Silva", "N:Maria\\nSilva;Ana;;;");

  expect(person).toEqual({ id: "0", name: "Ana Maria Silva" });
});

test("reads a photo whose lines are not indented", async () => {
  const person = await parseCard("2.1", "PHOTO;BASE64:", "QUJD", "RA==", "", "FN:Ana");

  expect(person).toEqual({ id: "0", name: "Ana", photoBase64: "QUJDRA==" });
});

test.each([
  ["a file of blank lines", "\n".repeat(1_000_001), "more than 1,000,000 lines"],
  ["a card of many lines", "TEL:1\n".repeat(12_001), "far more text"],
  ["a card of many long lines", `NOTE:${"x".repeat(100_000)}\n`.repeat(11), "far more text"],
])("refuses %s", async (_name, line, expectedMessage) => {
  await expect(parseLines(buildVCard("3.0", "FN:Ana", line))).rejects.toThrow(expectedMessage);
});
