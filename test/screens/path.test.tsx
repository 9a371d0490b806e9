import { screen } from "@testing-library/react-native";

import { chooseMenuItem, pressButton } from "@test/app";
import { buildDataset, buildPerson } from "@test/factories";
import { launchGraph, waitForAnimations } from "@test/graph";
import { parseRoles } from "@test/roleConnections";

async function openFindPath({ isMe }) {
  await launchGraph(
    buildDataset({
      people: [
        buildPerson("Ana", { isMe }),
        buildPerson("Ben", { x: 100 }),
        buildPerson("Cleo", { y: 100 }),
      ],
      connections: parseRoles("ana=ben cleo>ben"),
    }),
  );
  await chooseMenuItem("More", "Find a path");
}

test("a path starts from the owner of the phone", async () => {
  await openFindPath({ isMe: true });

  await pressButton(/^Cleo/);

  expect(screen.getByText("Cleo is your partner's parent")).toBeOnTheScreen();
});

test("each step shows what the person is to the previous one", async () => {
  await openFindPath({ isMe: undefined });
  await pressButton(/^Cleo/);
  await waitForAnimations();

  await pressButton(/^Ana/);

  const captions = screen.getAllByText(/^(Parent|Child|Partner)$/, { includeHiddenElements: true });
  expect(captions.map(({ props }) => props.children)).toEqual(["Child", "Partner"]);
});

test("a double tap on the start does not choose the target", async () => {
  await openFindPath({ isMe: undefined });

  await pressButton(/^Ana/);
  await pressButton(/^Ben/);

  expect(screen.getByText("Choose who to reach")).toBeOnTheScreen();
});
