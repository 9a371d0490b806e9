import { buildContent } from "@test/factories";
import { parseLines } from "@test/importFixtures";
import { describeConnections, parseFiles } from "@test/tableFixtures";
import { planNewPeople } from "@test/testImports";

import { createPreview } from "../createPreview";

async function planLines(lines, choices) {
  return planNewPeople(await createPreview(await parseLines(...lines), buildContent()), choices);
}

async function listConnections(...lines) {
  return describeConnections(await planLines(lines));
}

describe("a list of relations", () => {
  test("adds a manager who has no row", async () => {
    const connections = await listConnections("Employee,Reports to", "Ben,Ana", "Cy,Ben");

    expect(connections).toEqual(["Ana is manager of Ben", "Ben is manager of Cy"]);
  });

  test.each(["Spouse", "Knows"])(
    "connects a pair once, without a warning, when both rows name the other under %s",
    async (heading) => {
      const plan = await planLines([`Name,${heading}`, "Ana,Ben", "Ben,Ana"]);

      expect(plan).toMatchObject({ connections: [{ strength: "strong" }], warnings: [] });
    },
  );

  test("keeps the role of a pair who also know each other", async () => {
    const connections = await listConnections("Name,Knows,Manager", "Ana,Ben,", "Ben,,Ana");

    expect(connections).toEqual(["Ana is manager of Ben"]);
  });

  test("keeps a pair's second role in the notes", async () => {
    const { people } = await planLines(["Name,Manager,Mother", "Ben,Ana,Ana"]);

    expect(people[1].notes).toBe("Mother: Ana");
  });

  test("keeps a relation in the notes when no connections are added", async () => {
    const { people } = await planLines(["ID,Name,Father", "1,Al,", "2,Ben,1"], {
      shouldAddStructure: false,
    });

    expect(people[1].notes).toBe("Father: Al");
  });

  test("joins the rows of one name, with their notes", async () => {
    const { people } = await parseLines("Name,Knows,Notes", "Ana,Ben,Tall", "Ana,Cy,Vegan");

    expect(people).toMatchObject([
      { name: "Ana", notes: "Tall\nVegan" },
      { name: "Ben" },
      { name: "Cy" },
    ]);
  });

  test("joins the rows that give one child a parent each", async () => {
    const { people } = await parseLines("Name,Parent", "Al,Ana", "Al,Ben");

    expect(people).toMatchObject([{ name: "Al" }, { name: "Ana" }, { name: "Ben" }]);
  });

  test.each([
    "Pupil,Class,Parent\nAl,4B,Ana\nAl,5A,Ben",
    "Name,Mother,Father\nAl,Ana,Ben\nAl,Cy,Dev",
  ])("keeps both namesakes of %j", async (text) => {
    const { people } = await parseLines(text);

    expect(people.filter(({ name }) => name === "Al")).toHaveLength(2);
  });

  test("keeps a person whose id an earlier person has", async () => {
    const { people } = await parseFiles("ID,Name,Manager\n1,Ana,", "ID,Name,Manager\n1,Ben,");

    expect(people).toMatchObject([{ name: "Ana" }, { name: "Ben" }]);
  });

  test.each([
    ["Ana Gil and Ben Ode", ["Ana Gil", "Ben Ode"]],
    ["Ana & Ben Ode", ["Ana & Ben Ode"]],
  ])("reads the parents %j as %j", async (cell, expectedNames) => {
    const { people } = await parseLines("Name,Parents", `Cy Ode,${cell}`);

    expect(people.slice(1).map(({ name }) => name)).toEqual(expectedNames);
  });

  test("names the people of a file that is picked after it", async () => {
    const { people } = await parseFiles("Name,Manager\nBen,Ana", "Name,Phone\nAna,1\nBen,2");

    expect(people).toMatchObject([{ phone: "1" }, { phone: "2" }]);
  });

  test("does not add a person for an answer such as Yes", async () => {
    const { people } = await parseLines("Name,Partner", "Ana,Yes");

    expect(people).toMatchObject([{ relations: [{ wording: "Partner", name: "Yes" }] }]);
  });
});

describe("a table with details", () => {
  test("states a relation by name, and adds nobody", async () => {
    const { people } = await parseLines("Name,Title,Line manager", "Ben,CTO,Ana");

    expect(people).toMatchObject([{ relations: [{ wording: "Line manager", name: "Ana" }] }]);
  });

  test("resolves an id, which tells namesakes apart", async () => {
    const { people } = await parseLines("id,parentId,name,phone", "1,,Al", "2,,Al", "3,2,Cy");

    expect(people[2].relations).toEqual([
      { wording: "Parent", name: "Al", personId: people[1].id },
    ]);
  });

  test("resolves a list of ids", async () => {
    const connections = await listConnections("ID,Name,Parents", "1,Ana", "2,Ben", '3,Cy,"1, 2"');

    expect(connections).toEqual(["Ana is parent of Cy", "Ben is parent of Cy"]);
  });

  test("states a relation for each name under Children", async () => {
    const { people } = await parseLines("Name,Children", 'Ana Gil,"Ben Gil, Cy Gil"');

    expect(people[0].relations).toMatchObject([{ name: "Ben Gil" }, { name: "Cy Gil" }]);
  });

  test("words each of Google's relations by its label", async () => {
    const { people } = await parseLines(
      "First Name,Relation 1 - Label,Relation 1 - Value",
      "Ana,Child,Ben Gil ::: Cy Gil",
    );

    expect(people[0].relations).toEqual([
      { wording: "Child", name: "Ben Gil" },
      { wording: "Child", name: "Cy Gil" },
    ]);
  });
});
