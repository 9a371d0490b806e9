import { screen } from "@testing-library/react-native";

import { pressButton } from "@test/app";
import { buildDataset, buildPerson } from "@test/factories";
import { launchProfile } from "@test/profile";
import { parseRoles } from "@test/roleConnections";

async function openProfileOfAna(statements, meName) {
  const people = ["Ana", "Ben", "Cleo"].map((name) =>
    buildPerson(name, { isMe: name === meName || undefined }),
  );
  await launchProfile(buildDataset({ people, connections: parseRoles(statements) }));
}

test.each([
  ["a kinship", "cleo=ben ben~ana", "Cleo", "Your partner's sibling"],
  ["an acquaintance", "cleo-ben ben-ana", "Cleo", "You know Ana through Ben"],
  ["a missing path", "ben-ana", "Cleo", "No path between you and Ana"],
  ["the owner of the phone", "ben-ana", "Ana", "This is you"],
  ["that nobody is marked", "ben-ana", undefined, "How do you know them?"],
])("the Profile states %s", async (_description, statements, meName, expectedTitle) => {
  await openProfileOfAna(statements, meName);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test("a tap shows the path that the words describe, although a shorter one exists", async () => {
  await openProfileOfAna("cleo=ben ben~ana cleo-ana", "Cleo");

  await pressButton("Your partner's sibling, Through Ben");

  const steps = screen.getAllByRole("button", { name: /, through a / });
  expect(steps.map(({ props }) => props.accessibilityLabel.split(", through")[0])).toEqual([
    "Ben, Partner",
    "Ana, Sibling",
  ]);
});
