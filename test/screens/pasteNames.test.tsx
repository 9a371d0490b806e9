import { screen } from "@testing-library/react-native";

import { pressButton, typeText } from "@test/app";
import { continueAndImport, loadPeople, openFileImport } from "@test/fileImport";

async function pasteText(text) {
  const services = await openFileImport();
  await pressButton(/^Paste names/);
  await typeText("Names", text);
  return services;
}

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
