import { useCallback, useState } from "react";

import { Screen } from "@/components/layout/Screen";
import { MergeCandidateList } from "@/components/merge/MergeCandidateList";
import { MergePreview } from "@/components/merge/MergePreview";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { useBackPress } from "@/hooks/useBackPress";
import { useAppSelector } from "@/hooks/useStore";
import { useTapGuard } from "@/hooks/useTapGuard";
import { selectMergePlan } from "@/redux/selectors/mergeSelectors";
import { selectPerson } from "@/redux/selectors/personSelectors";
import type { RootScreenProps } from "@/types/routes";

export function MergeScreen({ navigation, route }: RootScreenProps<"Merge">) {
  const { networkId, personId } = route.params;
  const [mergedPersonId, setMergedPersonId] = useState<string>();
  const keptPerson = useAppSelector((state) => selectPerson(state, networkId, personId));
  const plan = useAppSelector((state) =>
    selectMergePlan(state, networkId, personId, mergedPersonId),
  );
  const closePreview = useCallback(() => setMergedPersonId(undefined), []);
  useBackPress(plan !== undefined, closePreview);
  // Continue appears where the lowest candidates were.
  const guardTap = useTapGuard();
  if (!keptPerson) return null;

  if (!plan) {
    return (
      <Screen
        header={
          <Header title="Merge with…" subtitle={keptPerson.name} onClose={navigation.goBack} />
        }
      >
        <MergeCandidateList
          keptPerson={keptPerson}
          onSelect={(candidateId) => guardTap(() => setMergedPersonId(candidateId))}
        />
      </Screen>
    );
  }

  function openCombinedDraft() {
    navigation.replace("PersonEditor", { networkId, personId, mergedPersonId });
  }

  return (
    <Screen
      header={
        <Header
          title="Merge preview"
          subtitle="You can undo a merge afterwards"
          onBack={closePreview}
        />
      }
      footer={<Button label="Continue" onPress={() => guardTap(openCombinedDraft)} />}
    >
      <MergePreview plan={plan} />
    </Screen>
  );
}
