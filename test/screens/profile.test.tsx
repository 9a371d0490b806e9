import { fireEvent, screen } from "@testing-library/react-native";

import { chooseMenuItem, pressButton, typeText } from "@test/app";
import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import { launchProfile } from "@test/profile";

const DETAILS = {
  workplace: "Acme",
  phone: "555 0142",
  email: "ana@example.com",
  address: "12 Elm Row",
  notes: "Climbs",
};
const DATASET = buildDataset({
  people: [buildPerson("Ana", DETAILS), buildPerson("Ben")],
  connections: [
    buildConnection("ben", "ana", { typeId: "family", strength: "weak", label: "cousin" }),
  ],
});

async function loadPeople(services) {
  return (await services.repository.loadDataset()).people;
}

describe("the Profile", () => {
  test("shows every field as selectable text", async () => {
    await launchProfile(DATASET);

    for (const value of ["Ana", ...Object.values(DETAILS)]) {
      expect(screen.getByText(value)).toHaveProp("selectable", true);
    }
  });

  test("expands long notes on request", async () => {
    const notes = "a".repeat(5000);
    await launchProfile(buildDataset({ people: [buildPerson("Ana", { notes })] }));

    await pressButton("Show all notes");

    expect(screen.getByText(notes)).toBeOnTheScreen();
  });

  test("opens tel: and sms: links", async () => {
    const { links } = await launchProfile(DATASET);

    await pressButton("Call");
    await pressButton("Message");

    expect(links.openUrl.mock.calls).toEqual([["tel:5550142"], ["sms:5550142"]]);
  });

  test("opens a mailto: link", async () => {
    const { links } = await launchProfile(DATASET);

    await pressButton("Email");

    expect(links.openUrl).toHaveBeenCalledWith("mailto:ana@example.com");
  });

  test("shows the job title beside the workplace", async () => {
    const ana = buildPerson("Ana", { jobTitle: "Designer", workplace: "Acme" });

    await launchProfile(buildDataset({ people: [ana] }));

    expect(screen.getByText("Designer · Acme")).toBeOnTheScreen();
  });

  test("reports a call that fails to start", async () => {
    const { links } = await launchProfile(DATASET);
    links.openUrl.mockRejectedValue(new Error("No app handles tel:"));

    await pressButton("Call");

    expect(screen.getByText(/Couldn't start a call/)).toBeOnTheScreen();
  });

  test("opens the other person from the avatar of a connection", async () => {
    await launchProfile(DATASET);

    await pressButton("Open profile of Ben");

    expect(screen.getByRole("button", { name: "Ana, Family, Weak, cousin" })).toBeOnTheScreen();
  });

  test("renders only the first rows of 500 connections", async () => {
    const neighbors = Array.from({ length: 500 }, (_, index) =>
      buildPerson(`Person ${index}`, { x: 200 * index }),
    );
    const connections = neighbors.map(({ id }) => buildConnection("ana", id));

    await launchProfile(buildDataset({ people: [buildPerson("Ana"), ...neighbors], connections }));

    expect(screen.getAllByLabelText(/^Open profile of/).length).toBeLessThan(50);
  });

  test("gives the connection count before deleting", async () => {
    const { dialogs } = await launchProfile(DATASET);

    await chooseMenuItem("More", "Delete");

    expect(dialogs.requestConfirmation.mock.lastCall[0].message).toContain("1 connection.");
  });

  test("keeps the person when the deletion is cancelled", async () => {
    const services = await launchProfile(DATASET);
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await chooseMenuItem("More", "Delete");

    expect(await loadPeople(services)).toEqual(DATASET.people);
  });

  test("pops every Profile off the stack after a deletion", async () => {
    await launchProfile(DATASET);
    await pressButton("Open profile of Ben");

    await chooseMenuItem("More", "Delete");

    expect(screen.getByRole("button", { name: "Search people" })).toBeOnTheScreen();
  });
});

describe("the Profile's carousel", () => {
  const ana = buildPerson("Ana", {
    photoUris: ["photos/a.jpg", "photos/b.jpg"],
    mainPhotoIndex: 1,
  });
  const dataset = buildDataset({ people: [ana] });

  test("starts on the main photo", async () => {
    await launchProfile(dataset);

    expect(screen.getByLabelText("Ana, photo 1 of 2")).toHaveProp("source", [
      { uri: "file:///documents/photos/b.jpg" },
    ]);
  });

  test("shows initials for a missing file", async () => {
    await launchProfile(dataset);

    await fireEvent(screen.getByLabelText("Ana, photo 1 of 2"), "error", { nativeEvent: {} });

    const page = screen.getByLabelText("Ana, photo 1 of 2, missing");
    expect(page).toHaveTextContent("A");
  });
});

describe("the Profile's Merge action", () => {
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
    await pressButton("Continue");
  }

  test("lists likely duplicates first", async () => {
    await launchProfile(buildDuplicateDataset());

    await chooseMenuItem("More", "Merge with…");

    const [firstRow] = screen.getAllByRole("button", { name: /^(Abe|Ana Silva), / });
    expect(firstRow).toHaveAccessibleName(/^Ana Silva/);
  });

  test("names the photos and connections that cannot be kept", async () => {
    const kept = { photoUris: Array.from({ length: 9 }, (_, index) => `photos/${index}.jpg`) };
    const merged = { photoUris: ["photos/a.jpg", "photos/b.jpg"] };
    await launchProfile(buildDuplicateDataset({ kept, merged }));

    await openPreview();

    expect(screen.getByText("1 photo and 1 connection can't be kept")).toBeOnTheScreen();
    expect(screen.getByLabelText("Ana Silva, photo 2")).toBeOnTheScreen();
    expect(screen.getByText("Strong · twin")).toBeOnTheScreen();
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
});
