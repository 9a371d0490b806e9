import { fireEvent, screen } from "@testing-library/react-native";

import { chooseMenuItem, launchApp, openNetwork, pressButton, typeText } from "@test/app";
import { buildDataset, buildPerson } from "@test/factories";
import { getNodePosition, launchGraph, panCanvas, waitForAnimations } from "@test/graph";
import { buildPickedFile } from "@test/testFiles";

import { buildWorkbook } from "../../dev/samples/buildWorkbook";

const GOOGLE_EXPORT = "First Name,Last Name,Phone 1 - Value\nAna,Gil,0113";

async function openFileImport() {
  const services = await launchApp(buildDataset());
  await openNetwork();
  await chooseMenuItem("More", "Import from a file");
  return services;
}

async function chooseFiles(...contents) {
  const services = await openFileImport();
  const pickedFiles = contents.map((content, index) => buildPickedFile(`list${index}`, content));
  services.files.pickFiles.mockResolvedValue(pickedFiles);
  await pressButton(/^Choose a file/);
  return { ...services, pickedFiles };
}

async function pasteText(text) {
  const services = await openFileImport();
  await pressButton(/^Paste names/);
  await typeText("Names", text);
  return services;
}

async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function continueAndImport() {
  await pressButton("Continue");
  await pressButton(/^Import \d/);
}

async function loadPeople({ repository }) {
  return (await repository.loadDataset()).people;
}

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

describe("Check the columns", () => {
  test("shows each heading with its target and its first three values", async () => {
    await chooseFiles("Name,Squad\nAna,A\nBen,\nCy,B\nDi,C\nEd,D");

    expect(await screen.findByLabelText("Squad, A, B, C, Group")).toBeOnTheScreen();
  });

  test("shows the first row as a person, with the name behind a manager's id", async () => {
    await chooseFiles("ID,Name,Position,Manager\n1,Ana,Chef,2\n2,Ben,Owner,");

    expect(await screen.findByText("Chef · Reports to Ben")).toBeOnTheScreen();
  });

  test("imports with the target that the user chose", async () => {
    const services = await chooseFiles("Name,Kaisha\nAna,Acme");
    await pressButton(/^Kaisha,/);
    await pressControl("radio", "Workplace");

    await continueAndImport();

    expect(await loadPeople(services)).toMatchObject([{ name: "Ana", workplace: "Acme" }]);
  });

  test("closes the choice of a column's target without a change", async () => {
    await chooseFiles("Name,Desk\nAna,4");
    await pressButton("Desk, 4, Notes");

    await pressButton("Close");

    expect(screen.getByRole("button", { name: "Desk, 4, Notes" })).toBeOnTheScreen();
  });

  test("imports with the heading row that the user chose", async () => {
    const services = await chooseFiles("Dancer\nAna");
    await pressButton("Headings, None");
    await pressControl("radio", "Row 1, Dancer");

    await continueAndImport();

    expect(await loadPeople(services)).toMatchObject([{ name: "Ana" }]);
  });

  test("imports the sheets that the user chose", async () => {
    const workbook = buildWorkbook({ Old: [["Name"], ["Ana"]], New: [["Name"], ["Ben"]] });
    const services = await chooseFiles(workbook);
    await pressControl("checkbox", "New");
    await pressControl("checkbox", "Old");

    await continueAndImport();

    expect(await loadPeople(services)).toMatchObject([{ name: "Ben" }]);
  });

  test("shows the names behind the ids of two files", async () => {
    await chooseFiles("Source,Target\n1,2", "Id,Label\n1,Ana\n2,Ben");

    expect(await screen.findByText("Ana – Ben")).toBeOnTheScreen();
  });

  test("cannot continue without a name column", async () => {
    await chooseFiles("Date,Amount\n1 May,20");

    expect(await screen.findByRole("button", { name: "Continue" })).toBeDisabled();
  });

  test("says why the rows could not be read", async () => {
    await chooseFiles("Name,Phone\nAna,1\n\nFrom,To\nAna,Ben");

    await pressButton("Continue");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Row 4 starts a second table/);
  });

  test("keeps the user's choice after Back from the list of people", async () => {
    await chooseFiles("Name,Desk\nAna,4");
    await pressButton(/^Desk,/);
    await pressControl("radio", "Leave out");
    await pressButton("Continue");
    await screen.findByRole("heading", { name: "Choose people" });

    await pressButton("Back");

    expect(screen.getByLabelText("Desk, 4, Leave out")).toBeOnTheScreen();
  });
});

describe("Paste names", () => {
  test("imports one person a line", async () => {
    const services = await pasteText("Ana\nBen");

    await continueAndImport();

    expect(await loadPeople(services)).toMatchObject([{ name: "Ana" }, { name: "Ben" }]);
  });

  test("closes after the import without a confirmation", async () => {
    const { dialogs } = await pasteText("Ana");

    await continueAndImport();

    expect(dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  test("opens the columns of rows with tabs", async () => {
    await pasteText("Ana Gil\t0113 496 0000");

    await pressButton("Continue");

    expect(await screen.findByLabelText("Column 2, 0113 496 0000, Phone")).toBeOnTheScreen();
  });

  test("rejects a blank list", async () => {
    await pasteText(" \n");

    await pressButton("Continue");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter at least one name.");
  });

  test("keeps the text when the user declines to discard it", async () => {
    const { dialogs } = await pasteText("Ana");
    dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton("Back");
    await pressButton("Close");
    await pressButton(/^Paste names/);

    expect(screen.getByLabelText("Names")).toHaveDisplayValue("Ana");
  });
});
