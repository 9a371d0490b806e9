import { searchPeople } from "./searchPeople";

const PEOPLE = [
  { name: "Álvaro Núñez", address: "12 Elm Row\nLeeds" },
  { name: "Søren Berg", notes: "Climbs on Tuesdays" },
  { name: "Priya Nair", workplace: "Acme" },
  { name: "Priya Shah", workplace: "Northwind", phone: "555 0142" },
  { name: "Niamh O’Brien" },
  { name: "김민지" },
  { name: "Tom Hale", jobTitle: "Analyst", email: "th@example.com", phone: "+44 7700 900123" },
  { name: "Uma Rao", phone: "07700 900456", notes: "Office: 0113 496 0000", groupIds: ["choir"] },
];

function searchNames(people, query) {
  return searchPeople(people, query, [{ id: "choir", name: "Village choir" }]).map(
    (person) => person.name,
  );
}

test.each([
  ["alvaro", "Álvaro Núñez"],
  ["SOREN", "Søren Berg"],
  ["priya acme", "Priya Nair"],
  ["acme priya", "Priya Nair"],
  ["Nair, Priya", "Priya Nair"],
  ["5550142", "Priya Shah"],
  ["(555) 01-42", "Priya Shah"],
  ["민지", "김민지"],
  ["leeds", "Álvaro Núñez"],
  ["tuesday", "Søren Berg"],
  ["o'brien", "Niamh O’Brien"],
  ["obrien", "Niamh O’Brien"],
  ["analyst", "Tom Hale"],
  ["th@example", "Tom Hale"],
  ["07700 900123", "Tom Hale"],
  ["07700900123", "Tom Hale"],
  ["+44 7700 900456", "Uma Rao"],
  ["0044 (0)7700 9004", "Uma Rao"],
  ["01134960000", "Uma Rao"],
  ["choir", "Uma Rao"],
])("%j finds only %s", (query, expectedName) => {
  expect(searchNames(PEOPLE, query)).toEqual([expectedName]);
});

test("a number with the separators of Contacts is found by its digits", () => {
  const people = [{ name: "Vic Lowe", phone: "(202)\u00a0555\u20110142" }];

  expect(searchNames(people, "2025550142")).toEqual(["Vic Lowe"]);
});

test("a number that is pasted from Contacts finds its owner", () => {
  expect(searchNames(PEOPLE, "\u202d07700\u00a0900\u2011123\u202c")).toEqual(["Tom Hale"]);
});

test.each(["O'Shea", "O‘Shea", "OʼShea", "O`Shea", "O´Shea"])("oshea finds %s", (name) => {
  expect(searchNames([{ name }], "oshea")).toEqual([name]);
});

test("a blank query returns everyone", () => {
  expect(searchPeople(PEOPLE, "  ")).toBe(PEOPLE);
});

test("a person must match every word", () => {
  expect(searchPeople(PEOPLE, "priya leeds")).toEqual([]);
});

test("matches rank by name start, word start, rest of the name, then other fields", () => {
  const people = [
    { name: "Ben Cole", notes: "Met through Ana" },
    { name: "Diana Fox" },
    { name: "Mary Anand" },
    { name: "Ana Ruiz" },
  ];

  expect(searchNames(people, "ana")).toEqual(["Ana Ruiz", "Mary Anand", "Diana Fox", "Ben Cole"]);
});

test("a number with another country code finds nobody", () => {
  expect(searchPeople(PEOPLE, "+49 7700 900123")).toEqual([]);
});
