import { DamagedDatabaseError } from "@/types/repository";

import { classifyStorageError } from "./storageErrors";

test.each([
  ["Error code 13: database or disk is full", "full"],
  ["java.io.IOException: write failed: ENOSPC (No space left on device)", "full"],
  ["You can’t save the file “1.jpg” because the volume “User” is out of space.", "full"],
  ["The file “1.jpg” couldn’t be saved because there isn’t enough space.", "full"],
  ["Error code 5: database is locked", "other"],
  ["Could not decode the image", "other"],
])("the error %p is classified as %s", (message, expectedKind) => {
  expect(classifyStorageError(new Error(message))).toBe(expectedKind);
});

test("a DamagedDatabaseError is classified as damaged", () => {
  expect(classifyStorageError(new DamagedDatabaseError("file is not a database"))).toBe("damaged");
});
