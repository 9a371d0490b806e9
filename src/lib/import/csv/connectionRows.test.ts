import { parseLines } from "@test/importFixtures";

describe("a list of connections", () => {
  test("creates each person once, ignoring case", async () => {
    const { people } = await parseLines("From,To", "Ana,Ben", "ANA,Cy");

    expect(people.map((person) => person.name)).toEqual(["Ana", "Ben", "Cy"]);
  });

  test("reads the type, strength and label", async () => {
    const { connections } = await parseLines(
      "From,To,Type,Strength,Label",
      "Ana,Ben,Family,WEAK,cousin",
    );

    expect(connections).toEqual([
      { aId: "0", bId: "1", typeName: "Family", strength: "weak", label: "cousin" },
    ]);
  });

  test.each([
    ["incompleteConnection", "Ana,"],
    ["selfConnection", "Ana,ana"],
    ["repeatedConnection", "Ben,Ana"],
  ])("skips a row and reports %s", async (kind, row) => {
    const { connections, warnings } = await parseLines("From,To", "Ana,Ben", row);

    expect(connections).toHaveLength(1);
    expect(warnings).toEqual([{ kind, subject: "Row 3" }]);
  });

  test.each([
    ["Name 1,Name 2,Relationship\nAna,Ben,Family", "Family"],
    ["Person,Connected to,Type\nAna,Ben,Family", "Family"],
    ["Name,Knows,Relationship\nAna,Ben,Family", "Family"],
    ["| From | To | Type |\n|:---|---:| --- |\n| Ana | Ben | Family |", "Family"],
    ["From,To,Type,Contact\nAna,Ben,Family,Weekly", "Family"],
    ["From,To\nPerson 1,Person 2", undefined],
    ["Source,Target,Type\nAna,Ben,Undirected", undefined],
    ["Source,Target,Type\nAna,Ben,Directed", undefined],
    ["From,To,Type,Type colour\nAna,Ben,Directed,#2ECC71", "Directed"],
  ])("reads %j as one connection of type %s", async (text, typeName) => {
    const { connections } = await parseLines(text);

    expect(connections).toMatchObject([{ aId: "0", bId: "1", typeName }]);
  });

  test("reports a strength that is neither Strong nor Weak", async () => {
    const { warnings } = await parseLines("From,To,Strength", "Ana,Ben,0.4");

    expect(warnings).toEqual([{ kind: "unknownStrength", subject: "Row 2" }]);
  });

  test("reports a column that a connection has no field for", async () => {
    const { warnings } = await parseLines("From,To,Since", "Ana,Ben,2019", "Ana,Cy,2020");

    expect(warnings).toEqual([{ kind: "ignoredColumn", subject: "Since" }]);
  });

  test("reports a name that matches two people of the file", async () => {
    const source = await parseLines("Name,From,To,Strength", "Alex", "Alex", ",Alex,Ben");

    expect(source).toMatchObject({
      connections: [],
      warnings: [{ kind: "ambiguousName", subject: "Alex" }],
    });
  });
});
