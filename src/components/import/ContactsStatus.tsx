import { ActivityIndicator } from "react-native";

import { Button } from "@/components/ui/Button";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useServices } from "@/context/ServicesContext";
import { useTheme } from "@/context/ThemeContext";
import type { ContactsState } from "@/hooks/import/useContactsPreview";

interface ContactsStatusProps {
  state: ContactsState;
  onRequestAccess: () => void;
  onExtendAccess: () => void;
  onRetry: () => void;
  onChooseFile: () => void;
  onCancel: () => void;
}

/** Says why there is no list of contacts, and what to do next. */
export function ContactsStatus({
  state,
  onRequestAccess,
  onExtendAccess,
  onRetry,
  onChooseFile,
  onCancel,
}: ContactsStatusProps) {
  const { links } = useServices();
  const { colors } = useTheme();
  const fileButton = (
    <Button label="Import from a file instead" variant="link" onPress={onChooseFile} />
  );

  switch (state.status) {
    case "loading":
      return (
        <StatusMessage
          icon={<ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />}
          title="Reading your contacts…"
          message="A large address book can take a few seconds."
        >
          <Button label="Cancel" variant="outline" onPress={onCancel} />
        </StatusMessage>
      );
    case "undetermined":
      return (
        <StatusMessage
          icon="contacts"
          title="Bring in people you know"
          message="Kithmap will ask to read your contacts. Only the people you tick are copied, and nothing leaves this phone."
        >
          <Button label="Continue" onPress={onRequestAccess} />
        </StatusMessage>
      );
    case "deniedOnce":
      return (
        <StatusMessage
          icon="lock-outline"
          title="No access to Contacts"
          message="To choose people from your address book, allow Kithmap to read it. Nothing leaves this phone."
        >
          <Button label="Allow access" onPress={onRequestAccess} />
          {fileButton}
        </StatusMessage>
      );
    case "denied":
      return (
        <StatusMessage
          icon="lock-outline"
          title="No access to Contacts"
          message="To choose people from your address book, allow Contacts for Kithmap in your phone's settings. Nothing leaves this phone."
        >
          <Button label="Open settings" onPress={links.openSystemSettings} />
          {fileButton}
        </StatusMessage>
      );
    case "failed":
      return (
        <StatusMessage
          icon="error-outline"
          tone="error"
          title="Couldn't read your contacts"
          message="The address book didn't respond. Wait a moment, then try again."
        >
          <Button label="Try again" onPress={onRetry} />
          {fileButton}
        </StatusMessage>
      );
    case "ready":
      return state.isLimited ? (
        <StatusMessage
          icon="contacts"
          title="No contacts allowed yet"
          message="Kithmap sees only the contacts that you allow."
        >
          <Button label="Choose contacts" onPress={onExtendAccess} />
        </StatusMessage>
      ) : (
        <StatusMessage
          icon="contacts"
          title="No contacts"
          message="The address book on this phone is empty."
        >
          <Button label="Import from a file" onPress={onChooseFile} />
        </StatusMessage>
      );
  }
}
