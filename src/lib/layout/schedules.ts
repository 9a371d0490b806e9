export interface Schedule {
  iterationCount: number;
  /** The mobility is the distance that one unit of force moves a node in one iteration. */
  initialMobility: number;
}

const ITERATION_COUNT = 300;
const MIN_ADJUST_MOBILITY = 0.007;
const TOTAL_ADJUST_MOBILITY = 0.2;

/** For arbitrary positions. Nodes overshoot at first, which moves them out of local minima. */
export const REARRANGE_SCHEDULE: Schedule = {
  iterationCount: ITERATION_COUNT,
  initialMobility: 0.12,
};

/** Runs just long enough to show whether the nodes are near an equilibrium. */
export const TRIAL_SCHEDULE: Schedule = { iterationCount: 30, initialMobility: 0.04 };

/**
 * Updates an earlier layout. The strong force of a new link moves its nodes all the way, but the
 * weak forces that would slowly rearrange the communities of a large graph have little effect.
 */
export function getAdjustSchedule(nodeCount: number): Schedule {
  const initialMobility = Math.max(TOTAL_ADJUST_MOBILITY / nodeCount, MIN_ADJUST_MOBILITY);
  return { iterationCount: ITERATION_COUNT, initialMobility };
}
