import { useState, type ReactElement, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { CardSection } from "@/components/ui/CardSection";
import { Text } from "@/components/ui/Text";
import { formatNumber } from "@/utils/counts";

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 25;

interface InsightSectionProps<Item> {
  title: string;
  items: Item[];
  emptyMessage: string;
  headerAction?: ReactNode;
  /** Returns an element with a key. */
  renderRow: (item: Item) => ReactElement;
}

/** A card that shows its first rows, and a further page on request. */
export function InsightSection<Item>({
  title,
  items,
  emptyMessage,
  headerAction,
  renderRow,
}: InsightSectionProps<Item>) {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  // A single remaining row needs no more space than the button that would reveal it.
  const visibleItems = items.length > rowLimit + 1 ? items.slice(0, rowLimit) : items;
  const hiddenCount = items.length - visibleItems.length;

  const collapseButton = rowLimit > INITIAL_ROW_COUNT && (
    <Button
      label="Show fewer"
      accessibilityLabel={`Show fewer: ${title}`}
      variant="link"
      size="small"
      onPress={() => setRowLimit(INITIAL_ROW_COUNT)}
    />
  );

  return (
    <CardSection title={title} headerAction={headerAction || collapseButton}>
      {items.length === 0 && (
        <Text variant="secondary" className="p-4">
          {emptyMessage}
        </Text>
      )}
      {visibleItems.map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          label={`Show more (${formatNumber(hiddenCount)})`}
          accessibilityLabel={`Show more (${formatNumber(hiddenCount)}): ${title}`}
          variant="link"
          size="small"
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </CardSection>
  );
}
