import { getWorkplaceKey } from "./workplaces";

test.each(["Acme Ltd", "ACME Inc.", "Acme, S.A.", "Acme & Co. Ltd"])("%s is Acme", (workplace) => {
  expect(getWorkplaceKey(workplace)).toBe(getWorkplaceKey("Acme"));
});

test("a word that is no legal form keeps workplaces apart", () => {
  expect(getWorkplaceKey("Acme Health")).not.toBe(getWorkplaceKey("Acme"));
});

test("a workplace that is only a legal form keeps its name", () => {
  expect(getWorkplaceKey("Limited")).toBe("limited");
});
