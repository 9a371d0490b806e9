import { describePerson } from "./descriptions";

test("describePerson lists the job title, the workplace and the count", () => {
  const text = describePerson({ name: "Ana", jobTitle: "Designer", workplace: "Acme" }, 1);

  expect(text).toBe("Designer · Acme · 1 connection");
});

test("describePerson isolates a right-to-left workplace from the count", () => {
  const text = describePerson({ name: "Layla", workplace: "جامعة" }, 2);

  expect(text).toBe("\u200eجامعة\u200e · 2 connections");
});
