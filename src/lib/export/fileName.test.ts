import { getExportFileName } from "./fileName";

test.each([
  ["Friends & family", "Friends-family.csv"],
  ["../2024/25", "2024-25.csv"],
  ["가족", "가족.csv"],
  ["❤️", "Network.csv"],
])("the network %s is exported as %s", (networkName, expectedName) => {
  expect(getExportFileName(networkName)).toBe(expectedName);
});
