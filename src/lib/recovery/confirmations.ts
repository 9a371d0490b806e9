import { countContents } from "@/lib/backup/contents";
import type { Backup } from "@/lib/backup/readBackup";
import type { Dataset } from "@/types/entities";
import type { Confirmation } from "@/types/services";
import { formatCount } from "@/utils/counts";
import { formatDate } from "@/utils/dates";

export function formatDatasetSize(dataset: Dataset): string {
  const { networkCount, personCount } = countContents(dataset);
  return `${formatCount(networkCount, "network")} and ${formatCount(personCount, "person", "people")}`;
}

export function createRepairConfirmation(dataset: Dataset): Confirmation {
  return {
    title: "Repair your data?",
    message: `Kithmap keeps the ${formatDatasetSize(dataset)} that it can read, with their photos. Anything that it can't read is deleted for good.`,
    confirmLabel: "Repair",
    cancelLabel: "Cancel",
  };
}

export function createRestoreConfirmation({ createdAt, dataset }: Backup): Confirmation {
  return {
    title: "Replace everything with this backup?",
    message: `It was made ${formatDate(createdAt)} and has ${formatDatasetSize(dataset)}. The networks and photos that are in Kithmap now are deleted for good.`,
    confirmLabel: "Replace",
    cancelLabel: "Cancel",
  };
}

export const START_AGAIN_CONFIRMATION: Confirmation = {
  title: "Delete everything and start again?",
  message:
    "Every network, person and photo in Kithmap is deleted for good. Your backup files stay as they are.",
  confirmLabel: "Delete everything",
  cancelLabel: "Cancel",
};
