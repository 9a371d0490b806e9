import { parseLines } from "@test/importFixtures";
import { describeConnections, parseFiles } from "@test/tableFixtures";

describe("a list of relations", () => {
  test("adds a manager who has no row", async () => {
    const source = await parseLines("Employee,Reports to", "Ben,Ana", "Cy,Ben");

    expect(describeConnections(source)).toEqual(["Ana is manager of Ben", "Ben is manager of Cy"]);
  });

  test("connects a pair once, without a warning, when both rows name the other", async () => {
    const source = await parseLines("Name,Spouse", "Ana,Ben", "Ben,Ana");

    expect(source).toMatchObject({ connections: [{ role: "partner" }], warnings: [] });
  });

  test("joins the rows of one name, with their notes", async () => {
    const { people } = await parseLines("Name,Knows,Notes", "Ana,Ben,Tall", "Ana,Cy,Vegan");

    expect(people).toMatchObject([
      { name: "Ana", notes: "Tall\nVegan" },
      { name: "Ben" },
      { name: "Cy" },
    ]);
  });

  test("keeps namesakes with different details apart", async () => {
    const source = await parseLines("Pupil,Class,Parent", "Al,4B,Ana", "Al,5A,Ben");

    expect(source.connections).toMatchObject([{ bId: "0" }, { bId: "1" }]);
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

    expect(people).toMatchObject([{ relations: [{ wording: "Manager", name: "Ana" }] }]);
  });

  test("resolves an id, which tells namesakes apart", async () => {
    const { connections } = await parseLines("id,parentId,name,phone", "1,,Al", "2,,Al", "3,2,Cy");

    expect(connections).toMatchObject([{ aId: "1", bId: "2", role: "parent", fromPersonId: "1" }]);
  });

  test("resolves a list of ids", async () => {
    const source = await parseLines("ID,Name,Parents", "1,Ana", "2,Ben", '3,Cy,"1, 2"');

    expect(describeConnections(source)).toEqual(["Ana is parent of Cy", "Ben is parent of Cy"]);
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
