const message = "Hermes lacks this API: it works in Node and Chromium and throws on a phone.";

module.exports = {
  "no-restricted-properties": [
    "error",
    { object: "Intl", property: "Segmenter", message },
    { object: "Intl", property: "PluralRules", message },
    { object: "Intl", property: "ListFormat", message },
    { property: "toSorted", message },
  ],
  "no-restricted-syntax": ["error", { selector: "Literal[regex.flags=/v/]", message }],
};
