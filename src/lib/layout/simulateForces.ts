import type { TaskGenerator } from "@/types/task";
import { splitIntoChunks } from "@/utils/collections";

import { addAttraction, addExternalAttraction } from "./forces/attraction";
import { addCohesion } from "./forces/cohesion";
import { updateFarRepulsion } from "./forces/farRepulsion";
import { addGravity } from "./forces/gravity";
import { addRepulsion } from "./forces/repulsion";
import type { Schedule } from "./schedules";
import type { LayoutGraph, LayoutNode, Pair } from "./types";

/** The temperature is the largest distance that a node moves in one iteration. */
const INITIAL_TEMPERATURE = 120;
/** Repulsion from distant nodes is the costliest force, and the one that changes most slowly. */
const FAR_UPDATE_INTERVAL = 10;
const PAIRS_PER_STEP = 2000;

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
  { nodes, links, externalLinks, groups }: LayoutGraph,
  schedule: Schedule,
): TaskGenerator {
  const { iterationCount, initialMobility } = schedule;
  const linkChunks = splitIntoChunks(links, PAIRS_PER_STEP);
  let nearPairChunks: Pair<LayoutNode>[][] = [];

  for (let iteration = 0; iteration < iterationCount; iteration++) {
    if (iteration % FAR_UPDATE_INTERVAL === 0) {
      const nearPairs = yield* updateFarRepulsion(nodes);
      nearPairChunks = splitIntoChunks(nearPairs, PAIRS_PER_STEP);
    }
    for (const chunk of nearPairChunks) {
      addRepulsion(chunk);
      yield;
    }
    for (const chunk of linkChunks) {
      addAttraction(chunk);
      yield;
    }
    addExternalAttraction(externalLinks);
    addCohesion(groups);
    addGravity(nodes);

    const progress = iteration / iterationCount;
    const coolingFactor = 1 - progress;
    moveNodes(nodes, initialMobility * coolingFactor, INITIAL_TEMPERATURE * coolingFactor);
    yield progress;
  }
}
