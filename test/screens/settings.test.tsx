import { fireEvent, screen } from "@testing-library/react-native";

import { launchApp, openTab, pressButton, pressByRole, restartApp, typeText } from "@test/app";
import {
  buildConnection,
  buildCustomType,
  buildDataset,
  buildNetwork,
  buildPerson,
} from "@test/factories";

const DATASET = buildDataset({
  networks: [buildNetwork("Work"), buildNetwork("Home")],
  people: [
    buildPerson("Ana"),
    buildPerson("Ben"),
    buildPerson("Mum", { networkId: "home" }),
    buildPerson("Dad", { networkId: "home" }),
  ],
  connections: [
    buildConnection("ana", "ben", { typeId: "band" }),
    buildConnection("mum", "dad", { typeId: "band", networkId: "home" }),
  ],
  customTypes: [buildCustomType("Band")],
  settings: { lastBackupAt: "2026-03-14T12:00:00.000Z" },
});

async function openSettings() {
  const services = await launchApp(DATASET);
  await openTab("Settings");
  return services;
}

async function loadType(services, typeId) {
  const { relationshipTypes } = await services.repository.loadDataset();
  return relationshipTypes.find((type) => type.id === typeId);
}

describe("Settings", () => {
  test("counts the uses of a type in all networks", async () => {
    await openSettings();

    expect(screen.getByRole("button", { name: "Band, 2 connections" })).toBeOnTheScreen();
  });

  test.each(["Stored only on this device", "Kithmap 1.2.3", "Last backup 14 March 2026"])(
    "shows %j",
    async (text) => {
      await openSettings();

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test("applies the labels default to new networks only", async () => {
    const { repository } = await openSettings();
    await fireEvent(screen.getByLabelText("Show labels in new networks"), "valueChange", false);

    await openTab("Networks");
    await pressButton("New network");
    await typeText("Name", "Club");
    await pressButton("Save");

    const { networks } = await repository.loadDataset();
    expect(networks.map((network) => network.showLabels)).toEqual([true, true, false]);
  });

  test("applies the chosen theme after a restart", async () => {
    const services = await openSettings();
    await pressButton(/^Appearance/);
    await pressByRole("radio", "Dark");

    await restartApp(services);

    expect(services.system.applyTheme).toHaveBeenLastCalledWith("dark");
  });
});

describe("the Type editor", () => {
  test("recolours a built-in type", async () => {
    const services = await openSettings();
    await pressButton(/^Family/);

    await pressByRole("radio", "Teal");
    await pressButton("Save");

    expect(await loadType(services, "family")).toMatchObject({ colorHex: "#14B8A6" });
  });

  test("offers neither a name field nor Delete for a built-in type", async () => {
    await openSettings();

    await pressButton(/^Family/);

    expect(screen.queryByLabelText("Name")).toBeNull();
    expect(screen.queryByRole("button", { name: "Delete type" })).toBeNull();
  });

  test("changes the case of a custom type's own name", async () => {
    const services = await openSettings();
    await pressButton(/^Band/);

    await typeText("Name", "BAND");
    await pressButton("Save");

    expect(await loadType(services, "band")).toMatchObject({ name: "BAND" });
  });

  test("rejects the name of another type", async () => {
    await openSettings();
    await pressButton("Add type");

    await typeText("Name", "family");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("You already have a type with this name.");
  });

  test("states the number of connections before deleting a type", async () => {
    const { dialogs } = await openSettings();
    await pressButton(/^Band/);

    await pressButton("Delete type");

    const [{ message }] = dialogs.requestConfirmation.mock.lastCall;
    expect(message).toBe("Its 2 connections would become Acquaintance. This can't be undone.");
  });
});
