import { isPossiblySamePerson } from "./samePerson";

const ANA = { name: "Ana Silva", phone: "07700 900461", email: "ana@example.com" };

test.each([
  [true, "another case and spacing", { name: "ana  SILVA" }],
  [true, "the phone with its country code", { name: ANA.name, phone: "+44 7700 900461" }],
  [true, "the email in capitals", { name: ANA.name, email: "ANA@example.com" }],
  [true, "the phone as a second one", { name: ANA.name, phone: "555", otherPhones: [ANA.phone] }],
  [false, "another phone", { ...ANA, phone: "07700 900462" }],
  [false, "another email", { ...ANA, email: "silva@example.com" }],
  [false, "an accent in the name", { ...ANA, name: "Aña Silva" }],
])("isPossiblySamePerson is %s for %s", (expectedResult, _name, other) => {
  expect(isPossiblySamePerson(ANA, other)).toBe(expectedResult);
});
