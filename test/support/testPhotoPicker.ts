export function createTestPhotoPicker() {
  const cancelledPick = { status: "picked", imageUris: [] };
  return {
    pickFromLibrary: jest.fn(async () => cancelledPick),
    takePhoto: jest.fn(async () => cancelledPick),
    getPendingImageUris: jest.fn(async () => []),
  };
}
