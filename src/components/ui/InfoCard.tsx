import type { IconName } from "@/types/icons";

import { Card } from "./Card";
import { CardRow } from "./CardRow";
import { Icon } from "./Icon";

interface InfoRow {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** A card of explanatory rows without actions. Each `title` must be unique. */
export function InfoCard({ rows }: { rows: readonly InfoRow[] }) {
  return (
    <Card>
      {rows.map(({ icon, title, subtitle }) => (
        <CardRow
          key={title}
          leading={<Icon name={icon} size={20} color="textSecondary" />}
          title={title}
          subtitle={subtitle}
        />
      ))}
    </Card>
  );
}
