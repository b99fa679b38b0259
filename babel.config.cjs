const API_URL_MODULE = './src/device/apiUrl.js';
const INLINE_API_URL_PLUGIN = 'transform-inline-environment-variables';

// Release builds block cleartext HTTP, so any other API_URL would produce an
// app that cannot connect.
function validateApiUrl() {
  const apiUrl = process.env.API_URL ?? '';
  if (!/^https:\/\/[^\s?#]+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release bundle requires API_URL to be an https URL such as https://domelda.example.org; received "${apiUrl}"`,
    );
  }
}

const VALIDATE_API_URL_PLUGIN = { visitor: { Program: validateApiUrl } };

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      test: API_URL_MODULE,
      env: {
        development: { plugins: [INLINE_API_URL_PLUGIN] },
        production: {
          plugins: [VALIDATE_API_URL_PLUGIN, INLINE_API_URL_PLUGIN],
        },
      },
    },
  ],
};
