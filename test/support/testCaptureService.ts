export const CAPTURED_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

export function createTestCaptureService() {
  return {
    captureView: jest.fn(async () => ({
      uri: "file:///cache/capture.png",
      readBytes: async () => CAPTURED_BYTES,
      releaseImage: jest.fn(),
    })),
  };
}
