import { screen } from "@testing-library/react-native";

import { chooseMenuItem, launchApp, openNetwork, pressButton } from "@test/app";
import { buildDataset, buildPerson } from "@test/factories";
import { recordSharedFiles } from "@test/testFiles";

async function launchExportScreen(people = [buildPerson("Ana")]) {
  const services = await launchApp(buildDataset({ people }));
  await openNetwork();
  await chooseMenuItem("More", "Export");
  return services;
}

test("an empty network has nothing to export", async () => {
  await launchExportScreen([]);

  expect(screen.getByText("Nothing to export yet")).toBeOnTheScreen();
});

test("the file is named after the network", async () => {
  const sharedFiles = recordSharedFiles(await launchExportScreen());

  await pressButton("Share the file");

  expect(sharedFiles).toMatchObject([{ name: "Work.csv", mimeType: "text/csv" }]);
});

test("a shared file is not called saved", async () => {
  await launchExportScreen();

  await pressButton("Share the file");

  expect(screen.getByRole("heading", { name: "File made" })).toBeOnTheScreen();
});

test("Try again uses the destination that failed", async () => {
  const { files } = await launchExportScreen();
  files.saveFile.mockRejectedValueOnce(new Error("No space left on device"));
  await pressButton("Save to a folder");

  await pressButton("Try again");

  expect(screen.getByRole("heading", { name: "File saved" })).toBeOnTheScreen();
});
