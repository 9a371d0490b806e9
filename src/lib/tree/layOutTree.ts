import type { Connection, Role } from "@/types/entities";
import type { Point } from "@/types/geometry";
import { groupBy } from "@/utils/collections";

import { assignLanes, type LaneTrunk } from "./assignLanes";
import { createConnectors, isPartnership } from "./createConnectors";
import { createTrunks, getCard, type Arm } from "./createTrunks";
import { CARD_HEIGHT, CARD_WIDTH, LANE_MARGIN, LANE_SPACING, TREE_PADDING } from "./dimensions";
import { areAdjacent, createPartnerChains } from "./partnerChains";
import { positionCards } from "./positionCards";
import type { CardPosition, TreeLayout, TreeLine } from "./types";

/** The x of a column's centre, and of the first lane to its left. */
interface ColumnGeometry {
  centerX: number;
  firstLaneX: number;
}

/** A gap is as wide as its lanes need. */
function computeColumns(trunks: LaneTrunk[], columnCount: number): ColumnGeometry[] {
  let right = 0;
  return Array.from({ length: columnCount }, (_, column) => {
    const lanes = trunks.filter((trunk) => trunk.column === column).map(({ lane }) => lane);
    const firstLaneX = right + LANE_MARGIN;
    right = firstLaneX + Math.max(0, ...lanes) * LANE_SPACING + LANE_MARGIN + CARD_WIDTH;
    return { firstLaneX, centerX: right - CARD_WIDTH / 2 };
  });
}

/** Returns the vertical line of `trunk`, followed by its arms. */
function createTrunkLines(trunk: LaneTrunk, role: Role, columns: ColumnGeometry[]): TreeLine[] {
  const { column, connectorIndex } = trunk;
  const x = columns[column].firstLaneX + trunk.lane * LANE_SPACING;
  const getInset = ({ personId }: Arm) => (personId === undefined ? 0 : CARD_WIDTH / 2);
  return [
    { from: { x, y: trunk.top }, to: { x, y: trunk.bottom } },
    ...trunk.leftArms.map((arm) => ({
      from: { x: columns[column - 1].centerX + getInset(arm), y: arm.y },
      to: { x, y: arm.y },
    })),
    ...trunk.rightArms.map((arm) => ({
      from: { x, y: arm.y },
      to: { x: columns[column].centerX - getInset(arm), y: arm.y },
    })),
  ].map((line) => ({ ...line, role, connectorIndex }));
}

function createPartnerLine(first: Point, second: Point): Pick<TreeLine, "from" | "to"> {
  return {
    from: { x: first.x, y: Math.min(first.y, second.y) + CARD_HEIGHT / 2 },
    to: { x: first.x, y: Math.max(first.y, second.y) - CARD_HEIGHT / 2 },
  };
}

/** Translates the drawing so that it starts at TREE_PADDING on both axes. */
function createLayout(cards: CardPosition[], lines: TreeLine[]): TreeLayout {
  const points = [
    ...cards.map(({ x, y }) => ({ x: x - CARD_WIDTH / 2, y: y - CARD_HEIGHT / 2 })),
    ...cards.map(({ x, y }) => ({ x: x + CARD_WIDTH / 2, y: y + CARD_HEIGHT / 2 })),
    ...lines.flatMap(({ from, to }) => [from, to]),
  ];
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const left = Math.min(...xs) - TREE_PADDING;
  const top = Math.min(...ys) - TREE_PADDING;
  // At whole coordinates, all lines cover the same number of pixels.
  const translatePoint = ({ x, y }: Point) => ({ x: Math.round(x - left), y: Math.round(y - top) });
  const translatedLines = lines.map((line) => ({
    ...line,
    from: translatePoint(line.from),
    to: translatePoint(line.to),
  }));

  return {
    width: Math.max(...xs) + TREE_PADDING - left,
    height: Math.max(...ys) + TREE_PADDING - top,
    cards: cards
      .map((card) => ({ ...card, ...translatePoint(card) }))
      .sort((first, second) => first.x - second.x || first.y - second.y),
    lines: translatedLines,
    slashes: translatedLines
      .filter(({ role, from, to }) => role === "formerPartner" && from.y < to.y)
      .map(({ from, to }) => ({ x: from.x, y: (from.y + to.y) / 2 })),
  };
}

/** Arranges at least one person in columns by generation. `connections` join only `personIds`. */
export function layOutTree(personIds: string[], connections: Connection[]): TreeLayout {
  const chains = createPartnerChains(personIds, connections);
  const connectors = createConnectors(connections, chains);
  const positions = positionCards(chains, connectors);
  const trunksByColumn = groupBy(createTrunks(connectors, positions), ({ column }) => column);
  const trunks = [...trunksByColumn.values()].flatMap(assignLanes);
  const lastColumn = Math.max(...personIds.map((personId) => getCard(positions, personId).column));
  const columns = computeColumns(trunks, lastColumn + 1);

  function createCard(personId: string): CardPosition {
    const { column, y } = getCard(positions, personId);
    return { personId, x: columns[column].centerX, y };
  }

  const partnerLines = connections
    .filter(isPartnership)
    .filter(({ aId, bId }) => areAdjacent(chains, aId, bId))
    .map(({ aId, bId, role }, index) => ({
      ...createPartnerLine(createCard(aId), createCard(bId)),
      role,
      connectorIndex: connectors.length + index,
    }));
  const trunkLines = trunks.flatMap((trunk) =>
    createTrunkLines(trunk, connectors[trunk.connectorIndex].role, columns),
  );
  return createLayout(personIds.map(createCard), [...trunkLines, ...partnerLines]);
}
