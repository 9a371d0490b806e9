import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { IconDisc } from "@/components/ui/IconDisc";
import { useGraphHighlight } from "@/hooks/explore/useGraphHighlight";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { describeMissingPath, describeRelationship } from "@/lib/kinship/describePath";
import { findRelationship } from "@/lib/kinship/findRelationship";
import { selectConnectionsByPersonId } from "@/redux/selectors/connectionSelectors";
import { selectMe, selectNetworkPeople } from "@/redux/selectors/personSelectors";
import type { Person } from "@/types/entities";
import type { IconName } from "@/types/icons";
import type { NetworksScreenProps } from "@/types/routes";

interface MessageCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress?: () => void;
}

function MessageCard({ icon, ...rowProps }: MessageCardProps) {
  return (
    <Card>
      <CardRow leading={<IconDisc icon={icon} />} {...rowProps} />
    </Card>
  );
}

function PathCard({ me, person }: { me: Person; person: Person }) {
  const { networkId } = person;
  const openHighlight = useGraphHighlight(networkId);
  const index = useFocusedSelector((state) => selectConnectionsByPersonId(state, networkId));
  const people = useFocusedSelector((state) => selectNetworkPeople(state, networkId));
  const { path, subjects } = useMemo(
    () => findRelationship(index, people, me, person),
    [index, people, me, person],
  );

  if (!path) {
    return (
      <MessageCard
        icon="link-off"
        title={describeMissingPath(subjects)}
        subtitle="Connect them to someone you know."
      />
    );
  }
  return (
    <MessageCard
      icon={path.kind === "kinship" ? "account-tree" : "route"}
      {...describeRelationship(path, subjects)}
      onPress={() =>
        openHighlight({ kind: "path", sourceId: me.id, targetId: person.id, pathIndex: 0 })
      }
    />
  );
}

/** Says how `person` relates to the owner of the phone. A tap shows that path on the Graph. */
export function RelationshipCard({ person }: { person: Person }) {
  const navigation = useNavigation<NetworksScreenProps<"Profile">["navigation"]>();
  const { id: personId, networkId } = person;
  const me = useFocusedSelector((state) => selectMe(state, networkId));
  const hasConnections = useFocusedSelector((state) =>
    selectConnectionsByPersonId(state, networkId).has(personId),
  );

  if (me?.id === personId) {
    return (
      <MessageCard
        icon="person"
        title="This is you"
        subtitle="Other profiles say how you are linked."
      />
    );
  }
  if (me) return <PathCard me={me} person={person} />;
  if (!hasConnections) return null;
  return (
    <MessageCard
      icon="person-search"
      title="How do you know them?"
      subtitle="To see, open your own profile and choose “This is me” in its menu."
      onPress={() => navigation.navigate("People", { networkId })}
    />
  );
}
