import { fireEvent, screen } from "@testing-library/react-native";

import { chooseMenuItem, pressButton } from "@test/app";
import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import { launchProfile } from "@test/profile";
import { parseRoles } from "@test/roleConnections";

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

  test.each([
    ["Ana", "Ben, Child, Personal, Strong"],
    ["Ben", "Ana, Parent, Personal, Strong"],
  ])("of %s shows the role from their own side", async (name, expectedRowName) => {
    await launchProfile({ ...DATASET, connections: parseRoles("ana>ben") }, name);

    expect(screen.getByRole("button", { name: expectedRowName })).toBeOnTheScreen();
  });

  test("moves the mark of the owner with This is me", async () => {
    const people = [buildPerson("Ana"), buildPerson("Ben", { isMe: true })];
    const services = await launchProfile(buildDataset({ people }));

    await chooseMenuItem("More", "This is me");

    expect((await loadPeople(services)).filter(({ isMe }) => isMe)).toMatchObject([{ id: "ana" }]);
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

  test("crops a photo from the top", async () => {
    await launchProfile(dataset);

    expect(screen.getByLabelText("Ana, photo 1 of 2").props.contentPosition).toMatchObject({
      top: 0,
    });
  });

  test("opens the whole photo on a tap", async () => {
    await launchProfile(dataset);

    await pressButton("Open Ana, photo 2 of 2");
    const layout = { width: 390, height: 700 };
    await fireEvent(screen.getByTestId("photo-viewer"), "layout", { nativeEvent: { layout } });

    expect(screen.getByLabelText("Ana, photo 2 of 2")).toHaveProp("contentFit", "contain");
  });

  test("shows initials for a missing file", async () => {
    await launchProfile(dataset);

    await fireEvent(screen.getByLabelText("Ana, photo 1 of 2"), "error", { nativeEvent: {} });

    const page = screen.getByLabelText("Ana, photo 1 of 2, missing");
    expect(page).toHaveTextContent("A");
  });
});
