import { ScrollView } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { Header } from "@/components/ui/Header";
import { Text } from "@/components/ui/Text";
import { useBackPress } from "@/hooks/useBackPress";
import type { ImportWarning } from "@/lib/import/warnings";

import { WarningList } from "./WarningList";

interface WarningReviewProps {
  warnings: ImportWarning[];
  onBack: () => void;
}

export function WarningReview({ warnings, onBack }: WarningReviewProps) {
  useBackPress(true, onBack);
  return (
    <Screen header={<Header title="Before you import" onBack={onBack} />}>
      <ScrollView tabIndex={0} contentContainerClassName="gap-3 p-4">
        <Text variant="secondary">Anything not listed here is imported unchanged.</Text>
        <WarningList warnings={warnings} />
      </ScrollView>
    </Screen>
  );
}
