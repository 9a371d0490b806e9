import { useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { NetworkIllustration } from "@/components/networks/NetworkIllustration";
import { Button } from "@/components/ui/Button";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useTheme } from "@/context/ThemeContext";
import { useGraphNavigation } from "@/hooks/graph/useGraphNavigation";
import type { CanvasFrame } from "@/lib/graph/fit";

/** At a font scale of 1. A shorter canvas cannot fit the illustration and the long arrow. */
const MIN_FULL_LAYOUT_HEIGHT = 580;
/** The horizontal centre of the toolbar's Add button. */
const ARROW_TIP_X = 48;
/** The distance between the tip and the toolbar. */
const ARROW_TIP_GAP = 10;
const ARROW_STROKE_WIDTH = 2;

function AddButtonArrow({ size }: { size: number }) {
  const { colors } = useTheme();
  const tailX = ARROW_TIP_X + size;
  const tip = `${ARROW_TIP_X} ${size - ARROW_TIP_GAP}`;
  const controlPoints = `${tailX} ${0.6 * size} ${ARROW_TIP_X} ${0.25 * size}`;
  const curvePath = `M${tailX} ${ARROW_STROKE_WIDTH}C${controlPoints} ${tip}`;
  const headPath = `M${tip}l-8 -9M${tip}l8 -9`;
  return (
    <View aria-hidden>
      <Svg
        width={tailX + ARROW_STROKE_WIDTH}
        height={size}
        fill="none"
        stroke={colors.accent}
        strokeWidth={ARROW_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={curvePath} strokeDasharray={[3, 7]} />
        <Path d={headPath} />
      </Svg>
    </View>
  );
}

interface GraphEmptyStateProps {
  networkId: string;
  frame: CanvasFrame | undefined;
}

export function GraphEmptyState({ networkId, frame }: GraphEmptyStateProps) {
  const { openContactsImport, openFileImport } = useGraphNavigation(networkId);
  const { fontScale } = useWindowDimensions();
  const isCompact = frame !== undefined && frame.size.height < MIN_FULL_LAYOUT_HEIGHT * fontScale;

  return (
    <View
      className="flex-1"
      style={{ paddingTop: isCompact ? 0 : 48, paddingBottom: frame?.bottomInset }}
    >
      <StatusMessage
        icon={isCompact ? "person" : <NetworkIllustration />}
        title="Add your first person"
        message="Type a name, or bring in many people at once from your contacts or a file."
      >
        <View className="flex-row flex-wrap justify-center gap-x-2">
          <Button
            label="Contacts"
            accessibilityLabel="Import from Contacts"
            icon="contacts"
            variant="outline"
            size="small"
            onPress={openContactsImport}
          />
          <Button
            label="File"
            accessibilityLabel="Import from a file"
            icon="upload-file"
            variant="outline"
            size="small"
            onPress={openFileImport}
          />
        </View>
      </StatusMessage>
      <AddButtonArrow size={isCompact ? 80 : 128} />
    </View>
  );
}
