import { Button } from "@/components/ui/Button";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { FileDestination } from "@/types/files";

interface ExportResultProps {
  fileName: string;
  destination: FileDestination;
  onRestart: () => void;
}

// The share sheet does not report whether the user saved the file, so its text does not claim that.
export function ExportResult({ fileName, destination, onRestart }: ExportResultProps) {
  const text =
    destination === "directory"
      ? { title: "File saved", message: "It's in the folder that you chose." }
      : { title: "File made", message: `Check that ${fileName} arrived where you sent it.` };
  return (
    <StatusMessage icon="check" tone="success" {...text}>
      <Button label="Export again" variant="link" onPress={onRestart} />
    </StatusMessage>
  );
}
