import { format } from "node:util";

const LIBRARY_WARNINGS = [
  // react-native-toast-notifications imports React Native's SafeAreaView.
  "SafeAreaView has been deprecated",
  // react-native-sortables passes dependency arrays to Reanimated's hooks.
  "Dependencies should only be used on the web",
  // The test renderer has no native view tags.
  "animatedRef is not initialized in useScrollOffset",
];

// React recovers from some render errors that a phone shows, and only logs them.
const loggedMessages = [];

function recordMessage(...values) {
  const message = format(...values);
  if (!LIBRARY_WARNINGS.some((warning) => message.includes(warning))) loggedMessages.push(message);
}

console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const messages = loggedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error or console.warn:\n${messages.join("\n")}`);
  }
});
