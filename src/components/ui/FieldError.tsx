import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Icon } from "./Icon";
import { Text } from "./Text";

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="error-outline" size={16} color="danger" />
      <Text role="alert" variant="secondary" className="flex-1 text-danger">
        {message}
      </Text>
    </View>
  );
}
