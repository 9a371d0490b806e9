import { useCallback, useState } from "react";

import { useBackgroundTask } from "@/hooks/useBackgroundTask";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import {
  computeInsights,
  includesDeletedPerson,
  type Insights,
} from "@/lib/analysis/computeInsights";
import { selectNetworkContent } from "@/redux/selectors/networkSelectors";
import { selectShortNames } from "@/redux/selectors/personSelectors";

/**
 * Computes the insights of a network, and again after each edit. The previous result stays available
 * meanwhile, unless it could offer an action on a person who has been deleted.
 */
export function useInsights(networkId: string): { insights?: Insights; progress: number } {
  const content = useFocusedSelector((state) => selectNetworkContent(state, networkId));
  const shortNames = useFocusedSelector((state) => selectShortNames(state, networkId));
  const [insights, setInsights] = useState<Insights>();
  const [progress, setProgress] = useState(0);

  const updateInsights = useCallback(
    async (signal: AbortSignal) =>
      setInsights(await computeInsights(content, shortNames, { signal, onProgress: setProgress })),
    [content, shortNames],
  );
  useBackgroundTask(updateInsights);

  const isStale = insights !== undefined && includesDeletedPerson(insights, content.people);
  return { insights: isStale ? undefined : insights, progress };
}
