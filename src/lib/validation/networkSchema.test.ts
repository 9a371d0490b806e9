import { networkDetailsSchema } from "./networkSchema";

const { name: nameSchema, icon: iconSchema } = networkDetailsSchema.shape;

test.each(["💼", "👩‍👩‍👧", "🇬🇧", "W", "김"])("%s is a valid icon", (icon) => {
  expect(iconSchema.parse(icon)).toBe(icon);
});

test("an icon of two graphemes is rejected", () => {
  expect(iconSchema.safeParse("💼🏠").success).toBe(false);
});

test("a blank icon becomes the default icon", () => {
  expect(iconSchema.parse(" ")).toBe("●");
});

test("a name of 40 emoji is accepted", () => {
  expect(nameSchema.safeParse("💼".repeat(40)).success).toBe(true);
});

test.each(["", "   ", "a".repeat(41)])("the name %j is rejected", (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});
