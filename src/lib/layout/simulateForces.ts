import type { TaskGenerator } from "@/types/task";
import { splitIntoChunks } from "@/utils/collections";

import { addAttraction } from "./forces/attraction";
import { addCohesion } from "./forces/cohesion";
import { addExternalAttraction } from "./forces/externalAttraction";
import { updateFarRepulsion } from "./forces/farRepulsion";
import { addGravity } from "./forces/gravity";
import { addRepulsion } from "./forces/repulsion";
import {
  FAR_UPDATE_INTERVAL,
  INITIAL_TEMPERATURE,
  ISOLATED_GRAVITY_REDUCTION,
  ITEMS_PER_STEP,
} from "./settings";
import type { LayoutGraph, LayoutNode, Pair } from "./types";

function moveNodes(nodes: LayoutNode[], mobility: number, temperature: number): void {
  const maxSquaredForce = (temperature / mobility) ** 2;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    const forceX = node.forceX + node.farForceX;
    const forceY = node.forceY + node.farForceY;
    const squaredForce = forceX * forceX + forceY * forceY;
    const scale = squaredForce > maxSquaredForce ? temperature / Math.sqrt(squaredForce) : mobility;
    node.x += forceX * scale;
    node.y += forceY * scale;
    node.forceX = 0;
    node.forceY = 0;
  }
}

/** Runs a Fruchterman–Reingold simulation with gravity. Temperature and mobility fall linearly. */
export function* simulateForces(
  graph: LayoutGraph,
  iterationCount: number,
  initialMobility: number,
): TaskGenerator {
  const { nodes, internalLinks, externalLinks, groups, isolatedNodes } = graph;
  const linkChunks = splitIntoChunks(internalLinks, ITEMS_PER_STEP);
  const externalLinkChunks = splitIntoChunks(externalLinks, ITEMS_PER_STEP);
  let nearPairChunks: Pair<LayoutNode>[][] = [];

  for (let iteration = 0; iteration < iterationCount; iteration++) {
    if (iteration % FAR_UPDATE_INTERVAL === 0) {
      const nearPairs = yield* updateFarRepulsion(nodes);
      nearPairChunks = splitIntoChunks(nearPairs, ITEMS_PER_STEP);
    }
    for (const chunk of nearPairChunks) {
      addRepulsion(chunk);
      yield;
    }
    for (const chunk of linkChunks) {
      addAttraction(chunk);
      yield;
    }
    for (const chunk of externalLinkChunks) {
      addExternalAttraction(chunk);
      yield;
    }
    groups.forEach(addCohesion);
    addGravity(nodes);
    addGravity(isolatedNodes, -ISOLATED_GRAVITY_REDUCTION);

    const progress = iteration / iterationCount;
    const coolingFactor = 1 - progress;
    moveNodes(nodes, initialMobility * coolingFactor, INITIAL_TEMPERATURE * coolingFactor);
    yield progress;
  }
}
