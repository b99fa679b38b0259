const { readdirSync } = require('node:fs');
const path = require('node:path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');

const HELPERS_DIRECTORY = path.join(__dirname, '../../helpers');

async function importHelpers() {
  const helpersByFileName = {};
  for (const fileName of readdirSync(HELPERS_DIRECTORY)) {
    if (fileName.endsWith('.js')) {
      helpersByFileName[fileName] = await import(`../../helpers/${fileName}`);
    }
  }
  return helpersByFileName;
}

// test/helpers/ imports the backend, which must run as Node code and not as React Native code.
// So it is loaded here, outside Jest's sandbox, and helperTransformer.cjs passes on its exports.
module.exports = class AppTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.helpersByFileName = await importHelpers();
  }
};
