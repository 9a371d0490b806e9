import { groupBy } from "@/utils/collections";

import { CARD_HEIGHT, LANE_SPACING } from "./dimensions";
import type { ColumnPosition, TreePositions } from "./positionCards";
import type { Connector } from "./types";

/** The height of the straight part of a card's side, which its lines share. */
const PORT_RANGE = CARD_HEIGHT / 2;

/** A horizontal line from a trunk into a neighbouring column. */
export interface Arm {
  y: number;
  /** The card at whose side the arm ends. Without one, it runs to the middle of the column. */
  personId?: string;
}

/** The vertical line of one connector in the gap to the left of `column`. */
export interface Trunk {
  connectorIndex: number;
  column: number;
  leftArms: Arm[];
  rightArms: Arm[];
}

export function getCard({ cardsByPersonId }: TreePositions, personId: string): ColumnPosition {
  const card = cardsByPersonId.get(personId);
  if (!card) throw new Error(`personId "${personId}" has no position`);
  return card;
}

export function getTrunkSpan({ leftArms, rightArms }: Trunk): { top: number; bottom: number } {
  const ys = [...leftArms, ...rightArms].map((arm) => arm.y);
  return { top: Math.min(...ys), bottom: Math.max(...ys) };
}

function createConnectorTrunks(
  { sources, targetIds }: Connector,
  connectorIndex: number,
  positions: TreePositions,
): Trunk[] {
  const trunksByColumn = new Map<number, Trunk>();
  function getTrunk(column: number): Trunk {
    const trunk = trunksByColumn.get(column) ?? {
      connectorIndex,
      column,
      leftArms: [],
      rightArms: [],
    };
    trunksByColumn.set(column, trunk);
    return trunk;
  }

  for (const [personId, partnerId] of sources) {
    const { column, y } = getCard(positions, personId);
    const arm = partnerId ? { y: (y + getCard(positions, partnerId).y) / 2 } : { y, personId };
    getTrunk(column + 1).leftArms.push(arm);
  }
  for (const personId of targetIds) {
    const { column, y } = getCard(positions, personId);
    getTrunk(column).rightArms.push({ y, personId });
  }
  positions.passagesByConnector[connectorIndex].forEach((y, column) => {
    getTrunk(column).rightArms.push({ y });
    getTrunk(column + 1).leftArms.push({ y });
  });
  return [...trunksByColumn.values()];
}

/** Moves apart the arms of different connectors at one card, which would look like one line. */
function spreadArms(trunks: Trunk[], side: "leftArms" | "rightArms"): void {
  const entries = trunks.flatMap((trunk) => {
    const { top, bottom } = getTrunkSpan(trunk);
    return trunk[side]
      .filter((arm) => arm.personId !== undefined)
      .map((arm) => ({ arm, middle: (top + bottom) / 2 }));
  });
  for (const group of groupBy(entries, ({ arm }) => arm.personId).values()) {
    const spacing = Math.min(LANE_SPACING, PORT_RANGE / group.length);
    group.sort((first, second) => first.middle - second.middle);
    group.forEach(({ arm }, index) => (arm.y += (index - (group.length - 1) / 2) * spacing));
  }
}

/** Returns a trunk for each connector and each gap between columns that the connector enters. */
export function createTrunks(connectors: Connector[], positions: TreePositions): Trunk[] {
  const trunks = connectors.flatMap((connector, index) =>
    createConnectorTrunks(connector, index, positions),
  );
  spreadArms(trunks, "leftArms");
  spreadArms(trunks, "rightArms");
  return trunks;
}
