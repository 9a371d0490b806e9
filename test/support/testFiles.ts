/** Returns a PickedFile whose content is a string or bytes. */
export function buildPickedFile(name, content) {
  const bytes = Uint8Array.from(Buffer.from(content));
  return {
    name,
    byteCount: bytes.length,
    readBytes: jest.fn(async (offset, length) => bytes.slice(offset, offset + length)),
    releaseFile: jest.fn(async () => {}),
  };
}

/** Returns an array that receives the name, MIME type and bytes of each shared or saved file. */
export function recordSharedFiles(services) {
  const sharedFiles = [];
  async function recordFile({ name, mimeType, writeContent }) {
    const chunks = [];
    await writeContent((chunk) => chunks.push(Buffer.from(chunk)));
    sharedFiles.push({ name, mimeType, bytes: Uint8Array.from(Buffer.concat(chunks)) });
  }
  services.files.shareFile.mockImplementation(recordFile);
  services.files.saveFile.mockImplementation(recordFile);
  return sharedFiles;
}
