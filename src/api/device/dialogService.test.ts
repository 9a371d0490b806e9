import { Alert } from "react-native";

import { dialogService } from "./dialogService";

const confirmation = {
  title: "Delete Ana?",
  message: "",
  confirmLabel: "Delete",
  cancelLabel: "Cancel",
};

test.each([
  ["Delete", true],
  ["Cancel", false],
])("pressing %s resolves to %p", async (label, expectedAnswer) => {
  jest.spyOn(Alert, "alert").mockImplementation((_title, _message, buttons) => {
    buttons.find((button) => button.text === label).onPress();
  });

  expect(await dialogService.requestConfirmation(confirmation)).toBe(expectedAnswer);
});

test("dismissing the alert resolves to false", async () => {
  jest.spyOn(Alert, "alert").mockImplementation((_title, _message, _buttons, options) => {
    options.onDismiss();
  });

  expect(await dialogService.requestConfirmation(confirmation)).toBe(false);
});
