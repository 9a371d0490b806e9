import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useLinkOpener } from "@/hooks/person/useLinkOpener";
import { createPhoneLinks } from "@/lib/phone/createPhoneLinks";

import { DetailRow } from "./DetailRow";

const CALL_FAILURE_MESSAGE = "Couldn't start a call. Hold the number to copy it.";
const SMS_FAILURE_MESSAGE = "Couldn't start a message. Hold the number to copy it.";

export function PhoneRow({ phone }: { phone: string }) {
  const openLink = useLinkOpener();
  const phoneLinks = createPhoneLinks(phone);

  return (
    <DetailRow label="Phone" value={phone}>
      {phoneLinks && (
        <View className="flex-row gap-2">
          <Button
            label="Call"
            icon="call"
            size="small"
            onPress={() => openLink(phoneLinks.callUrl, CALL_FAILURE_MESSAGE)}
          />
          <Button
            label="Message"
            variant="outline"
            size="small"
            onPress={() => openLink(phoneLinks.messageUrl, SMS_FAILURE_MESSAGE)}
          />
        </View>
      )}
    </DetailRow>
  );
}
