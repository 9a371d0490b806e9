import { format } from "node:util";

// React recovers from some render errors that a phone shows, and only logs them.
const loggedMessages = [];

function recordMessage(...values) {
  loggedMessages.push(format(...values));
}

console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const messages = loggedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error or console.warn:\n${messages.join("\n")}`);
  }
});
