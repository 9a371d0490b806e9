import type { SceneInput } from "@/lib/graph/scene";
import type { ColorScheme } from "@/lib/theme/palettes";
import { describeTree } from "@/lib/tree/describeTree";
import type { Tree } from "@/lib/tree/types";
import type { Network, Person, RelationshipType } from "@/types/entities";
import type { TaskGenerator } from "@/types/task";
import { formatNetworkSize } from "@/utils/counts";
import { joinNonEmpty } from "@/utils/joinNonEmpty";
import { isolateDirection } from "@/utils/textDirection";

import { createNetworkFigure, drawNetwork } from "./drawNetwork";
import { createNetworkLegend, createTreeLegend } from "./legends";
import type { Picture } from "./types";

/** To whoever receives a picture, "You" would be the wrong person. */
function removeMeMark(person: Person): Person {
  return person.isMe ? { ...person, isMe: undefined } : person;
}

function formatTitle({ icon, name }: Network): string {
  return isolateDirection(`${icon} ${name}`);
}

/** `input` has at least one person. `subsetText` says which part of the network it is. */
export function* createNetworkPicture(
  network: Network,
  input: SceneInput,
  subsetText?: string,
): TaskGenerator<Picture> {
  const people = input.people.map(removeMeMark);
  const drawnScene = yield* drawNetwork({ ...input, people }, network.showLabels);
  const sizeText = formatNetworkSize(people.length, input.connections.length);
  return {
    title: formatTitle(network),
    subtitle: joinNonEmpty([subsetText, sizeText], " · "),
    figure: createNetworkFigure(drawnScene.drawing),
    legend: createNetworkLegend(input, drawnScene),
  };
}

export function createTreePicture(
  network: Network,
  tree: Tree,
  typesById: Record<string, RelationshipType>,
  colorScheme: ColorScheme,
): Picture {
  const focusPerson = removeMeMark(tree.focusPerson);
  const cards = tree.cards.map((card) => ({
    ...card,
    person: card.person === tree.focusPerson ? focusPerson : removeMeMark(card.person),
  }));
  return {
    title: formatTitle(network),
    subtitle: describeTree(tree, isolateDirection(focusPerson.name)),
    figure: {
      kind: "tree",
      size: { width: tree.width, height: tree.height },
      tree: { ...tree, focusPerson, cards },
    },
    legend: createTreeLegend(tree, typesById, colorScheme),
  };
}

/** Returns the ids of the people whose avatar in the picture has a photo. */
export function listPhotoOwnerIds({ figure }: Picture): string[] {
  const people =
    figure.kind === "network"
      ? figure.drawing.nodeViews.map(({ node }) => node.person)
      : figure.tree.cards.filter(({ branch }) => !branch).map(({ person }) => person);
  return people.filter(({ photoUris }) => photoUris.length > 0).map(({ id }) => id);
}
