import * as fc from "fast-check";

import { createPhoneLinks } from "./createPhoneLinks";

test.each([
  ["spaces", "555 0142", "tel:5550142"],
  ["brackets, dashes and dots", "+1 (202) 555-01.42", "tel:+12025550142"],
  ["the optional 0 after a country code", "+44 (0)20 7946 0958", "tel:+442079460958"],
  ["the slash after an area code", "030/123456", "tel:030123456"],
  ["direction marks", "\u202a+44\u00a020\u20117946\u202c", "tel:+44207946"],
  ["the slash in an international number", "0049 171/1234567", "tel:00491711234567"],
  ["the 0 of an area code after a country code", "+44 (020) 7946 0958", "tel:+442079460958"],
  ["the optional 0 after a spaced prefix", "00 44 (0)20 7946 0958", "tel:00442079460958"],
  ["the optional 0 after 011", "011 44 (0)20 7946 0958", "tel:011442079460958"],
  ["the optional 0 after 00", "0044 (0)20 7946 0958", "tel:00442079460958"],
  ["brackets around a country code", "(+44) 20 7946 0958", "tel:+442079460958"],
  ["words around the number", "Mobile: +1 555 0142 (evenings)", "tel:+15550142"],
  ["the optional 0 between dashes", "+44-(0)20-7946-0958", "tel:+442079460958"],
  ["the spaced slash after an area code", "0049 171 / 1234567", "tel:00491711234567"],
  ["a remark with a digit", "Mobile: 555 0142 (2nd phone)", "tel:5550142"],
  ["opening hours", "555 0142 (9-5)", "tel:5550142"],
  ["the optional 0 after a word and 00", "Tel. 0044 (0)20 7946 0958", "tel:00442079460958"],
  ["a full stop", "555 0142.", "tel:5550142"],
  ["a second number after a slash", "555 0142 / 555 0199", "tel:5550142"],
  ["a second number after a comma", "555 0142, 555 0199", "tel:5550142"],
  ["a second number after a comma without a space", "555 0142,555 0199", "tel:5550142"],
  ["an unspaced second number after a comma", "5550142,5550199", "tel:5550142"],
  ["a query string", "5550142?body=Hello", "tel:5550142"],
])("the call link omits %s", (_description, phone, expectedUrl) => {
  expect(createPhoneLinks(phone).callUrl).toBe(expectedUrl);
});

test.each(["x12", " ext. 12", ", Extension 12", " (ext 12)", ";ext=12", ",12", " #12"])(
  "the call link pauses before the extension in 555 0142%s",
  (extension) => {
    expect(createPhoneLinks(`555 0142${extension}`).callUrl).toBe("tel:5550142,12");
  },
);

test.each([
  ["a code after two pauses", "555 0142,,12345678#", "tel:5550142,,12345678%23"],
  ["the 0 of a national number", "(020) 7946 0958", "tel:02079460958"],
  ["the 0 of an Italian area code", "+39 (06) 6988 4857", "tel:+390669884857"],
  ["the 0 of an Ivorian number", "+225 (07) 12 34 56 78", "tel:+2250712345678"],
  ["a short number", "112", "tel:112"],
])("the call link keeps %s", (_description, phone, expectedUrl) => {
  expect(createPhoneLinks(phone).callUrl).toBe(expectedUrl);
});

test("the message link omits the extension", () => {
  expect(createPhoneLinks("555 0142 x12").messageUrl).toBe("sms:5550142");
});

test("# is percent-encoded", () => {
  expect(createPhoneLinks("*100#")).toEqual({ callUrl: "tel:*100%23", messageUrl: "sms:*100%23" });
});

test.each(["٥٥٥ ٠١٤٢", "۵۵۵ ۰۱۴۲", "５５５ ０１４２"])("%s is dialled in ASCII digits", (phone) => {
  expect(createPhoneLinks(phone).callUrl).toBe("tel:5550142");
});

test.each([
  "ask Ben",
  "Room 101",
  "1-800-FLOWERS",
  "1 800 555 HELP",
  "555 0142 (2)",
  "Room 101: 555 0142",
  "555 0142 555 0199",
  "+1 555 0142 555 0199",
  "07700 900123 07700 900124",
  "555 0142/43",
  "0049 171 / 12",
  "555 0142 2nd phone",
])("%s has no links", (phone) => {
  expect(createPhoneLinks(phone)).toBeUndefined();
});

test("a link holds only dial characters, whatever text surrounds the number", () => {
  const property = fc.property(fc.string(), fc.string(), (prefix, suffix) => {
    const links = createPhoneLinks(`${prefix}555 0142${suffix}`);
    fc.pre(links !== undefined);

    expect(links).toEqual({
      callUrl: expect.stringMatching(/^tel:\+?([\d*,;]|%23)+$/),
      messageUrl: expect.stringMatching(/^sms:\+?([\d*]|%23)+$/),
    });
  });

  fc.assert(property, { seed: 1 });
});
