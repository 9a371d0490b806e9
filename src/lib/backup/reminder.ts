import type { Settings } from "@/types/entities";

const MIN_REMINDER_PERSON_COUNT = 20;

export function isBackupReminderDue(personCount: number, settings: Settings): boolean {
  return (
    personCount >= MIN_REMINDER_PERSON_COUNT &&
    settings.lastBackupAt === undefined &&
    !settings.isBackupReminderDismissed
  );
}
