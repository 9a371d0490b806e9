import { useAppSelector } from "@/hooks/useStore";
import type { Path } from "@/lib/analysis/findPaths";
import { describeMissingPath, describePath } from "@/lib/kinship/describePath";
import { selectHighlightedPath, selectPathOptions } from "@/redux/selectors/graphViewSelectors";
import { selectShortNames } from "@/redux/selectors/personSelectors";
import type { Person } from "@/types/entities";

import { HighlightHeader } from "./HighlightHeader";
import { HighlightOptions } from "./HighlightOptions";
import { PathSteps } from "./PathSteps";

const PATH_LABELS: Record<Path["kind"], string> = {
  kinship: "By role",
  strongest: "Strongest",
  shortest: "Shortest",
};

interface PathDetailsProps {
  networkId: string;
  source: Person;
  target: Person;
  onPersonPress: (personId: string) => void;
}

export function PathDetails({ networkId, source, target, onPersonPress }: PathDetailsProps) {
  const paths = useAppSelector((state) => selectPathOptions(state, networkId));
  const currentPath = useAppSelector((state) => selectHighlightedPath(state, networkId));
  const shortNames = useAppSelector((state) => selectShortNames(state, networkId));
  const subjects = { source, target, shortNames };

  if (!currentPath) {
    return (
      <HighlightHeader
        networkId={networkId}
        title={describeMissingPath(subjects)}
        subtitle="No connections lead from one to the other."
      />
    );
  }
  const hasOptions = paths.length > 1;
  const isOnlyCheapestPath = !hasOptions && currentPath.kind !== "kinship";
  return (
    <>
      <HighlightHeader
        networkId={networkId}
        title={describePath(currentPath, subjects)}
        subtitle={isOnlyCheapestPath ? "Strongest and shortest path" : undefined}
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
