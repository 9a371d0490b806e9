import type { Settings } from "@/types/entities";

const MIN_REMINDER_PERSON_COUNT = 20;
const REMINDER_INTERVAL_MS = 30 * 24 * 60 * 60 * 1000;

/** `nowMs` is the current time in milliseconds since the epoch. */
export function isBackupReminderDue(
  personCount: number,
  settings: Settings,
  nowMs: number,
): boolean {
  // The absolute value keeps a timestamp from a wrongly set clock from ending the reminder.
  const isRecent = (timestamp: string | undefined) =>
    timestamp !== undefined && Math.abs(nowMs - Date.parse(timestamp)) < REMINDER_INTERVAL_MS;
  return (
    personCount >= MIN_REMINDER_PERSON_COUNT &&
    !settings.isBackupCurrent &&
    !isRecent(settings.lastBackupAt) &&
    !isRecent(settings.backupReminderDismissedAt)
  );
}
