import { searchPeople } from "./searchPeople";

const PEOPLE = [
  { name: "Álvaro Núñez", address: "12 Elm Row\nLeeds" },
  { name: "Søren Berg", notes: "Climbs on Tuesdays" },
  { name: "Priya Nair", workplace: "Acme" },
  { name: "Priya Shah", workplace: "Northwind", phone: "555 0142" },
  { name: "Niamh O’Brien" },
  { name: "김민지" },
];

function searchNames(people, query) {
  return searchPeople(people, query).map((person) => person.name);
}

test.each([
  ["alvaro", "Álvaro Núñez"],
  ["SOREN", "Søren Berg"],
  ["priya acme", "Priya Nair"],
  ["acme priya", "Priya Nair"],
  ["5550142", "Priya Shah"],
  ["(555) 01-42", "Priya Shah"],
  ["민지", "김민지"],
  ["leeds", "Álvaro Núñez"],
  ["tuesday", "Søren Berg"],
  ["o'brien", "Niamh O’Brien"],
])("%j finds only %s", (query, expectedName) => {
  expect(searchNames(PEOPLE, query)).toEqual([expectedName]);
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
