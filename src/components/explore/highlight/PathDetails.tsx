import { useAppSelector } from "@/hooks/useStore";
import { describePath, formatFirstNames } from "@/lib/analysis/descriptions";
import { selectHighlightedPath, selectPathOptions } from "@/redux/selectors/graphViewSelectors";
import type { Person } from "@/types/entities";

import { HighlightHeader } from "./HighlightHeader";
import { HighlightOptions } from "./HighlightOptions";
import { PathSteps } from "./PathSteps";

const PATH_LABELS = { strongest: "Strongest", shortest: "Shortest" };

interface PathDetailsProps {
  networkId: string;
  source: Person;
  target: Person;
  onPersonPress: (personId: string) => void;
}

export function PathDetails({ networkId, source, target, onPersonPress }: PathDetailsProps) {
  const paths = useAppSelector((state) => selectPathOptions(state, networkId));
  const currentPath = useAppSelector((state) => selectHighlightedPath(state, networkId));

  if (!currentPath) {
    return (
      <HighlightHeader
        networkId={networkId}
        title={`No path between ${formatFirstNames([source, target])}`}
        subtitle="Nobody in this network links them."
      />
    );
  }
  const hasOptions = paths.length > 1;
  return (
    <>
      <HighlightHeader
        networkId={networkId}
        title={describePath(source, target, currentPath.connections.length)}
        subtitle={hasOptions ? undefined : "Strongest and shortest path"}
      />
      {hasOptions && (
        <HighlightOptions
          networkId={networkId}
          accessibilityLabel="Path"
          options={paths.map((path, pathIndex) => ({
            label: PATH_LABELS[path.kind],
            isSelected: path === currentPath,
            highlight: { kind: "path", sourceId: source.id, targetId: target.id, pathIndex },
          }))}
        />
      )}
      <PathSteps networkId={networkId} path={currentPath} onPersonPress={onPersonPress} />
    </>
  );
}
