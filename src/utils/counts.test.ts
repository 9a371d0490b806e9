import { formatNetworkSize } from "./counts";

test.each([
  [0, 0, "No people yet"],
  [1, 0, "1 person · 0 connections"],
  [2, 1, "2 people · 1 connection"],
  [5000, 15000, "5,000 people · 15,000 connections"],
])("formatNetworkSize(%i, %i) is %j", (personCount, connectionCount, expectedText) => {
  expect(formatNetworkSize(personCount, connectionCount)).toBe(expectedText);
});
