import { parsePastedNames } from "./parsePastedNames";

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
