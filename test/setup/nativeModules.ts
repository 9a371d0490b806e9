import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

setUpTests();

// React captures a stack for each element in development. At Jest's 100 frames that is slow.
Error.stackTraceLimit = 10;
