const { format } = require('node:util');
const { cleanup } = require('@testing-library/react-native/pure');

// Testing Library's own cleanup first yields to the event loop, where the timers and scheduled
// renders of an app that is still mounted would update it outside act(). This hook runs earlier.
afterEach(cleanup);

const consoleErrors = [];

// Throwing here would reach the code under test, which may catch it.
for (const method of ['error', 'warn']) {
  console[method] = (...args) => {
    consoleErrors.push(new Error(`Unexpected console.${method}: ${format(...args)}`));
  };
}

function assertNoConsoleErrors() {
  const [firstError] = consoleErrors.splice(0);
  if (firstError) {
    throw firstError;
  }
}

afterEach(assertNoConsoleErrors);
afterAll(assertNoConsoleErrors);

// The autosave and query cache timeouts outlive the app's components by design. Jest does not clear
// real timers, so they would keep its worker process alive.
const timeouts = [];
global.setTimeout = new Proxy(setTimeout, {
  apply(...call) {
    const timeout = Reflect.apply(...call);
    timeouts.push(timeout);
    return timeout;
  },
});
const clearRealTimeout = clearTimeout;
afterAll(() => timeouts.splice(0).forEach(timeout => clearRealTimeout(timeout)));
