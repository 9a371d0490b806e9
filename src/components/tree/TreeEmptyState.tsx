import { useNavigation } from "@react-navigation/native";

import { AddPeopleMessage } from "@/components/explore/AddPeopleMessage";
import { Button } from "@/components/ui/Button";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useAppSelector } from "@/hooks/useStore";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";
import type { Person } from "@/types/entities";
import type { NetworksScreenProps } from "@/types/routes";
import type { TreeKind } from "@/types/tree";
import { formatInlineName } from "@/utils/nameList";

const TEXTS: Record<TreeKind, { title: string; roles: string }> = {
  family: { title: "No family tree yet", roles: "a parent, partner, child or sibling" },
  work: { title: "No reporting lines yet", roles: "a manager or a direct report" },
};

interface TreeEmptyStateProps {
  networkId: string;
  kind: TreeKind;
  /** The person around whom the tree would be drawn. */
  person: Person | undefined;
}

export function TreeEmptyState({ networkId, kind, person }: TreeEmptyStateProps) {
  const navigation = useNavigation<NetworksScreenProps<"Tree">["navigation"]>();
  const hasPeople = useAppSelector((state) => selectNetworkPeople(state, networkId).length > 0);
  const { title, roles } = TEXTS[kind];

  if (!hasPeople) {
    return (
      <AddPeopleMessage
        networkId={networkId}
        title={title}
        message={`Add a person, then give them ${roles}.`}
      />
    );
  }
  if (!person) {
    return (
      <StatusMessage
        icon="account-tree"
        title={title}
        message={`Add ${roles} in someone's profile.`}
      >
        <Button
          label="Choose a person"
          onPress={() => navigation.navigate("People", { networkId })}
        />
      </StatusMessage>
    );
  }
  const owner = person.isMe ? "your" : `${formatInlineName(person.name)}'s`;
  return (
    <StatusMessage icon="account-tree" title={title} message={`Add ${roles} in ${owner} profile.`}>
      <Button
        label="Open profile"
        onPress={() => navigation.navigate("Profile", { networkId, personId: person.id })}
      />
    </StatusMessage>
  );
}
