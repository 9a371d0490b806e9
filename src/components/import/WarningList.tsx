import { InfoCard } from "@/components/ui/InfoCard";
import { summarizeWarnings, type ImportWarning } from "@/lib/import/warnings";

export function WarningList({ warnings }: { warnings: ImportWarning[] }) {
  return (
    <InfoCard
      rows={summarizeWarnings(warnings).map(({ title, examples }) => ({
        icon: "info-outline",
        title,
        subtitle: examples,
      }))}
    />
  );
}
