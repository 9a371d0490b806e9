import { formatDate } from "@/utils/dates";

export function describeLastBackup(lastBackupAt: string | undefined): string {
  return lastBackupAt ? `Last backup ${formatDate(lastBackupAt)}` : "No backup made yet";
}
