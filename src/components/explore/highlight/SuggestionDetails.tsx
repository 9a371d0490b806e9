import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useAppSelector } from "@/hooks/useStore";
import { selectShortNames } from "@/redux/selectors/personSelectors";
import type { NetworksScreenProps } from "@/types/routes";
import { formatPersonCount } from "@/utils/counts";

import { HighlightHeader } from "./HighlightHeader";
import { HighlightListButton } from "./HighlightListButton";

interface SuggestionDetailsProps {
  networkId: string;
  personIds: string[];
  title?: string;
}

export function SuggestionDetails({ networkId, personIds, title }: SuggestionDetailsProps) {
  const navigation = useNavigation<NetworksScreenProps<"Graph">["navigation"]>();
  const heading = useAppSelector(
    (state) => title ?? `Around ${selectShortNames(state, networkId).get(personIds[0])}`,
  );

  return (
    <>
      <HighlightHeader
        networkId={networkId}
        title={heading}
        subtitle={`A suggested group of ${formatPersonCount(personIds.length)}`}
      />
      <View className="flex-row flex-wrap gap-x-2 px-4">
        <HighlightListButton networkId={networkId} label="Members" title={heading} />
        <Button
          label="Save as a group"
          variant="outline"
          size="small"
          onPress={() =>
            navigation.navigate("GroupEditor", { networkId, personIds, name: heading })
          }
        />
      </View>
    </>
  );
}
