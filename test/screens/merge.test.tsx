import { screen } from "@testing-library/react-native";

import { advanceTime, chooseMenuItem, pressButton, typeText } from "@test/app";
import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import { launchProfile } from "@test/profile";
import { parseRoles } from "@test/roleConnections";

const TAP_GUARD_MS = 400;

async function loadPeople(services) {
  return (await services.repository.loadDataset()).people;
}

function buildDuplicateDataset({ kept = {}, merged = {} } = {}) {
  return buildDataset({
    people: [
      buildPerson("Ana", kept),
      buildPerson("Ana Silva", { id: "silva", ...merged }),
      buildPerson("Abe"),
    ],
    connections: [buildConnection("ana", "silva", { label: "twin" })],
  });
}

async function openPreview() {
  await chooseMenuItem("More", "Merge with…");
  await pressButton(/^Ana Silva, Similar name/);
}

async function openCombinedDraft() {
  await openPreview();
  await advanceTime(TAP_GUARD_MS);
  await pressButton("Continue");
}

test("lists likely duplicates first", async () => {
  await launchProfile(buildDuplicateDataset());

  await chooseMenuItem("More", "Merge with…");

  const [firstRow] = screen.getAllByRole("button", { name: /^(Abe|Ana Silva), / });
  expect(firstRow).toHaveAccessibleName(/^Ana Silva/);
});

test("names a connection that cannot be kept", async () => {
  await launchProfile(buildDuplicateDataset());

  await openPreview();

  expect(screen.getByText("Strong · twin")).toBeOnTheScreen();
});

test("reports a role that would form a cycle", async () => {
  const connections = parseRoles("ana>abe abe>ben ben>silva");
  const { people } = buildDuplicateDataset();
  await launchProfile(buildDataset({ people: [...people, buildPerson("Ben")], connections }));

  await openPreview();

  expect(screen.getByText("1 role can't be kept")).toBeOnTheScreen();
});

test("stays on the preview after a double tap on a candidate", async () => {
  await launchProfile(buildDuplicateDataset());
  await openPreview();

  await pressButton("Continue");

  expect(screen.getByRole("heading", { name: "Merge preview" })).toBeOnTheScreen();
});

describe("with 11 photos", () => {
  const kept = { photoUris: Array.from({ length: 9 }, (_, index) => `photos/${index}.jpg`) };
  const merged = { photoUris: ["photos/a.jpg", "photos/b.jpg"] };

  test("disables Save", async () => {
    await launchProfile(buildDuplicateDataset({ kept, merged }));

    await openCombinedDraft();

    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  test("saves the 10 that the user leaves", async () => {
    const services = await launchProfile(buildDuplicateDataset({ kept, merged }));
    await openCombinedDraft();

    await pressButton("Remove photo 1");
    await pressButton("Save");

    const [{ photoUris }] = await loadPeople(services);
    expect(photoUris).toEqual([...kept.photoUris.slice(1), ...merged.photoUris]);
  });
});

test("saves the combined draft with the user's edits", async () => {
  const merged = { phone: "555 0142", photoUris: ["photos/a.jpg"], sourceContactId: "C1" };
  const services = await launchProfile(buildDuplicateDataset({ merged }));
  await openCombinedDraft();

  await typeText("Workplace", "Acme");
  await pressButton("Save");

  expect(await loadPeople(services)).toMatchObject([
    { ...merged, id: "ana", workplace: "Acme", notes: "Other name: Ana Silva" },
    { id: "abe" },
  ]);
});

test("changes nothing when the combined draft is cancelled", async () => {
  const dataset = buildDuplicateDataset({ merged: { photoUris: ["photos/a.jpg"] } });
  const { repository, photoStore } = await launchProfile(dataset);
  await openCombinedDraft();

  await pressButton("Remove photo 1");
  await pressButton("Cancel");

  expect(await repository.loadDataset()).toEqual(dataset);
  expect(await photoStore.listPhotos()).toEqual(["photos/a.jpg"]);
});

test("asks the user to shorten combined notes that exceed the limit", async () => {
  await launchProfile(buildDuplicateDataset({ kept: { notes: "a".repeat(5000) } }));
  await openCombinedDraft();

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Use 5,000 characters or fewer.");
});

test("removes the merged person's Profile from lower in the stack", async () => {
  await launchProfile(buildDuplicateDataset(), "Ana Silva");
  await pressButton("Open profile of Ana");
  await openCombinedDraft();
  await pressButton("Save");

  await pressButton("Back");

  expect(screen.getByRole("heading", { name: "People" })).toBeOnTheScreen();
});
