import { getTrunkSpan, type Arm, type Trunk } from "./createTrunks";

/** Parallel lines that are closer than this look like one. */
const MIN_LINE_DISTANCE = 3;
/** Arms that overlap show a relation that does not exist, which is worse than any crossing. */
const OVERLAP_COST = 1000;

export interface LaneTrunk extends Trunk {
  top: number;
  bottom: number;
  /** The index of the trunk's x within its gap, from the left. */
  lane: number;
}

function haveOverlappingSpans(first: LaneTrunk, second: LaneTrunk): boolean {
  return (
    first.top < second.bottom + MIN_LINE_DISTANCE && second.top < first.bottom + MIN_LINE_DISTANCE
  );
}

function countArmsInSpan(arms: Arm[], { top, bottom }: LaneTrunk): number {
  return arms.filter(({ y }) => y >= top && y <= bottom).length;
}

/** Returns the cost of the crossings that result from `left` having a lower lane than `right`. */
function computeOrderCost(left: LaneTrunk, right: LaneTrunk): number {
  if (!haveOverlappingSpans(left, right)) return 0;
  const hasOverlap = right.leftArms.some((arm) =>
    left.rightArms.some(({ y }) => Math.abs(y - arm.y) < MIN_LINE_DISTANCE),
  );
  return (
    countArmsInSpan(left.rightArms, right) +
    countArmsInSpan(right.leftArms, left) +
    (hasOverlap ? OVERLAP_COST : 0)
  );
}

function findCheapestIndex(orderedTrunks: LaneTrunk[], trunk: LaneTrunk): number {
  let best = { index: 0, cost: 0 };
  let cost = 0;
  orderedTrunks.forEach((other, index) => {
    cost += computeOrderCost(other, trunk) - computeOrderCost(trunk, other);
    if (cost < best.cost) best = { index: index + 1, cost };
  });
  return best.index;
}

/** Gives the trunks of one gap lanes, so that none overlap and few arms cross a trunk. */
export function assignLanes(trunks: Trunk[]): LaneTrunk[] {
  const laneTrunks = trunks
    .map((trunk) => ({ ...trunk, ...getTrunkSpan(trunk), lane: 0 }))
    .sort((first, second) => first.top - second.top);
  const orderedTrunks: LaneTrunk[] = [];
  for (const trunk of laneTrunks) {
    orderedTrunks.splice(findCheapestIndex(orderedTrunks, trunk), 0, trunk);
  }
  orderedTrunks.forEach((trunk, index) => {
    for (const other of orderedTrunks.slice(0, index)) {
      if (haveOverlappingSpans(trunk, other)) trunk.lane = Math.max(trunk.lane, other.lane + 1);
    }
  });
  return orderedTrunks;
}
