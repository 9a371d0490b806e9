import { useMemo } from "react";

import { BulkConnectionSheet } from "@/components/connections/BulkConnectionSheet";
import { useBulkConnectionSave } from "@/hooks/connections/useBulkConnectionSave";
import { useConnectionForm } from "@/hooks/connections/useConnectionForm";
import { useAppSelector } from "@/hooks/useStore";
import { findUnconnectedPairs } from "@/lib/analysis/unconnectedPairs";
import { selectNetworkConnections } from "@/redux/selectors/connectionSelectors";
import { selectPeopleById } from "@/redux/selectors/personSelectors";
import { connectPairs } from "@/redux/thunks/bulkConnectionThunks";
import type { RootScreenProps } from "@/types/routes";
import { formatCount } from "@/utils/counts";

function describeNewConnections(newCount: number, personCount: number): string {
  if (newCount === 0) return "They are all connected to each other already.";
  const countText = formatCount(newCount, "new connection");
  const pairCount = (personCount * (personCount - 1)) / 2;
  return newCount === pairCount ? countText : `${countText}.\nExisting ones stay as they are.`;
}

export function ConnectPairsScreen({ navigation, route }: RootScreenProps<"ConnectPairs">) {
  const { networkId, personIds } = route.params;
  const peopleById = useAppSelector((state) => selectPeopleById(state, networkId));
  const connections = useAppSelector((state) => selectNetworkConnections(state, networkId));
  const pairs = useMemo(
    () => findUnconnectedPairs(connections, personIds),
    [connections, personIds],
  );
  const form = useConnectionForm();
  const saveConnections = useBulkConnectionSave(form.isDirty);

  return (
    <BulkConnectionSheet
      people={personIds.map((personId) => peopleById[personId])}
      summary={describeNewConnections(pairs.length, personIds.length)}
      control={form.control}
      isSaveDisabled={pairs.length === 0}
      onCancel={navigation.goBack}
      onSave={form.createSubmitHandler((details) =>
        saveConnections(connectPairs(networkId, pairs, details)),
      )}
    />
  );
}
