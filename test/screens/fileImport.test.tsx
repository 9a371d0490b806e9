import { screen } from "@testing-library/react-native";

import { chooseMenuItem, pressButton } from "@test/app";
import { buildDataset, buildPerson } from "@test/factories";
import { chooseFiles, continueAndImport } from "@test/fileImport";
import { getNodePosition, launchGraph, panCanvas, waitForAnimations } from "@test/graph";
import { buildPickedFile } from "@test/testFiles";

const GOOGLE_EXPORT = "First Name,Last Name,Phone 1 - Value\nAna,Gil,0113";

describe("Import from a file", () => {
  test("says on the Graph what was imported", async () => {
    await chooseFiles("From,To\nAna,Ben");

    await continueAndImport();

    expect(screen.getByText("Imported 2 people")).toBeOnTheScreen();
  });

  test("shows a skipped row before anything is imported", async () => {
    await chooseFiles("Name,Notes\nAna,\n,Gym");
    await pressButton("Continue");

    await pressButton("Review 1 warning");

    expect(screen.getByText("Row 3")).toBeOnTheScreen();
  });

  test("names the format of a file that cannot be imported", async () => {
    await chooseFiles("0 HEAD");

    expect(await screen.findByText(/GEDCOM/)).toBeOnTheScreen();
  });

  test("releases every picked file, also after a refusal", async () => {
    const { pickedFiles } = await chooseFiles("0 HEAD", "Name\nAna");

    await screen.findByText(/GEDCOM/);

    for (const file of pickedFiles) expect(file.releaseFile).toHaveBeenCalled();
  });

  test("skips the columns of a Google export", async () => {
    await chooseFiles(GOOGLE_EXPORT);

    expect(await screen.findByRole("heading", { name: "Choose people" })).toBeOnTheScreen();
  });

  test("opens the columns of a Google export on request", async () => {
    await chooseFiles(GOOGLE_EXPORT);

    await pressButton("Check columns");

    expect(screen.getByRole("heading", { name: "Check the columns" })).toBeOnTheScreen();
  });
});

describe("Undo after an import", () => {
  const DATASET = buildDataset({ people: [buildPerson("Ana")] });

  async function importAndUndo({ files }) {
    files.pickFiles.mockResolvedValue([buildPickedFile("list", "From,To,Type\nBen,Cy,Band")]);
    await chooseMenuItem("More", "Import from a file");
    await pressButton(/^Choose a file/);
    await continueAndImport();
    await waitForAnimations();
    await pressButton("Undo");
    await waitForAnimations();
  }

  test("removes its people, connections and types", async () => {
    const services = await launchGraph(DATASET);

    await importAndUndo(services);

    const { people, connections, relationshipTypes } = DATASET;
    const dataset = await services.repository.loadDataset();
    expect(dataset).toMatchObject({ people, connections, relationshipTypes });
  });

  test("restores the view", async () => {
    const services = await launchGraph(DATASET);
    await panCanvas({ x: 50, y: 30 });
    const expectedPosition = getNodePosition("Ana");

    await importAndUndo(services);

    expect(getNodePosition("Ana")).toEqual(expectedPosition);
  });
});
