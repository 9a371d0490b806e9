export function createTestFileService() {
  return {
    pickFile: jest.fn(async () => undefined),
    shareFile: jest.fn(async () => {}),
    clearTemporaryFiles: jest.fn(async () => {}),
  };
}
