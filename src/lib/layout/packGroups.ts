import { ORIGIN } from "@/lib/graph/geometry";
import type { Point } from "@/types/geometry";
import type { TaskGenerator } from "@/types/task";

import { getEllipseRadius, getRadiusForArea } from "./ellipse";
import { centerPoints, getCentroid, scalePoint, separatePoints } from "./points";
import {
  AREA_PER_MEMBER,
  GROUP_INSET,
  MAX_PACKED_MEMBER_COUNT,
  MEMBER_SEPARATION,
  PACKING_PASS_COUNT,
} from "./settings";
import type { LayoutNode } from "./types";

function getGroupRadius(memberCount: number): number {
  return getRadiusForArea(memberCount * AREA_PER_MEMBER);
}

/** Moves `members` along rays from the origin, so that each ring of their ellipse is equally dense. */
function distributeRadii(members: Point[]): void {
  members
    .map((member) => ({ member, radius: getEllipseRadius(member) }))
    .sort((first, second) => first.radius - second.radius)
    .forEach(({ member, radius }, innerMemberCount) => {
      if (radius > 0) scalePoint(member, getGroupRadius(innerMemberCount) / radius);
    });
}

/** Separates each pair of `members` once, and moves those that leave their ellipse back into it. */
function separateInEllipse(members: Point[]): void {
  const maxRadius = getGroupRadius(members.length) - GROUP_INSET;
  members.forEach((member, index) => {
    const { y } = member;
    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      const other = members[otherIndex];
      const deltaY = other.y - y;
      if (deltaY < MEMBER_SEPARATION && deltaY > -MEMBER_SEPARATION) {
        separatePoints(member, other, MEMBER_SEPARATION);
      }
    }
  });
  for (const member of members) {
    const radius = getEllipseRadius(member);
    if (radius > maxRadius) scalePoint(member, maxRadius / radius);
  }
}

/** Spaces the members of each group evenly in an upright ellipse around their centroid. */
export function* packGroups(groups: LayoutNode[][]): TaskGenerator {
  for (const members of groups) {
    const centroid = getCentroid(members);
    centerPoints(members, ORIGIN);
    distributeRadii(members);
    const passCount = members.length <= MAX_PACKED_MEMBER_COUNT ? PACKING_PASS_COUNT : 0;
    for (let pass = 0; pass < passCount; pass++) separateInEllipse(members);
    centerPoints(members, centroid);
    yield;
  }
}
