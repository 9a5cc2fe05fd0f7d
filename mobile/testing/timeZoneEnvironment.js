const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Adds the global `setTimeZone(name)`. A test cannot set TZ itself, because
 * Jest gives it only a copy of process.env.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = name => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
