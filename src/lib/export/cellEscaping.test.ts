import { escapeCell, unescapeCell } from "./cellEscaping";

test.each([
  "=SUM(A1)",
  "+44 20 7946",
  "-1",
  "@ana",
  "0113496",
  "(020)",
  "1/2",
  "1E5",
  "TRUE",
  "'=1",
])("%s is escaped, so that it stays text in a spreadsheet", (text) => {
  expect(escapeCell(text)).toBe(`'${text}`);
});

test.each(["Ana", "12 Elm Row", "'t Hart"])("%s is not escaped", (text) => {
  expect(escapeCell(text)).toBe(text);
});

test("unescapeCell keeps an apostrophe that is part of a name", () => {
  expect(unescapeCell("'t Hart")).toBe("'t Hart");
});
