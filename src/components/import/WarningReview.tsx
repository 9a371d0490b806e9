import { ScrollView } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { Header } from "@/components/ui/Header";
import { Text } from "@/components/ui/Text";
import { useBackPress } from "@/hooks/useBackPress";
import type { ImportWarning } from "@/lib/import/warnings";

import { WarningList } from "./WarningList";

interface WarningReviewProps {
  title: string;
  warnings: ImportWarning[];
  onBack: () => void;
}

export function WarningReview({ title, warnings, onBack }: WarningReviewProps) {
  useBackPress(true, onBack);
  return (
    <Screen header={<Header title={title} onBack={onBack} />}>
      <ScrollView contentContainerClassName="gap-3 p-4">
        <Text variant="secondary">Anything not listed here comes in unchanged.</Text>
        <WarningList warnings={warnings} />
      </ScrollView>
    </Screen>
  );
}
