import { formatDate } from "@/utils/dates";

export function describeLastBackup(lastBackupAt: string | undefined): string {
  return lastBackupAt ? `Last file made ${formatDate(lastBackupAt)}` : "No backup made yet";
}
