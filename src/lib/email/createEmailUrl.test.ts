import { createEmailUrl } from "./createEmailUrl";

test.each([
  ["mei@example.com", "mailto:mei@example.com"],
  ["mei+club@example.com", "mailto:mei%2Bclub@example.com"],
  ["\u202amei@example.com\u202c", "mailto:mei@example.com"],
  ["mei@example.com?subject=Hi&body=x", "mailto:mei@example.com%3Fsubject%3DHi%26body%3Dx"],
])("the URL of %j is %s", (email, expectedUrl) => {
  expect(createEmailUrl(email)).toBe(expectedUrl);
});

test.each(["ask Ben", "mei@", "mei@example.com, ben@example.com", "mei\ud800@example.com"])(
  "%j has no URL",
  (email) => {
    expect(createEmailUrl(email)).toBeUndefined();
  },
);
