import { useCallback, useState } from "react";

import { NoPeopleScreen } from "@/components/export/NoPeopleScreen";
import { Screen } from "@/components/layout/Screen";
import { PictureSharing } from "@/components/picture/PictureSharing";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { UnderlineTabs } from "@/components/ui/UnderlineTabs";
import { useTheme } from "@/context/ThemeContext";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { getExportFileName } from "@/lib/export/fileName";
import type { PictureSubject } from "@/lib/picture/types";
import { selectNetwork } from "@/redux/selectors/networkSelectors";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";
import { selectPictureSubset } from "@/redux/selectors/pictureSelectors";
import { computePicture } from "@/redux/thunks/pictureThunks";
import type { RootScreenProps } from "@/types/routes";

export function PictureScreen({ navigation, route }: RootScreenProps<"Picture">) {
  const { networkId, tree } = route.params;
  const dispatch = useAppDispatch();
  const { colorScheme } = useTheme();
  const networkName = useAppSelector((state) => selectNetwork(state, networkId)?.name ?? "");
  const hasPeople = useAppSelector((state) => selectNetworkPeople(state, networkId).length > 0);
  const subset = useAppSelector((state) =>
    tree ? undefined : selectPictureSubset(state, networkId),
  );
  const [subject, setSubject] = useState<PictureSubject>(tree ?? (subset ? "subset" : "network"));
  const createPicture = useCallback(
    (signal: AbortSignal) => dispatch(computePicture(networkId, subject, colorScheme, signal)),
    [dispatch, networkId, subject, colorScheme],
  );

  const header = (
    <>
      <Header title="Share as a picture" onClose={navigation.goBack} />
      {subset && (
        <UnderlineTabs<PictureSubject>
          tabs={[
            { label: subset.isHighlight ? "Highlight only" : "Filter only", value: "subset" },
            { label: "Whole network", value: "network" },
          ]}
          selectedValue={subject}
          onSelect={setSubject}
        />
      )}
    </>
  );

  if (!hasPeople) {
    return (
      <NoPeopleScreen
        networkId={networkId}
        header={header}
        icon="image"
        title="Nothing to draw yet"
        message="Once this network has people, you can share it as a picture."
      />
    );
  }
  if (subject === "subset" && subset?.content.people.length === 0) {
    return (
      <Screen header={header}>
        <StatusMessage
          icon="filter-list"
          title="Nobody to draw"
          message="Nobody is in what you chose on the graph. Change that, or share everyone."
        >
          <Button label="Show the whole network" onPress={() => setSubject("network")} />
        </StatusMessage>
      </Screen>
    );
  }
  return (
    <PictureSharing
      key={`${subject === "subset"} ${colorScheme}`}
      header={header}
      fileName={getExportFileName(networkName, "png")}
      createPicture={createPicture}
    />
  );
}
