import { Button } from "@/components/ui/Button";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import type { SuggestedPair } from "@/lib/analysis/suggestPairs";
import { selectShortNames } from "@/redux/selectors/personSelectors";
import type { Person, PersonPair } from "@/types/entities";
import { formatNameList } from "@/utils/nameList";

import { SuggestionRow } from "./SuggestionRow";

const MAX_MUTUAL_ITEM_COUNT = 2;

interface SuggestedPairRowProps extends SuggestedPair {
  onConnect: (pair: PersonPair) => void;
}

export function SuggestedPairRow({ people, mutualPeople, onConnect }: SuggestedPairRowProps) {
  const [personA, personB] = people;
  const shortNames = useFocusedSelector((state) => selectShortNames(state, personA.networkId));
  const getShortName = ({ id, name }: Person) => shortNames.get(id) ?? name;
  return (
    <SuggestionRow
      people={people}
      title={formatNameList(people.map(getShortName))}
      reason={`Both know ${formatNameList(mutualPeople.map(getShortName), MAX_MUTUAL_ITEM_COUNT)}`}
    >
      <Button
        label="Connect"
        accessibilityLabel={`Connect ${personA.name} and ${personB.name}`}
        variant="outline"
        size="small"
        onPress={() => onConnect({ aId: personA.id, bId: personB.id })}
      />
    </SuggestionRow>
  );
}
