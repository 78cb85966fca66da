const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// A test's own `process.env` is a copy, so setting TZ there changes nothing.
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }
};
