import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton, pressByRole, typeText } from "@test/app";
import { buildDataset, buildPerson } from "@test/factories";
import { launchProfile, submitName } from "@test/profile";
import { parseRoles } from "@test/roleConnections";

async function launchForm(buttonName, statements) {
  const people = ["Ana", "Ben", "Cy"].map((name) => buildPerson(name));
  const connections = statements ? parseRoles(statements) : [];
  const services = await launchProfile(buildDataset({ people, connections }));
  await pressButton(buttonName);
  return services;
}

async function saveAndListParentIds({ repository }) {
  await pressButton("Save");
  const { connections } = await repository.loadDataset();
  return connections.filter(({ role }) => role === "parent").map((item) => item.fromPersonId);
}

test("Save adds ticked and typed relatives without a further step", async () => {
  await launchForm("Add direct report");

  await pressByRole("checkbox", "Ben");
  await typeText("Search", "Zoe");
  await pressButton("Save");

  const rows = screen.getAllByRole("button", { name: /, Direct report, Professional, Strong$/ });
  expect(rows).toHaveLength(2);
});

test("a person who is connected without a role gains it", async () => {
  const services = await launchForm("Add parent", "ana-ben");

  await pressByRole("checkbox", "Ben, Connected");

  expect(await saveAndListParentIds(services)).toEqual(["ben"]);
});

test("a person who has a role cannot be ticked", async () => {
  await launchForm("Add parent", "ana~ben");

  expect(screen.getByRole("checkbox", { name: "Ben, Sibling" })).toBeDisabled();
});

test("a descendant is refused as a parent, with the reason", async () => {
  await launchForm("Add parent", "ana>ben ben>cy");

  await pressByRole("checkbox", "Cy");

  expect(screen.getByRole("alert")).toHaveTextContent(/Ana is already Cy's ancestor/);
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("a sibling is by default also the child of the person's parents", async () => {
  const services = await launchForm("Add sibling", "ben>ana");

  await submitName("Zoe");

  expect(await saveAndListParentIds(services)).toEqual(["ben", "ben"]);
});

describe("a child", () => {
  test.each([
    ["the one current partner", "ana=ben ana/cy", ["ana", "ben"]],
    ["neither of two current partners", "ana=ben,cy", ["ana"]],
  ])("is by default also the child of %s", async (_description, statements, expectedIds) => {
    const services = await launchForm("Add child", statements);

    await submitName("Zoe");

    expect(await saveAndListParentIds(services)).toEqual(expectedIds);
  });

  test("is the child of the partners whose switches are on", async () => {
    const services = await launchForm("Add child", "ana=ben ana/cy");
    await submitName("Zoe");

    await fireEvent(screen.getByLabelText("Also Ben's child"), "valueChange", false);
    await fireEvent(screen.getByLabelText("Also Cy's child"), "valueChange", true);

    expect(await saveAndListParentIds(services)).toEqual(["ana", "cy"]);
  });
});
