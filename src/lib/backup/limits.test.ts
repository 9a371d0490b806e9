import { createLimitChecker } from "./limits";

test.each([
  ["entryCount", 60_000, 1],
  ["totalByteCount", 4000, 1e6],
])("the first entry beyond the limit of %s is refused", (limitName, entryCount, entryByteCount) => {
  const checkEntryLimits = createLimitChecker();
  for (let index = 0; index < entryCount; index++) checkEntryLimits(entryByteCount);

  expect(() => checkEntryLimits(1)).toThrow(limitName);
});
