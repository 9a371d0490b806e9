import { isFilterActive } from "@/lib/analysis/connectionFilter";
import { describeSubset } from "@/lib/picture/describeSubset";
import { extractSubset } from "@/lib/picture/extractSubset";

import { createAppSelector } from "./createAppSelector";
import { selectActiveHighlight, selectGraphEmphasis } from "./graphViewSelectors";
import { selectNetworkContent } from "./networkSelectors";
import { selectRelationshipTypesById } from "./relationshipTypeSelectors";
import { selectConnectionFilter } from "../slices/graphViewSlice";

/** The part of a network that the Graph highlights or filters. Undefined if it shows everyone. */
export const selectPictureSubset = createAppSelector(
  [
    selectNetworkContent,
    selectActiveHighlight,
    selectGraphEmphasis,
    selectConnectionFilter,
    selectRelationshipTypesById,
  ],
  (networkContent, highlight, emphasis, filter, typesById) => {
    const isHighlight = emphasis?.subgraph !== undefined;
    if (!isHighlight && !isFilterActive(filter)) return undefined;
    const content = extractSubset(networkContent, emphasis, filter);
    return {
      isHighlight,
      content,
      selectedPersonIds: isHighlight ? emphasis.selectedPersonIds : [],
      description: describeSubset(content, highlight, filter, typesById),
    };
  },
);
