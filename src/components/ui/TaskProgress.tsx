import type { IconName } from "@/types/icons";

import { Button } from "./Button";
import { ProgressBar } from "./ProgressBar";
import { StatusMessage } from "./StatusMessage";

interface TaskProgressProps {
  icon: IconName;
  title: string;
  fraction: number;
  onCancel: () => void;
}

/** Fills its parent while a task of useTask runs. */
export function TaskProgress({ icon, title, fraction, onCancel }: TaskProgressProps) {
  return (
    <StatusMessage icon={icon} title={title} message="Keep Kithmap open until this finishes.">
      <ProgressBar label={title} fraction={fraction} />
      <Button label="Cancel" variant="outline" className="mt-4" onPress={onCancel} />
    </StatusMessage>
  );
}
