import { useAppSelector } from "@/hooks/useStore";
import { selectShortNames } from "@/redux/selectors/personSelectors";
import type { Person } from "@/types/entities";
import { formatPersonCount } from "@/utils/counts";
import { isolateDirection } from "@/utils/textDirection";

/** More names than this would not fit on one line. */
const MAX_NAME_COUNT = 8;

/** Returns a line such as "24 people · Ana, Ben, Cleo", whose end the caller truncates. */
export function useMemberSummary(networkId: string, members: Person[]): string {
  const shortNames = useAppSelector((state) => selectShortNames(state, networkId));
  if (members.length === 0) return "Nobody yet";
  const names = members
    .slice(0, MAX_NAME_COUNT)
    .map(({ id, name }) => isolateDirection(shortNames.get(id) ?? name));
  const ellipsis = members.length > MAX_NAME_COUNT ? "…" : "";
  return `${formatPersonCount(members.length)} · ${names.join(", ")}${ellipsis}`;
}
