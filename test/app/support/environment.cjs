const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');

// The backend needs Node's own module loader, which code inside Jest's sandbox cannot reach.
module.exports = class AppTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.importTestHelper = fileName =>
      import(`../../helpers/${fileName}`);
  }
};
