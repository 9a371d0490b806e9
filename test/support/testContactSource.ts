export function createTestContactSource() {
  return {
    getPermission: jest.fn(async () => "granted"),
    requestPermission: jest.fn(async () => "granted"),
    presentAccessPicker: jest.fn(async () => {}),
    listContacts: jest.fn(async () => []),
    getImageUri: jest.fn(async () => undefined),
  };
}
