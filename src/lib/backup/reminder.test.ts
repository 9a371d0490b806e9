import { buildDataset } from "@test/factories";

import { isBackupReminderDue } from "./reminder";

const NOW_MS = Date.parse("2027-01-31T12:00:00.000Z");
const THIRTY_DAYS_AGO = "2027-01-01T12:00:00.000Z";
const UNDER_THIRTY_DAYS_AGO = "2027-01-01T12:00:01.000Z";

test.each([
  ["is not due at 19 people", 19, {}, false],
  ["is due at 20 people", 20, {}, true],
  ["is not due within 30 days of a backup", 20, { lastBackupAt: UNDER_THIRTY_DAYS_AGO }, false],
  ["is due 30 days after a backup", 20, { lastBackupAt: THIRTY_DAYS_AGO }, true],
  [
    "is not due without changes",
    20,
    { lastBackupAt: THIRTY_DAYS_AGO, isBackupCurrent: true },
    false,
  ],
  [
    "is not due within 30 days of a dismissal",
    20,
    { lastBackupAt: THIRTY_DAYS_AGO, backupReminderDismissedAt: UNDER_THIRTY_DAYS_AGO },
    false,
  ],
  ["is due 30 days after a dismissal", 20, { backupReminderDismissedAt: THIRTY_DAYS_AGO }, true],
  ["is due after a backup with a wrong clock", 20, { lastBackupAt: "2037-01-01T12:00:00Z" }, true],
])("the reminder %s", (_description, personCount, overrides, expected) => {
  const { settings } = buildDataset({ settings: overrides });

  expect(isBackupReminderDue(personCount, settings, NOW_MS)).toBe(expected);
});
