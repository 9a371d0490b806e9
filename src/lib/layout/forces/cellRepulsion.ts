import { REPULSION_STRENGTH } from "../settings";
import type { Cell } from "./kdTree";

/** Adds the repulsion between two distant cells, as if each had all its nodes at its centroid. */
export function addCellRepulsion(first: Cell, second: Cell): void {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  const squaredDistance = deltaX * deltaX + deltaY * deltaY;
  const forcePerDistance = REPULSION_STRENGTH / squaredDistance;
  const forceX = deltaX * forcePerDistance;
  const forceY = deltaY * forcePerDistance;
  const gradientXX = (deltaY * forceY - deltaX * forceX) / squaredDistance;
  const gradientXY = (-2 * deltaX * forceY) / squaredDistance;

  const secondNodeCount = second.nodes.length;
  first.forceX += forceX * secondNodeCount;
  first.forceY += forceY * secondNodeCount;
  first.gradientXX += gradientXX * secondNodeCount;
  first.gradientXY += gradientXY * secondNodeCount;

  const firstNodeCount = first.nodes.length;
  second.forceX -= forceX * firstNodeCount;
  second.forceY -= forceY * firstNodeCount;
  second.gradientXX += gradientXX * firstNodeCount;
  second.gradientXY += gradientXY * firstNodeCount;
}

function addParentForce(child: Cell, parent: Cell): void {
  const { gradientXX, gradientXY } = parent;
  const deltaX = child.x - parent.x;
  const deltaY = child.y - parent.y;
  child.forceX += parent.forceX + gradientXX * deltaX + gradientXY * deltaY;
  child.forceY += parent.forceY + gradientXY * deltaX - gradientXX * deltaY;
  child.gradientXX += gradientXX;
  child.gradientXY += gradientXY;
}

/** Extrapolates the force on `cell` and on each cell below it to the far force of their nodes. */
export function distributeCellForce(cell: Cell): void {
  if (cell.children) {
    for (const child of [cell.children.first, cell.children.second]) {
      addParentForce(child, cell);
      distributeCellForce(child);
    }
    return;
  }
  const { x, y, forceX, forceY, gradientXX, gradientXY } = cell;
  for (const node of cell.nodes) {
    const deltaX = node.x - x;
    const deltaY = node.y - y;
    node.farForceX += forceX + gradientXX * deltaX + gradientXY * deltaY;
    node.farForceY += forceY + gradientXY * deltaX - gradientXX * deltaY;
  }
}
