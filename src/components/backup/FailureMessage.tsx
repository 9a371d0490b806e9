import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import type { ErrorText } from "./errorTexts";

interface FailureMessageProps extends ErrorText {
  actionLabel: string;
  onAction: () => void;
}

export function FailureMessage({ title, message, actionLabel, onAction }: FailureMessageProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <StatusMessage icon="error-outline" tone="error" title={title} message={message}>
      <Button label={actionLabel} onPress={onAction} />
      <View className="mt-3 flex-row items-center gap-1.5">
        <Icon name="verified-user" size={16} color="success" />
        <Text variant="caption" className="shrink">
          Nothing in Kithmap has changed.
        </Text>
      </View>
    </StatusMessage>
  );
}
