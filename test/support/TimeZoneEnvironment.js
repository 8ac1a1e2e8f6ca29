const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

function setTimeZone(timeZone) {
  if (timeZone === undefined) delete process.env.TZ;
  else process.env.TZ = timeZone;
}

/** Gives tests a global `setTimeZone`. The `process.env` in Jest's sandbox is an inert copy. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = process.env.TZ;
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(this.originalTimeZone);
    await super.teardown();
  }
};
