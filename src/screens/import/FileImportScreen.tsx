import { useState } from "react";

import { FileImportSteps } from "@/components/import/FileImportSteps";
import { ImportSummary } from "@/components/import/ImportSummary";
import type { ImportResult } from "@/lib/import/types";
import type { RootScreenProps } from "@/types/routes";

export function FileImportScreen({ navigation, route }: RootScreenProps<"FileImport">) {
  const { networkId } = route.params;
  const [result, setResult] = useState<ImportResult>();

  if (result) return <ImportSummary result={result} />;
  return (
    <FileImportSteps networkId={networkId} onImported={setResult} onClose={navigation.goBack} />
  );
}
