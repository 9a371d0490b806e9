import { abbreviateText } from "@/utils/graphemes";
import { isolateDirection } from "@/utils/textDirection";

const MAX_NAME_LENGTH = 24;

/** Returns the name of a person or a group as the description of a history step includes it. */
export function formatStepName({ name }: { name: string }): string {
  return isolateDirection(abbreviateText(name, MAX_NAME_LENGTH));
}
