import { View } from "react-native";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { StatusMessage } from "./StatusMessage";
import { Text } from "./Text";

export const STORAGE_FULL_MESSAGE =
  "Your phone's storage may be full. Free up some space, then try again.";

export interface ErrorText {
  title: string;
  message: string;
}

interface FailureMessageProps extends ErrorText {
  actionLabel: string;
  onAction: () => void;
}

export function FailureMessage({ title, message, actionLabel, onAction }: FailureMessageProps) {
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
