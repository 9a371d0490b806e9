import { Button } from "@/components/ui/Button";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useAnnouncement } from "@/hooks/useAnnouncement";

// The share sheet does not report whether the user saved the file, so no text claims that.
const TITLE = "File made";

export function ExportResult({ fileName, onRepeat }: { fileName: string; onRepeat: () => void }) {
  useAnnouncement(TITLE);
  return (
    <StatusMessage
      icon="check"
      tone="success"
      title={TITLE}
      message={`Check that ${fileName} arrived where you saved or sent it.`}
    >
      <Button label="Export again" variant="link" onPress={onRepeat} />
    </StatusMessage>
  );
}
