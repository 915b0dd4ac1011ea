const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Cancels the timeouts that are pending when a test file ends, as ending an app's process would.
 * RTK Query's cache expiry would otherwise keep Jest running and then fire without an environment.
 */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...parameters) => {
      const timeout = setTimeout(...parameters);
      this.timeouts.push(timeout);
      return timeout;
    };
  }

  async teardown() {
    this.timeouts.forEach(clearTimeout);
    await super.teardown();
  }
};
