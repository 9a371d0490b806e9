import { buildDataset } from "@test/factories";

import { isBackupReminderDue } from "./reminder";

test.each([
  ["is not due at 19 people", 19, {}, false],
  ["is due at 20 people", 20, {}, true],
  ["is not due after a backup", 20, { lastBackupAt: "2026-01-01T00:00:00.000Z" }, false],
  ["is not due once dismissed", 20, { isBackupReminderDismissed: true }, false],
])("the reminder %s", (_description, personCount, settings, expected) => {
  expect(isBackupReminderDue(personCount, buildDataset({ settings }).settings)).toBe(expected);
});
