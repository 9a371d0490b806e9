import { arePhonesEqual } from "./comparePhones";

test.each([
  ["07700 900461", "+44 7700 900461"],
  ["0044 7700 900461", "+44 (0)7700-900461"],
  ["(555) 010-0142", "+1 555 010 0142"],
])("%s equals %s", (firstPhone, secondPhone) => {
  expect(arePhonesEqual(firstPhone, secondPhone)).toBe(true);
});

test.each([
  ["07700 900461", "07700 900462"],
  ["+44 7700 900461", "+49 7700 900461"],
  ["461", "07700 900461"],
  ["ask Ana", "unknown"],
])("%s differs from %s", (firstPhone, secondPhone) => {
  expect(arePhonesEqual(firstPhone, secondPhone)).toBe(false);
});
