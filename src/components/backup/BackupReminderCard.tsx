// PLACEHOLDER
export function BackupReminderCard(_props: { onBackUp: () => void }) {
  return null;
}
