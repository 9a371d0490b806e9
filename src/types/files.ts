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

export interface FileService {
  /** Resolves to undefined when the user cancelled. */
  pickFile(): Promise<PickedFile | undefined>;
  /**
   * Writes a temporary file and shows the share sheet. It also resolves when the user cancels the
   * sheet. When `writeContent` rejects, it rejects with the same error and leaves no file.
   */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Deletes the temporary files and cached images of earlier runs. Never rejects. */
  clearTemporaryFiles(): Promise<void>;
}
