import { chooseMenuItem, launchApp, openNetwork, pressButton } from "./app";
import { buildDataset } from "./factories";
import { buildPickedFile } from "./testFiles";

export async function openFileImport() {
  const services = await launchApp(buildDataset());
  await openNetwork();
  await chooseMenuItem("More", "Import from a file");
  return services;
}

export async function chooseFiles(...contents) {
  const services = await openFileImport();
  const pickedFiles = contents.map((content, index) => buildPickedFile(`list${index}`, content));
  services.files.pickFiles.mockResolvedValue(pickedFiles);
  await pressButton(/^Choose a file/);
  return { ...services, pickedFiles };
}

export async function continueAndImport() {
  await pressButton("Continue");
  await pressButton(/^Import \d/);
}

export async function loadPeople({ repository }) {
  return (await repository.loadDataset()).people;
}
