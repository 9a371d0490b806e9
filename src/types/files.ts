export interface PickedFile {
  name: string;
  byteCount: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Closes the file and deletes the picker's temporary copy. Never rejects. */
  releaseFile(): Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Produces the content by calling `writeChunk`, which throws when the disk is full. */
  writeContent(writeChunk: (chunk: Uint8Array) => void): Promise<void>;
}

export type FileDestination = "shareSheet" | "directory";

export interface FileService {
  /** Resolves to undefined when the user cancelled. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Lets the user choose several files. Resolves to none when the user cancelled. */
  pickFiles(): Promise<PickedFile[]>;
  /**
   * Writes a temporary file and shows the share sheet. It also resolves when the user cancels the
   * sheet. When `writeContent` rejects, it rejects with the same error and leaves no file.
   */
  shareFile(file: OutgoingFile): Promise<void>;
  /**
   * Writes a new file in a directory that the user chooses, and resolves once it has been read back
   * unchanged. Otherwise it leaves no file and rejects, with a CancellationError if the user chose
   * no directory.
   */
  saveFile(file: OutgoingFile): Promise<void>;
  /** Deletes the temporary files and cached images of earlier runs. Never rejects. */
  clearTemporaryFiles(): Promise<void>;
}
