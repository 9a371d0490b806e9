import { ScrollView, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { IconDisc } from "@/components/ui/IconDisc";
import { InfoCard } from "@/components/ui/InfoCard";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { MAX_IMPORT_COUNTS, MAX_IMPORT_MEGABYTES } from "@/lib/import/limits";
import { formatPersonCount } from "@/utils/counts";

const SUPPORTED_FILES = [
  {
    icon: "contact-page",
    title: "Contacts (.vcf)",
    subtitle: "From iPhone, Android, Google or Outlook, with photos.",
  },
  {
    icon: "table-chart",
    title: "People (.xlsx or .csv)",
    subtitle: "From Google, Outlook or LinkedIn, or your own sheet with any columns.",
  },
  {
    icon: "link",
    title: "Connections (.xlsx or .csv)",
    subtitle:
      "A Kithmap export, or a sheet with From and To. Choose its list of people at the same time.",
  },
] as const;

interface FileSourceChooserProps {
  onChooseFile: () => void;
  onPasteNames: () => void;
}

export function FileSourceChooser({ onChooseFile, onPasteNames }: FileSourceChooserProps) {
  return (
    <ScrollView contentContainerClassName="gap-3 p-4">
      <Card>
        <CardRow
          leading={<IconDisc icon="folder-open" color="accent" />}
          title="Choose a file"
          subtitle="Then tick who to add"
          onPress={onChooseFile}
        />
        <CardRow
          leading={<IconDisc icon="content-paste" color="accent" />}
          title="Paste names"
          subtitle="A list, or rows from a spreadsheet"
          onPress={onPasteNames}
        />
      </Card>

      <View>
        <SectionHeader title="Files that work" />
        <InfoCard rows={SUPPORTED_FILES} />
      </View>

      <Text variant="caption" className="text-center">
        Up to {MAX_IMPORT_MEGABYTES} MB and {formatPersonCount(MAX_IMPORT_COUNTS.people)}. Nothing
        leaves this phone.
      </Text>
    </ScrollView>
  );
}
