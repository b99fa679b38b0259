import { transformFileSync } from '@babel/core';
import { NativeModules } from 'react-native';
import { getApiUrl } from '../../../src/device/apiUrl';

function setApiUrl(apiUrl) {
  jest.replaceProperty(process, 'env', { ...process.env, API_URL: apiUrl });
}

function compileForRelease() {
  return transformFileSync('src/device/apiUrl.js', { envName: 'production' })
    .code;
}

test.each([
  [
    'http://10.0.2.2:8081/index.bundle?platform=android',
    'http://10.0.2.2:3000',
  ],
  ['http://localhost:8081/index.bundle', 'http://localhost:3000'],
  ['http://[::1]:8081/index.bundle', 'http://[::1]:3000'],
  ['file:///Domelda.app/main.jsbundle', 'http://localhost:3000'],
])('a debug bundle from %s calls %s', (scriptURL, expectedUrl) => {
  setApiUrl(undefined);
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL });

  expect(getApiUrl()).toBe(expectedUrl);
});

test('API_URL is used without its trailing slash', () => {
  setApiUrl('https://domelda.example.org/');

  expect(getApiUrl()).toBe('https://domelda.example.org');
});

test('a release build inlines API_URL', () => {
  setApiUrl('https://tickets.example.org');

  expect(compileForRelease()).toContain('"https://tickets.example.org"');
});

test.each([
  undefined,
  'domelda.example.org',
  'http://domelda.example.org',
  'https://domelda.example.org:port',
])('a release build fails when API_URL is %s', apiUrl => {
  setApiUrl(apiUrl);

  expect(compileForRelease).toThrow('requires API_URL to be an https URL');
});
