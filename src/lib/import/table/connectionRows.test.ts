import { parseLines } from "@test/importFixtures";
import { describeConnections, parseFiles } from "@test/tableFixtures";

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

  test("reports a value of a connection's row that it has no field for", async () => {
    const { warnings } = await parseLines("Name,From,To,Strength,Since", ",Ana,Ben,,2019");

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

describe("a cell of several names", () => {
  test.each(["Ben Ode|Cy Marr", "Ben Ode; Cy Marr", '"Ben Ode, Cy Marr"', '"Ben Ode\nCy Marr"'])(
    "gives a connection for each name of %j",
    async (cell) => {
      const source = await parseLines("From,To", `Ana,${cell}`);

      expect(describeConnections(source)).toEqual(["Ana – Ben Ode", "Ana – Cy Marr"]);
    },
  );

  test("is split at a comma beside a name of the file", async () => {
    const source = await parseLines("From,To", 'Ana,"Ben, Cy"', "Ben,Di");

    expect(describeConnections(source)).toEqual(["Ana – Ben", "Ana – Cy", "Ben – Di"]);
  });

  test.each([
    ['"Ode, Ben","Van Marr, Cy Lee"', "Ode, Ben – Van Marr, Cy Lee"],
    ['Ana Gil,"Marr, Cy"', "Ana Gil – Marr, Cy"],
    ['Ana Gil,"Cy Marr, Jr."', "Ana Gil – Cy Marr, Jr."],
  ])("keeps the names of %j whole", async (row, expectedConnection) => {
    expect(describeConnections(await parseLines("From,To", row))).toEqual([expectedConnection]);
  });
});

describe("the Role column", () => {
  test.each(["Child", "daughter of"])("says what From is to To with %j", async (role) => {
    const source = await parseLines("From,To,Role", `Ana,Ben,${role}`);

    expect(describeConnections(source)).toEqual(["Ben is parent of Ana"]);
  });

  test("becomes the label where it is not a role", async () => {
    const { connections } = await parseLines("From,To,Role", "Ana,Ben,Coach");

    expect(connections).toMatchObject([{ label: "Coach", role: undefined }]);
  });
});

describe("connections that refer to people by id", () => {
  const NODES = "Id,Label\n1,Ana\n2,Ben\n3,Ben";
  const EDGES = "Source,Target\n1,3";

  test.each([
    ["first", [NODES, EDGES]],
    ["second", [EDGES, NODES]],
  ])("connect the people of a file that is picked %s", async (_order, texts) => {
    const { people, connections } = await parseFiles(...texts);

    expect(people).toMatchObject([{ name: "Ana" }, { name: "Ben" }, { name: "Ben" }]);
    expect(connections).toMatchObject([{ aId: "0", bId: "2" }]);
  });

  test("match an id with and without leading zeros", async () => {
    const source = await parseFiles("Id,Label\n001,Ana\n2,Ben", "Source,Target\n1,002");

    expect(describeConnections(source)).toEqual(["Ana – Ben"]);
  });

  test("report an id that no person has, with its file", async () => {
    const { warnings } = await parseFiles(NODES, "Source,Target\n1,9");

    expect(warnings).toEqual([{ kind: "incompleteConnection", subject: "2.csv row 2" }]);
  });

  test.each([EDGES, "From ID,To ID\nana,ben"])("are refused alone: %j", async (text) => {
    await expect(parseLines(text)).rejects.toThrow("Choose the list of people too");
  });
});
