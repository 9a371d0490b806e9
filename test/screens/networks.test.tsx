import { fireEvent, screen } from "@testing-library/react-native";

import {
  getNetworkRow,
  launchApp,
  performAccessibilityAction,
  pressButton,
  pressByRole,
  pressTwiceInOneFrame,
  typeText,
} from "@test/app";
import { buildConnection, buildDataset, buildNetwork, buildPerson } from "@test/factories";

const DATASET = buildDataset({
  people: [buildPerson("Ana"), buildPerson("Ben")],
  connections: [buildConnection("ana", "ben")],
});

async function loadNetworks(services) {
  return (await services.repository.loadDataset()).networks;
}

describe("the Networks list", () => {
  test("shows the counts of a network", async () => {
    await launchApp(DATASET);

    expect(screen.getByText("2 people · 1 connection")).toBeOnTheScreen();
  });

  test("names the number of people before deleting a network", async () => {
    const { dialogs } = await launchApp(DATASET);

    await performAccessibilityAction(getNetworkRow("Work"), "Delete");

    expect(dialogs.requestConfirmation.mock.lastCall[0].message).toContain("lose 2 people");
  });

  test("deletes a network with its people and connections", async () => {
    const { repository } = await launchApp(DATASET);

    await performAccessibilityAction(getNetworkRow("Work"), "Delete");

    expect(await repository.loadDataset()).toEqual(buildDataset({ networks: [] }));
  });

  test("keeps a network when the deletion is cancelled", async () => {
    const { dialogs } = await launchApp(DATASET);
    dialogs.requestConfirmation.mockResolvedValue(false);

    await performAccessibilityAction(getNetworkRow("Work"), "Delete");

    expect(getNetworkRow("Work")).toBeOnTheScreen();
  });

  test("offers only the actions of the row that was swiped last", async () => {
    await launchApp(buildDataset({ networks: [buildNetwork("Work"), buildNetwork("Home")] }));
    await fireEvent(getNetworkRow("Work"), "swipeableWillOpen");

    await fireEvent(getNetworkRow("Home"), "swipeableWillOpen");

    expect(screen.getByRole("button", { name: /^Delete / })).toHaveAccessibleName("Delete Home");
  });

  test("rewrites order as 0..n-1 after a reorder", async () => {
    const networks = [buildNetwork("Work", { order: 3 }), buildNetwork("Home", { order: 8 })];
    const services = await launchApp(buildDataset({ networks }));

    await performAccessibilityAction(getNetworkRow("Work"), "Move down");

    expect(await loadNetworks(services)).toMatchObject([{ order: 1 }, { order: 0 }]);
  });
});

describe("the Network editor", () => {
  async function openEditorWithName(name) {
    const services = await launchApp();
    await pressButton("Create");
    await typeText("Name", name);
    return services;
  }

  test("uses ● as the default icon", async () => {
    const services = await openEditorWithName("Club");

    await pressButton("Save");

    expect(await loadNetworks(services)).toMatchObject([{ name: "Club", icon: "●" }]);
  });

  test("changes an existing network", async () => {
    const services = await launchApp(DATASET);
    await performAccessibilityAction(getNetworkRow("Work"), "Edit");

    await typeText("Name", "Start-up");
    await pressByRole("radio", "Rocket");
    await pressButton("Save");

    expect(await loadNetworks(services)).toMatchObject([{ name: "Start-up", icon: "🚀" }]);
  });

  test("explains why a name of only spaces is rejected", async () => {
    await openEditorWithName("   ");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a name.");
  });

  test("keeps the text of a rejected field", async () => {
    await openEditorWithName("a".repeat(41));

    await pressButton("Save");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("a".repeat(41));
  });

  test("creates one network for two fast taps on Save", async () => {
    const services = await openEditorWithName("Club");
    const saveButton = screen.getByRole("button", { name: "Save" });

    await pressTwiceInOneFrame(saveButton);

    expect(await loadNetworks(services)).toHaveLength(1);
  });

  test("stays open when the user declines to discard changes", async () => {
    const { dialogs } = await openEditorWithName("Club");
    dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton("Cancel");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Club");
  });

  test("closes without a confirmation when nothing changed", async () => {
    const { dialogs } = await openEditorWithName("");

    await pressButton("Cancel");

    expect(screen.queryByLabelText("Name")).toBeNull();
    expect(dialogs.requestConfirmation).not.toHaveBeenCalled();
  });
});
