import { formatNetworkSize } from "./counts";

test.each([
  [0, 0, "No people yet"],
  [1, 0, "1\u00a0person · 0\u00a0connections"],
  [2, 1, "2\u00a0people · 1\u00a0connection"],
  [5000, 15000, "5,000\u00a0people · 15,000\u00a0connections"],
])("formatNetworkSize(%i, %i) is %j", (personCount, connectionCount, expectedText) => {
  expect(formatNetworkSize(personCount, connectionCount)).toBe(expectedText);
});
