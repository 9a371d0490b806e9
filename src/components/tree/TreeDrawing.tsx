import { memo } from "react";
import { Pressable, View } from "react-native";

import { describeCard } from "@/lib/tree/describeTree";
import { CARD_GAP, CARD_HEIGHT, CARD_WIDTH } from "@/lib/tree/dimensions";
import type { Tree, TreeCard } from "@/lib/tree/types";

import { TreeCardFace } from "./TreeCardFace";
import { TreeLines } from "./TreeLines";

const TARGET_HEIGHT = CARD_HEIGHT + CARD_GAP;

interface TreeDrawingProps {
  tree: Tree;
  scale: number;
  onCardPress?: (card: TreeCard) => void;
}

/** The whole tree, in a view of its size × `scale`. It does not depend on a camera or a screen. */
export const TreeDrawing = memo(function TreeDrawing({
  tree,
  scale,
  onCardPress,
}: TreeDrawingProps) {
  return (
    <View style={{ width: tree.width * scale, height: tree.height * scale }}>
      <TreeLines layout={tree} scale={scale} />
      {tree.cards.map((card) => (
        <Pressable
          key={card.personId}
          role="button"
          aria-label={describeCard(card, tree.focusPerson)}
          style={{
            position: "absolute",
            justifyContent: "center",
            left: (card.x - CARD_WIDTH / 2) * scale,
            top: (card.y - TARGET_HEIGHT / 2) * scale,
            width: CARD_WIDTH * scale,
            height: TARGET_HEIGHT * scale,
          }}
          onPress={() => onCardPress?.(card)}
        >
          {({ pressed }) => (
            <View style={pressed && { opacity: 0.6 }}>
              <TreeCardFace card={card} isFocus={card.person === tree.focusPerson} scale={scale} />
            </View>
          )}
        </Pressable>
      ))}
    </View>
  );
});
