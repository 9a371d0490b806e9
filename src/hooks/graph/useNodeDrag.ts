import { useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useServices } from "@/context/ServicesContext";
import { useAppDispatch } from "@/hooks/useStore";
import { ORIGIN } from "@/lib/graph/geometry";
import type { Scene } from "@/lib/graph/scene";
import { movePerson } from "@/redux/thunks/personThunks";
import type { Point } from "@/types/geometry";

export type NodeDrag = ReturnType<typeof useNodeDrag>;

/**
 * Moves one node on the UI thread. React renders when the drag starts, and the store changes when
 * it ends. Every point is in world space.
 */
export function useNodeDrag(scene: Scene) {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const [draggedIndex, setDraggedIndex] = useState<number>();
  const position = useSharedValue(ORIGIN);
  const activeDrag = useSharedValue<{ nodeIndex: number; offset: Point } | undefined>(undefined);

  function showDraggedNode(nodeIndex: number) {
    system.playLightHaptic();
    setDraggedIndex(nodeIndex);
  }

  function savePosition(nodeIndex: number, { x, y }: Point) {
    const person = scene.nodes.at(nodeIndex)?.person;
    if (person && (person.x !== x || person.y !== y)) {
      dispatch(movePerson(person.networkId, { id: person.id, x, y }));
    }
    setDraggedIndex(undefined);
  }

  function isDragging(): boolean {
    "worklet";
    return activeDrag.get() !== undefined;
  }

  function startDrag(nodeIndex: number, nodePosition: Point, touchPoint: Point) {
    "worklet";
    const offset = { x: nodePosition.x - touchPoint.x, y: nodePosition.y - touchPoint.y };
    activeDrag.set({ nodeIndex, offset });
    position.set(nodePosition);
    scheduleOnRN(showDraggedNode, nodeIndex);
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
    scheduleOnRN(savePosition, drag.nodeIndex, position.get());
  }

  const draggedNode = draggedIndex === undefined ? undefined : scene.nodes.at(draggedIndex);
  return { draggedNode, position, isDragging, startDrag, updateDrag, endDrag };
}
