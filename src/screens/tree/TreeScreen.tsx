import { useCallback, useRef } from "react";
import { View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { TreeCanvas, type TreeCanvasHandle } from "@/components/tree/TreeCanvas";
import { TreeEmptyState } from "@/components/tree/TreeEmptyState";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { UnderlineTabs } from "@/components/ui/UnderlineTabs";
import { useCanvasFrame } from "@/hooks/graph/useCanvasFrame";
import { useTree } from "@/hooks/tree/useTree";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { useTapGuard } from "@/hooks/useTapGuard";
import { formatSubject } from "@/lib/kinship/describePath";
import { describeTree } from "@/lib/tree/describeTree";
import type { Tree, TreeCard } from "@/lib/tree/types";
import { selectShortNames } from "@/redux/selectors/personSelectors";
import type { NetworksScreenProps } from "@/types/routes";

const TABS = [
  { label: "Family", value: "family" },
  { label: "Work", value: "work" },
] as const;

export function TreeScreen({ navigation, route }: NetworksScreenProps<"Tree">) {
  const { networkId, personId } = route.params;
  const { tree, kind, selectKind, startPerson, isOnBranch, visitedIds, openBranch, closeBranch } =
    useTree(networkId, personId);
  const shortNames = useFocusedSelector((state) => selectShortNames(state, networkId));
  const { frame, onCanvasLayout } = useCanvasFrame();
  const canvasRef = useRef<TreeCanvasHandle>(null);
  const guardTap = useTapGuard();
  const subtitle = tree && describeTree(tree, formatSubject(tree.focusPerson, shortNames));
  useAnnouncement(subtitle);

  const openCard = useCallback(
    ({ person, branch }: TreeCard) =>
      guardTap(() => {
        if (branch) openBranch(branch);
        else navigation.navigate("Profile", { networkId, personId: person.id });
      }),
    [guardTap, openBranch, navigation, networkId],
  );

  function openPicture({ focusPerson }: Tree) {
    const subject = { kind, personId: focusPerson.id, visitedIds: [...(visitedIds ?? [])] };
    navigation.navigate("Picture", { networkId, tree: subject });
  }

  return (
    <Screen
      header={
        <Header title="Tree" subtitle={subtitle} onBack={navigation.goBack}>
          {tree && (
            <IconButton
              icon="center-focus-strong"
              label="Recenter"
              onPress={() => canvasRef.current?.recenterCamera()}
            />
          )}
          {tree && (
            <IconButton
              icon="ios-share"
              label="Share as a picture"
              onPress={() => openPicture(tree)}
            />
          )}
        </Header>
      }
      footer={
        isOnBranch &&
        startPerson && (
          <Button
            label={`Back to ${formatSubject(startPerson, shortNames)}`}
            icon="undo"
            variant="outline"
            size="small"
            onPress={() => guardTap(closeBranch)}
          />
        )
      }
    >
      <UnderlineTabs tabs={TABS} selectedValue={kind} onSelect={selectKind} />
      <View testID="tree-canvas" className="flex-1" onLayout={onCanvasLayout}>
        {!tree && <TreeEmptyState networkId={networkId} kind={kind} person={startPerson} />}
        {tree && frame && (
          <TreeCanvas
            key={`${kind} ${tree.focusPerson.id}`}
            ref={canvasRef}
            tree={tree}
            canvasSize={frame.size}
            onCardPress={openCard}
          />
        )}
      </View>
    </Screen>
  );
}
