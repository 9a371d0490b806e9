import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "@test/app";
import { chooseFiles, continueAndImport, loadPeople } from "@test/fileImport";

import { buildWorkbook } from "../../dev/samples/buildWorkbook";

async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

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
