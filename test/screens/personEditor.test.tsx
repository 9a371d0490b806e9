import { screen } from "@testing-library/react-native";

import {
  chooseMenuItem,
  launchApp,
  openNetwork,
  pressButton,
  pressTwiceInOneFrame,
  typeText,
} from "@test/app";
import { buildDataset, buildGroup, buildPerson } from "@test/factories";
import { launchProfileEditor, launchProfile, loadFirstPerson } from "@test/profile";

const DETAILS = {
  jobTitle: "Designer",
  workplace: "Acme",
  phone: "555 0142",
  email: "ana@example.com",
  address: "12 Elm Row",
  notes: "Climbs",
};

describe("the Person editor", () => {
  async function openEditorWithName(name) {
    const services = await launchApp(buildDataset());
    await openNetwork();
    await chooseMenuItem("Add person", "New person");
    await typeText("Name", name);
    return services;
  }

  test("saves every field of a new person", async () => {
    const services = await openEditorWithName("Ana");

    await typeText("Job title", DETAILS.jobTitle);
    await typeText("Workplace", DETAILS.workplace);
    await typeText("Email", DETAILS.email);
    await typeText("Phone", DETAILS.phone);
    await typeText("Address", DETAILS.address);
    await typeText("Notes", DETAILS.notes);
    await pressButton("Save");

    expect(await loadFirstPerson(services)).toMatchObject({ name: "Ana", ...DETAILS });
  });

  test("creates one person for two fast taps on Save", async () => {
    const services = await openEditorWithName("Ana");

    await pressTwiceInOneFrame(screen.getByRole("button", { name: "Save" }));

    expect((await services.repository.loadDataset()).people).toHaveLength(1);
  });

  test("explains a rejected field and keeps its text", async () => {
    await openEditorWithName("Ana");
    await typeText("Phone", "5".repeat(31));

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Use 30 characters or fewer.");
    expect(screen.getByLabelText("Phone")).toHaveDisplayValue("5".repeat(31));
  });

  test("stays open when the user declines to discard changes", async () => {
    const { dialogs } = await openEditorWithName("Ana");
    dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton("Cancel");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ana");
  });

  test("saves a chosen group", async () => {
    const dataset = buildDataset({ people: [buildPerson("Ana")], groups: [buildGroup("Choir")] });
    const services = await launchProfile(dataset);
    await pressButton("Edit");

    await chooseMenuItem("Add to a group", "Choir");
    await pressButton("Save");

    expect(await loadFirstPerson(services)).toMatchObject({ groupIds: ["choir"] });
  });

  test("clears an optional field and changes nothing else", async () => {
    const services = await launchProfileEditor({ ...DETAILS, sourceContactId: "C1" });
    const originalPerson = await loadFirstPerson(services);

    await typeText("Workplace", "");
    await pressButton("Save");

    const person = await loadFirstPerson(services);
    expect(person).toEqual({
      ...originalPerson,
      workplace: undefined,
      updatedAt: person.updatedAt,
    });
  });
});
