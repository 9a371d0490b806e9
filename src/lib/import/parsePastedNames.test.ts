import { isPastedTable, parsePastedNames, readPastedTable } from "./parsePastedNames";

test("reads one name a line, without list markers or blank lines", () => {
  const { people } = parsePastedNames("1. Silva, Ana\r\n\n • Ben\tOkafor \n- 김민지\n50 Cent");

  expect(people.map(({ name }) => name)).toEqual(["Silva, Ana", "Ben Okafor", "김민지", "50 Cent"]);
});

test.each(["1.Ana", "2)Ana", "(1) Ana", "•Ana", "● Ana", "◦ Ana", "· Ana", "-Ana"])(
  "removes the list marker of %j",
  (line) => {
    expect(parsePastedNames(line).people).toMatchObject([{ name: "Ana" }]);
  },
);

test("rejects more than 20,000 names", () => {
  expect(() => parsePastedNames("Ana\n".repeat(20_001))).toThrow("more than 20,000 people");
});

test.each([
  ["Ana\tAcme\nBen", true],
  ["Guests\nName\tPhone\nAna\t1", true],
  ["1.\tAna\n•\tBen", false],
  ["\tAna\t\n\tBen\t", false],
  ["Ana\nBen\tOde\nCy", false],
])("isPastedTable(%j) is %s", (text, expectedResult) => {
  expect(isPastedTable(text)).toBe(expectedResult);
});

test("splits pasted rows only at tabs", async () => {
  const { rows } = await readPastedTable("Ana\t1 Elm; Leeds, UK", {});

  expect(rows).toEqual([{ number: 1, cells: ["Ana", "1 Elm; Leeds, UK"] }]);
});
