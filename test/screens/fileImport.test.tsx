import { screen } from "@testing-library/react-native";

import { chooseMenuItem, launchApp, openNetwork, pressButton, typeText } from "@test/app";
import { buildDataset, buildPerson } from "@test/factories";
import { buildPickedFile, recordSharedFiles } from "@test/testFiles";

async function openFromGraph(menuItemName, people = []) {
  const services = await launchApp(buildDataset({ people }));
  await openNetwork();
  await chooseMenuItem("More", menuItemName);
  return services;
}

async function chooseFile(text) {
  const { files } = await openFromGraph("Import from a file");
  files.pickFile.mockResolvedValue(buildPickedFile("people.csv", text));
  await pressButton(/^Choose a file/);
}

async function pasteNames(text) {
  const services = await openFromGraph("Import from a file");
  await pressButton(/^Paste names/);
  await typeText("Names", text);
  return services;
}

describe("Import from a file", () => {
  test("returns to the Graph and says what was imported", async () => {
    await chooseFile("From,To\nAna,Ben");

    await pressButton("Import 2 people and 1 connection");

    expect(screen.getByText("Imported 2 people and 1 connection")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });

  test("has no Undo once a modal opens", async () => {
    await chooseFile("From,To\nAna,Ben");
    await pressButton("Import 2 people and 1 connection");

    await chooseMenuItem("More", "Find a path");

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  test("shows a skipped row before anything is imported", async () => {
    await chooseFile("Name,Notes\nAna,\n,Gym");

    await pressButton("Review 1 warning");

    expect(screen.getByText("Row 3")).toBeOnTheScreen();
  });

  test("names the cause when a file cannot be imported", async () => {
    await chooseFile("Date,Amount\n1 May,20");

    expect(screen.getByText(/no name column/)).toBeOnTheScreen();
  });
});

describe("Paste names", () => {
  test("imports one person a line, and closes without a confirmation", async () => {
    const { repository, dialogs } = await pasteNames("Ana\nBen");

    await pressButton("Continue");
    await pressButton("Import 2 people");

    expect((await repository.loadDataset()).people).toMatchObject([
      { name: "Ana" },
      { name: "Ben" },
    ]);
    expect(dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  test("rejects a blank list", async () => {
    await pasteNames(" \n");

    await pressButton("Continue");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter at least one name.");
  });

  test("keeps the text when the user declines to discard it", async () => {
    const { dialogs } = await pasteNames("Ana");
    dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton("Back");
    await pressButton("Close");
    await pressButton(/^Paste names/);

    expect(screen.getByLabelText("Names")).toHaveDisplayValue("Ana");
  });
});

describe("Export", () => {
  test("has nothing to export from an empty network", async () => {
    await openFromGraph("Export");

    expect(screen.getByText("Nothing to export yet")).toBeOnTheScreen();
  });

  test("shares a file named after the network when tried again after a failure", async () => {
    const services = await openFromGraph("Export", [buildPerson("Ana")]);
    const sharedFiles = recordSharedFiles(services);
    services.files.shareFile.mockRejectedValueOnce(new Error("No space left on device"));
    await pressButton("Export as CSV");

    await pressButton("Try again");

    expect(sharedFiles).toMatchObject([{ name: "Work.csv", mimeType: "text/csv" }]);
    expect(screen.getByText("File made")).toBeOnTheScreen();
  });
});
