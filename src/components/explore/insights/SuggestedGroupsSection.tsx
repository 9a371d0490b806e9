import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { useGraphHighlight } from "@/hooks/explore/useGraphHighlight";
import { useTapGuard } from "@/hooks/useTapGuard";
import type { SuggestedGroup } from "@/lib/analysis/suggestGroups";
import { formatPersonCount, joinCounts } from "@/utils/counts";

import { InsightSection } from "./InsightSection";
import { SuggestionRow } from "./SuggestionRow";

const REASONS: Record<SuggestedGroup["source"], string> = {
  workplace: "Same workplace",
  address: "Same address",
  connections: "Closely connected",
};

interface SuggestedGroupsSectionProps {
  networkId: string;
  suggestions: SuggestedGroup[];
  hasGroups: boolean;
  onSave: (suggestions: SuggestedGroup[]) => void;
  /** Offers Auto Layout below the suggestions. */
  onArrange?: () => void;
}

export function SuggestedGroupsSection({
  networkId,
  suggestions,
  hasGroups,
  onSave,
  onArrange,
}: SuggestedGroupsSectionProps) {
  const openHighlight = useGraphHighlight(networkId);
  // A saved row disappears, which moves the next button under the finger.
  const guardTap = useTapGuard();

  function highlightMembers({ source, name, members }: SuggestedGroup) {
    // Without a title, the card shows the current name of the first member.
    const title = source === "workplace" ? name : undefined;
    openHighlight({ kind: "people", personIds: members.map(({ id }) => id), title });
  }

  const saveAllButton = suggestions.length > 1 && (
    <Button
      label="Save all"
      accessibilityLabel={`Save all ${suggestions.length} groups`}
      size="small"
      onPress={() => guardTap(() => onSave(suggestions))}
    />
  );

  return (
    <>
      <InsightSection
        title="Suggested groups"
        headerAction={saveAllButton}
        items={suggestions}
        emptyMessage={
          hasGroups
            ? "No more groups to suggest."
            : "Groups appear here when people share a workplace or an address, or know each other."
        }
        renderRow={(suggestion) => (
          <SuggestionRow
            key={suggestion.name}
            people={suggestion.members}
            title={suggestion.name}
            reason={joinCounts(
              formatPersonCount(suggestion.members.length),
              REASONS[suggestion.source],
            )}
            onPress={() => guardTap(() => highlightMembers(suggestion))}
          >
            <Button
              label="Save"
              accessibilityLabel={`Save ${suggestion.name}`}
              variant="outline"
              size="small"
              onPress={() => guardTap(() => onSave([suggestion]))}
            />
          </SuggestionRow>
        )}
      />
      {onArrange && (
        <Card>
          <CardRow
            leading={null}
            title="See them on the graph"
            subtitle="Auto Layout brings each group together."
            trailing={<Button label="Arrange" size="small" onPress={() => guardTap(onArrange)} />}
          />
        </Card>
      )}
    </>
  );
}
