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
  "3 May 2024",
  "May 2019",
  "June 5",
  "1-Mar",
  "10:30 am",
  "2024-05-03T10:30",
  "£500",
  "$20",
  "TRUE",
  "'=1",
])("%s is escaped, so that it stays text in a spreadsheet", (text) => {
  expect(escapeCell(text)).toBe(`'${text}`);
});

test.each(["Ana", "12 Elm Row", "3 May Street", "April May", "E1", "'t Hart"])(
  "%s is not escaped",
  (text) => {
    expect(escapeCell(text)).toBe(text);
  },
);

test("unescapeCell keeps an apostrophe that is part of a name", () => {
  expect(unescapeCell("'t Hart")).toBe("'t Hart");
});
