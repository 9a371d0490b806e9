import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { Icon } from "@/components/ui/Icon";
import { summarizeWarnings, type ImportWarning } from "@/lib/import/warnings";

export function WarningList({ warnings }: { warnings: ImportWarning[] }) {
  return (
    <Card>
      {summarizeWarnings(warnings).map(({ title, examples }) => (
        <CardRow
          key={title}
          leading={<Icon name="info-outline" size={20} color="textSecondary" />}
          title={title}
          subtitle={examples}
        />
      ))}
    </Card>
  );
}
