// The tuning values of Auto Layout. Distances are in world units (points at zoom 1).

/** Makes every random choice repeatable. */
export const RANDOM_SEED = 1;
/** The number of nodes, links or pairs that a stage handles between two yields. */
export const ITEMS_PER_STEP = 1000;

// Shape

/** Height divided by width, as on the canvas of a portrait screen. */
export const ASPECT_RATIO = 1.45;
/** At this area, 150 nodes fit a phone's canvas at zoom 0.2, and 500 nodes at zoom 0.1. */
export const AREA_PER_NODE = 16_000;
/** Well above the area of a tightly packed node, which leaves gaps between communities. */
export const MIN_AREA_PER_NODE = 13_500;
/** The median radius of a typical layout, as a fraction of the radius of its ellipse. */
export const MEDIAN_RADIUS_RATIO = 0.55;
/** A graph with fewer nodes does not fill the screen, and is enlarged to give its labels space. */
export const MIN_UNSCALED_NODE_COUNT = 75;
export const MAX_SCALE = 1.45;

// Forces

/** The constant k. Attraction and repulsion cancel out for two linked nodes at this distance. */
export const IDEAL_DISTANCE = 120;
export const REPULSION_STRENGTH = IDEAL_DISTANCE ** 2;
/** Two cells are distant when the sum of their radii is below this fraction of their distance. */
export const BARNES_HUT_THETA = 1;
export const MAX_LEAF_NODE_COUNT = 6;
/** The repulsion of nodes that are closer than this is computed in every iteration. */
export const NEAR_DISTANCE = 40;
/** The iteration count between two updates of the costly, slowly changing far repulsion. */
export const FAR_UPDATE_INTERVAL = 15;

// Simulation. The mobility is the distance that one unit of force moves a node in one iteration.

export const ITERATION_COUNT = 300;
/** The temperature is the largest distance that a node moves in one iteration. */
export const INITIAL_TEMPERATURE = 120;
/** For arbitrary positions. Nodes overshoot at first, which moves them out of local minima. */
export const REARRANGE_MOBILITY = 0.12;
/** For converged positions: this value divided by the node count, but at least the minimum. */
export const TOTAL_ADJUST_MOBILITY = 0.2;
export const MIN_ADJUST_MOBILITY = 0.007;
/** For converged positions with groups. A new group must be able to push the others aside. */
export const GROUPED_ADJUST_MOBILITY = 0.04;

// The trial simulation that tests for convergence

export const TRIAL_ITERATION_COUNT = 30;
export const TRIAL_MOBILITY = 0.04;
/** The largest median displacement of a converged graph, as a fraction of its mean radius. */
export const MAX_TRIAL_DISPLACEMENT_RATIO = 0.3;
/** The limit for a very large graph, which is too wide for a node to cross during the trial. */
export const MAX_TRIAL_DISPLACEMENT = 800;

// Groups

/** The force towards the centroid of a group, per unit of distance. */
export const COHESION_STRENGTH = 5;
/** The limit on the sum of the forces of a node's external links. */
export const MAX_EXTERNAL_FORCE = 300;
/** The fraction of gravity that does not act on a node with neither group nor link. */
export const ISOLATED_GRAVITY_REDUCTION = 0.07;
/** Enlarges a layout with groups, which opens the gaps between them. */
export const GROUPED_SCALE = 1.3;
export const AREA_PER_MEMBER = 15_500;
/** The distance of the outermost members from the border of the ellipse with that area. */
export const GROUP_INSET = 38;
/** A larger group cannot show all its names at once, so it skips these quadratic passes. */
export const MAX_PACKED_MEMBER_COUNT = 40;
export const PACKING_PASS_COUNT = 20;

// Separation: the distance that the last stages aim for between two nodes

/** At this distance, in any direction, an ordinary name touches no other node or name. */
export const NODE_SEPARATION = 100;
/** At this distance, a group of 30 that fills a phone's canvas has space for every name. */
export const MEMBER_SEPARATION = 132;
/** Between a member and a node outside its group. It exceeds the others, to leave a visible gap. */
export const GROUP_SEPARATION = 195;
/** Two nodes may stay this much closer, which must leave them more than MIN_NODE_DISTANCE apart. */
export const SEPARATION_TOLERANCE = 19;
export const SEPARATION_PASSES_PER_ROUND = 5;
/** Each later round of overlap removal also scales the layout by EXPANSION_FACTOR. */
export const MAX_UNSCALED_ROUND_COUNT = 10;
export const EXPANSION_FACTOR = 1.05;

// Small graphs. The time of their extra stages grows with the square of these two counts.

export const MAX_SMALL_NODE_COUNT = 40;
export const MAX_SMALL_LINK_COUNT = 80;
/** More restarts remove few crossings from a graph that must have some. */
export const MAX_RESTART_COUNT = 3;
/** A sparse graph has no more links than nodes. Like a tree or a cycle, it rarely needs a crossing. */
export const MAX_SPARSE_RESTART_COUNT = 25;
export const RESTART_ITERATION_COUNT = 45;
/** For a sparse or grouped graph. A long cycle or interleaved groups converge slowly. */
export const LONG_RESTART_ITERATION_COUNT = 150;
export const RESTART_MOBILITY = 0.09;
/** A restart replaces a converged layout only below this fraction of its crossings. */
export const CONVERGED_CROSSING_RATIO = 0.5;
/** Half the size of the area that fits the canvas of a 390 × 844 phone at zoom 0.5. */
export const PHONE_EXTENT = { x: 276, y: 405 };
/** The number of nodes that fit in PHONE_EXTENT. The area grows in proportion beyond it. */
export const PHONE_NODE_CAPACITY = 25;
/** The lower limit of each separation. */
export const SMALL_GRAPH_SEPARATION = 150;
/** The distance that a link keeps from the centre of an unrelated node. */
export const LINK_CLEARANCE = 46;
export const RELAXATION_PASS_COUNT = 30;
/** The passes end early once no force exceeds this value on either axis. */
export const MIN_RELAXATION_FORCE = 2;
