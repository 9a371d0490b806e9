import { ScrollView } from "react-native-gesture-handler";

import { Chip } from "@/components/ui/Chip";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { isFilterActive } from "@/lib/analysis/connectionFilter";
import { selectActiveHighlight, selectLegendTypes } from "@/redux/selectors/graphViewSelectors";
import {
  selectConnectionFilter,
  toggleFilterType,
  toggleStrongOnly,
} from "@/redux/slices/graphViewSlice";

import { FilterSummary } from "./FilterSummary";

/** The legend of the canvas. Its chips also filter the connections. */
export function FilterChips({ networkId }: { networkId: string }) {
  const dispatch = useAppDispatch();
  const types = useAppSelector((state) => selectLegendTypes(state, networkId));
  const filter = useAppSelector((state) => selectConnectionFilter(state, networkId));
  // A path has no filter and its card names the types, so the canvas gets this space.
  const isShowingPath = useAppSelector(
    (state) => selectActiveHighlight(state, networkId)?.kind === "path",
  );
  const hasFilter = isFilterActive(filter);
  if (!hasFilter && (types.length === 0 || isShowingPath)) return null;

  return (
    <>
      {/* On Android, the canvas's gestures receive touches through React Native's ScrollView. */}
      <ScrollView
        horizontal
        style={{ flexGrow: 0 }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
      >
        {types.map((type) => (
          <Chip
            key={type.id}
            role="checkbox"
            label={type.name}
            dotColor={type.colorHex}
            isSelected={filter.typeIds.includes(type.id)}
            onPress={() => dispatch(toggleFilterType({ networkId, typeId: type.id }))}
          />
        ))}
        <Chip
          role="checkbox"
          label="Strong only"
          isSelected={filter.isStrongOnly}
          onPress={() => dispatch(toggleStrongOnly(networkId))}
        />
      </ScrollView>
      {hasFilter && <FilterSummary networkId={networkId} />}
    </>
  );
}
