import { useState } from "react";

import { ContactsStatus } from "@/components/import/ContactsStatus";
import { ImportSelection } from "@/components/import/ImportSelection";
import { ImportSummary } from "@/components/import/ImportSummary";
import { ListNotice } from "@/components/import/ListNotice";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { useContactsPreview } from "@/hooks/import/useContactsPreview";
import { useAppSelector } from "@/hooks/useStore";
import type { ImportResult } from "@/lib/import/types";
import { selectNetwork } from "@/redux/selectors/networkSelectors";
import type { RootScreenProps } from "@/types/routes";
import { formatCount } from "@/utils/counts";

export function ContactsImportScreen({ navigation, route }: RootScreenProps<"ContactsImport">) {
  const { networkId } = route.params;
  const network = useAppSelector((state) => selectNetwork(state, networkId));
  const { state, restartLoading, requestAccess, extendAccess } = useContactsPreview(networkId);
  const [result, setResult] = useState<ImportResult>();
  const headerProps = {
    title: "Import from Contacts",
    subtitle: network && `Into ${network.name}`,
    onClose: navigation.goBack,
  };

  if (result) return <ImportSummary result={result} />;
  if (state.status !== "ready" || state.preview.people.length === 0) {
    return (
      <Screen header={<Header {...headerProps} />}>
        <ContactsStatus
          state={state}
          onRequestAccess={requestAccess}
          onExtendAccess={extendAccess}
          onRetry={restartLoading}
          onChooseFile={() => navigation.replace("FileImport", { networkId })}
          onCancel={navigation.goBack}
        />
      </Screen>
    );
  }
  return (
    <ImportSelection
      networkId={networkId}
      preview={state.preview}
      headerProps={headerProps}
      searchPlaceholder={`Search ${formatCount(state.preview.people.length, "contact")}`}
      notice={
        state.isLimited && (
          <ListNotice icon="lock-outline" message="Only the contacts you allowed">
            <Button label="Allow more" variant="link" size="small" onPress={extendAccess} />
          </ListNotice>
        )
      }
      onImported={setResult}
    />
  );
}
