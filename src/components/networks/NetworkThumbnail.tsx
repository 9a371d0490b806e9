import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { createThumbnail, THUMBNAIL_SIZE } from "@/lib/graph/thumbnail";
import { getVisibleColor } from "@/lib/theme/visibleColor";
import { selectNetworkConnections } from "@/redux/selectors/connectionSelectors";
import { selectNetworkPeople, selectPeopleById } from "@/redux/selectors/personSelectors";
import { selectRelationshipTypesById } from "@/redux/selectors/relationshipTypeSelectors";

/** Below this window width, at a font scale of 1, the row's text needs the thumbnail's space. */
const MIN_WINDOW_WIDTH = 290;

export function NetworkThumbnail({ networkId }: { networkId: string }) {
  const { colors, colorScheme } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const people = useFocusedSelector((state) => selectNetworkPeople(state, networkId));
  const connections = useFocusedSelector((state) => selectNetworkConnections(state, networkId));
  const peopleById = useFocusedSelector((state) => selectPeopleById(state, networkId));
  const typesById = useFocusedSelector(selectRelationshipTypesById);
  const { dotPath, dotDiameter, linePaths } = useMemo(
    () => createThumbnail(people, connections, peopleById),
    [people, connections, peopleById],
  );
  if (people.length === 0 || width / fontScale < MIN_WINDOW_WIDTH) return null;

  return (
    <Svg {...THUMBNAIL_SIZE}>
      {linePaths.map(({ typeId, path }) => (
        <Path
          key={typeId}
          d={path}
          fill="none"
          stroke={getVisibleColor(typesById[typeId].colorHex, colorScheme)}
          strokeWidth={dotDiameter / 4}
        />
      ))}
      <Path
        d={dotPath}
        fill="none"
        stroke={colors.textLabel}
        strokeWidth={dotDiameter}
        strokeLinecap="round"
      />
    </Svg>
  );
}
