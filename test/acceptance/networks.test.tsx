import { screen } from "@testing-library/react-native";

import {
  getNetworkRow,
  launchApp,
  openTab,
  performAccessibilityAction,
  pressButton,
  restartApp,
  typeText,
} from "@test/app";

async function createNetwork(name, icon) {
  await pressButton(/^(Create|New network)$/);
  await typeText("Name", name);
  await typeText("Or type any emoji or character", icon);
  await pressButton("Save");
}

describe("1. Empty start", () => {
  beforeEach(() => launchApp());

  test("Networks shows the empty state", () => {
    expect(screen.getByText("No networks yet")).toBeOnTheScreen();
  });

  test("Settings lists the five built-in types", async () => {
    await openTab("Settings");

    for (const name of ["Personal", "Professional", "Family", "Romantic", "Acquaintance"]) {
      expect(screen.getByText(name)).toBeOnTheScreen();
    }
  });
});

test("2. Reordered networks keep their order after a restart", async () => {
  const services = await launchApp();
  await createNetwork("Work", "💼");
  await createNetwork("Family", "🏠");

  // The drag needs real layout: e2e/networks.spec.ts performs it.
  await performAccessibilityAction(getNetworkRow("Family"), "Move up");
  await restartApp(services);

  const names = screen.getAllByText(/^(Work|Family)$/).map((text) => text.props.children);
  expect(names).toEqual(["Family", "Work"]);
});
