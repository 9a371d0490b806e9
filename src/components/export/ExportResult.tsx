import { Button } from "@/components/ui/Button";
import { StatusMessage } from "@/components/ui/StatusMessage";

// The share sheet does not report whether the user saved the file, so no text claims that.
export function ExportResult({ fileName, onRepeat }: { fileName: string; onRepeat: () => void }) {
  return (
    <StatusMessage
      icon="check"
      tone="success"
      title="File made"
      message={`Check that ${fileName} arrived where you saved or sent it.`}
    >
      <Button label="Export again" variant="link" onPress={onRepeat} />
    </StatusMessage>
  );
}
