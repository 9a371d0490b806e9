import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { StatusMessage } from "@/components/ui/StatusMessage";

interface FatalErrorProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FatalError({ title, message, onRetry }: FatalErrorProps) {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <StatusMessage icon="error-outline" tone="error" title={title} message={message}>
        <Button label="Retry" icon="refresh" onPress={onRetry} />
      </StatusMessage>
    </SafeAreaView>
  );
}
