import { Button } from "@/components/ui/Button";
import { useLinkOpener } from "@/hooks/person/useLinkOpener";
import { createEmailUrl } from "@/lib/email/createEmailUrl";

import { DetailRow } from "./DetailRow";

const FAILURE_MESSAGE = "Couldn't start an email. Hold the address to copy it.";

export function EmailRow({ email }: { email: string }) {
  const openLink = useLinkOpener();
  const emailUrl = createEmailUrl(email);

  return (
    <DetailRow label="Email" value={email}>
      {emailUrl !== undefined && (
        <Button
          label="Email"
          variant="outline"
          size="small"
          onPress={() => openLink(emailUrl, FAILURE_MESSAGE)}
        />
      )}
    </DetailRow>
  );
}
