export function createTestFileService() {
  return {
    pickFile: jest.fn(async () => undefined),
    pickFiles: jest.fn(async () => []),
    shareFile: jest.fn(async () => {}),
    saveFile: jest.fn(async () => {}),
    clearTemporaryFiles: jest.fn(async () => {}),
  };
}
