import { useMemo, useRef, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useServices } from "@/context/ServicesContext";
import { useAppDispatch } from "@/hooks/useStore";
import { getDistance, ORIGIN } from "@/lib/graph/geometry";
import type { NodeHit } from "@/lib/graph/hitMap";
import type { Scene } from "@/lib/graph/scene";
import { movePerson } from "@/redux/thunks/personThunks";
import type { Point } from "@/types/geometry";

export type NodeDrag = ReturnType<typeof useNodeDrag>;

/**
 * Moves one node on the UI thread. React renders when the drag starts, and the store changes when
 * it ends. The drag holds the person's id, because an edit can reorder the scene meanwhile. Every
 * point is in world space.
 */
export function useNodeDrag(networkId: string, scene: Scene) {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const [draggedId, setDraggedId] = useState<string>();
  // A short drag can end before the render that `draggedId` causes.
  const draggedIdRef = useRef<string>(undefined);
  const position = useSharedValue(ORIGIN);
  const activeDrag = useSharedValue<{ startPosition: Point; offset: Point } | undefined>(undefined);

  function showDraggedNode(hit: NodeHit) {
    const node = scene.nodes.at(hit.nodeIndex);
    // The UI thread's hit map can be one edit behind the scene.
    if (!node || getDistance(node, hit) > 0) return;
    system.playLightHaptic();
    draggedIdRef.current = node.person.id;
    setDraggedId(node.person.id);
  }

  function savePosition(startPosition: Point, { x, y }: Point) {
    const id = draggedIdRef.current;
    const hasMoved = getDistance(startPosition, { x, y }) > 0;
    if (id !== undefined && hasMoved) dispatch(movePerson(networkId, { id, x, y }));
    draggedIdRef.current = undefined;
    setDraggedId(undefined);
  }

  function isDragging(): boolean {
    "worklet";
    return activeDrag.get() !== undefined;
  }

  function startDrag({ nodeIndex, x, y }: NodeHit, touchPoint: Point) {
    "worklet";
    activeDrag.set({
      startPosition: { x, y },
      offset: { x: x - touchPoint.x, y: y - touchPoint.y },
    });
    position.set({ x, y });
    scheduleOnRN(showDraggedNode, { nodeIndex, x, y });
  }

  function updateDrag(touchPoint: Point) {
    "worklet";
    const offset = activeDrag.get()?.offset;
    if (offset) position.set({ x: touchPoint.x + offset.x, y: touchPoint.y + offset.y });
  }

  function endDrag() {
    "worklet";
    const drag = activeDrag.get();
    if (!drag) return;
    activeDrag.set(undefined);
    scheduleOnRN(savePosition, drag.startPosition, position.get());
  }

  const draggedNode = useMemo(
    () =>
      draggedId === undefined
        ? undefined
        : scene.nodes.find(({ person }) => person.id === draggedId),
    [scene, draggedId],
  );
  return { draggedNode, position, isDragging, startDrag, updateDrag, endDrag };
}
