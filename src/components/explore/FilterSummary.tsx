import { Pressable, View } from "react-native";

import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectNetworkConnections } from "@/redux/selectors/connectionSelectors";
import { selectVisibleConnections } from "@/redux/selectors/graphViewSelectors";
import { clearConnectionFilter } from "@/redux/slices/graphViewSlice";
import { formatConnectionCount, formatNumber } from "@/utils/counts";

/** Shows that a filter is on, even when its chips are scrolled out of view. A press clears it. */
export function FilterSummary({ networkId }: { networkId: string }) {
  const dispatch = useAppDispatch();
  const visibleCount = useAppSelector((state) => selectVisibleConnections(state, networkId).length);
  const totalCount = useAppSelector((state) => selectNetworkConnections(state, networkId).length);
  const countText = `${formatNumber(visibleCount)} of ${formatConnectionCount(totalCount)}`;
  useAnnouncement(`Showing ${countText}`);

  return (
    <Pressable
      role="button"
      aria-label={`${countText}, Clear filter`}
      className="mx-4 min-h-11 self-start active:opacity-70"
      onPress={() => dispatch(clearConnectionFilter(networkId))}
    >
      <View className="mt-0.5 flex-row items-center gap-3 rounded-full border border-divider bg-inputBackground px-3.5 py-1.5">
        <Text
          variant="secondary"
          className="shrink"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        >
          {countText}
        </Text>
        <Text variant="label" className="text-accent" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
          Clear filter
        </Text>
      </View>
    </Pressable>
  );
}
