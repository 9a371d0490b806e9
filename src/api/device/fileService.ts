import type { FileService } from "@/types/files";

import { saveFile, shareFile } from "./fileDelivery";
import { pickFile, pickFiles } from "./filePicking";
import { clearTemporaryFiles } from "./temporaryFiles";

export const fileService: FileService = {
  pickFile,
  pickFiles,
  shareFile,
  saveFile,
  clearTemporaryFiles,
};
