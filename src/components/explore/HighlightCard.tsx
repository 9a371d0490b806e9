import { View } from "react-native";

import { usePersonDescription } from "@/hooks/person/usePersonDescription";
import { useAppSelector } from "@/hooks/useStore";
import { selectActiveHighlight } from "@/redux/selectors/graphViewSelectors";
import { selectPeopleById } from "@/redux/selectors/personSelectors";
import type { GraphHighlight } from "@/types/graphView";

import { FocusDetails } from "./highlight/FocusDetails";
import { GroupDetails } from "./highlight/GroupDetails";
import { HighlightHeader, type ProfileLink } from "./highlight/HighlightHeader";
import { PathDetails } from "./highlight/PathDetails";
import { SuggestionDetails } from "./highlight/SuggestionDetails";

interface HighlightCardProps {
  networkId: string;
  onPersonPress: (personId: string) => void;
}

function LocatedPersonDetails({ profileLink }: { profileLink: ProfileLink }) {
  const { person } = profileLink;
  const description = usePersonDescription(person);
  return (
    <HighlightHeader
      networkId={person.networkId}
      title={person.name}
      subtitle={description}
      profileLink={profileLink}
    />
  );
}

function HighlightDetails({
  networkId,
  highlight,
  onPersonPress,
}: HighlightCardProps & { highlight: GraphHighlight }) {
  const peopleById = useAppSelector((state) => selectPeopleById(state, networkId));

  function createProfileLink(personId: string): ProfileLink {
    return { person: peopleById[personId], onPress: onPersonPress };
  }

  switch (highlight.kind) {
    case "person":
      return <LocatedPersonDetails profileLink={createProfileLink(highlight.personId)} />;
    case "focus":
      return (
        <FocusDetails
          networkId={networkId}
          profileLink={createProfileLink(highlight.personId)}
          stepCount={highlight.stepCount}
        />
      );
    case "path":
      return (
        <PathDetails
          networkId={networkId}
          source={peopleById[highlight.sourceId]}
          target={peopleById[highlight.targetId]}
          onPersonPress={onPersonPress}
        />
      );
    case "group":
      return <GroupDetails networkId={networkId} groupId={highlight.groupId} />;
    case "people":
      return (
        <SuggestionDetails
          networkId={networkId}
          personIds={highlight.personIds}
          title={highlight.title}
        />
      );
  }
}

/** Describes the active highlight of the Graph, and renders nothing when there is none. */
export function HighlightCard(props: HighlightCardProps) {
  const highlight = useAppSelector((state) => selectActiveHighlight(state, props.networkId));
  if (!highlight) return null;
  return (
    <View className="gap-0.5 overflow-hidden rounded-2xl border border-divider bg-inputBackground py-2">
      <HighlightDetails highlight={highlight} {...props} />
    </View>
  );
}
