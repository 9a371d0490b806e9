/** The constant k. Attraction and repulsion cancel out for two linked nodes at this distance. */
export const IDEAL_DISTANCE = 120;

export const REPULSION_STRENGTH = IDEAL_DISTANCE ** 2;
