import { useNavigation } from "@react-navigation/native";
import { ScrollView } from "react-native-gesture-handler";

import { Chip } from "@/components/ui/Chip";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { isFilterActive } from "@/lib/analysis/connectionFilter";
import { selectActiveHighlight, selectLegendTypes } from "@/redux/selectors/graphViewSelectors";
import { selectNetworkGroups } from "@/redux/selectors/groupSelectors";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";
import {
  selectConnectionFilter,
  toggleFilterType,
  toggleStrongOnly,
} from "@/redux/slices/graphViewSlice";
import type { NetworksScreenProps } from "@/types/routes";
import { formatCount } from "@/utils/counts";

import { FilterSummary } from "./FilterSummary";

/** In a smaller network without groups, the chip would only distract from adding people. */
const MIN_GROUPED_PERSON_COUNT = 6;

/** The legend of the canvas. Its chips also filter the connections, and lead to the groups. */
export function FilterChips({ networkId }: { networkId: string }) {
  const navigation = useNavigation<NetworksScreenProps<"Graph">["navigation"]>();
  const dispatch = useAppDispatch();
  const types = useAppSelector((state) => selectLegendTypes(state, networkId));
  const filter = useAppSelector((state) => selectConnectionFilter(state, networkId));
  // A path has no filter and its card names the types, so the canvas gets this space.
  const isShowingPath = useAppSelector(
    (state) => selectActiveHighlight(state, networkId)?.kind === "path",
  );
  const hasFilter = isFilterActive(filter);
  const groupCount = useAppSelector((state) => selectNetworkGroups(state, networkId).length);
  const hasGroupsChip = useAppSelector(
    (state) =>
      groupCount > 0 || selectNetworkPeople(state, networkId).length >= MIN_GROUPED_PERSON_COUNT,
  );
  const hasTypeChips = hasFilter || types.length > 0;
  if (!hasFilter && (isShowingPath || !(hasTypeChips || hasGroupsChip))) return null;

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
        {hasGroupsChip && (
          <Chip
            role="button"
            icon="workspaces"
            label={groupCount === 0 ? "Groups" : formatCount(groupCount, "group")}
            onPress={() => navigation.navigate("Groups", { networkId })}
          />
        )}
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
        {hasTypeChips && (
          <Chip
            role="checkbox"
            label="Strong only"
            isSelected={filter.isStrongOnly}
            onPress={() => dispatch(toggleStrongOnly(networkId))}
          />
        )}
      </ScrollView>
      {hasFilter && <FilterSummary networkId={networkId} />}
    </>
  );
}
