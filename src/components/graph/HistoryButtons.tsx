import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { useHistoryControls } from "@/hooks/useHistoryControls";
import { useAppSelector } from "@/hooks/useStore";
import { selectRedoStep, selectUndoStep } from "@/redux/slices/historySlice";

/** The width of the buttons and the gap beside them, which a snackbar leaves free. */
export const HISTORY_BUTTONS_WIDTH = 106;
/** Together with the padding of a fit, this clears the buttons and the name below the lowest node. */
export const HISTORY_BUTTONS_INSET = 48;

/** Undo and Redo. They float above the right end of the controls whose height is `bottom`. */
export function HistoryButtons({ bottom }: { bottom: number }) {
  const undoDescription = useAppSelector((state) => selectUndoStep(state)?.description);
  const redoDescription = useAppSelector((state) => selectRedoStep(state)?.description);
  const { undoLastStep, redoLastStep } = useHistoryControls();

  return (
    <View
      className="absolute right-4 h-12 flex-row items-center rounded-full border border-divider bg-inputBackground px-1"
      style={{ bottom: bottom + 10 }}
    >
      <IconButton
        icon="undo"
        label={`Undo: ${undoDescription ?? "nothing to undo"}`}
        isDisabled={undoDescription === undefined}
        onPress={undoLastStep}
      />
      <IconButton
        icon="redo"
        label={`Redo: ${redoDescription ?? "nothing to redo"}`}
        isDisabled={redoDescription === undefined}
        onPress={redoLastStep}
      />
    </View>
  );
}
