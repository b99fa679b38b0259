import { NativeModules } from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

// Captures a host name, an IPv4 address or a bracketed IPv6 address.
const HOST_PATTERN = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/;

function getMetroHost() {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  // An iPhone that cannot reach Metro loads the embedded bundle from a file.
  return scriptURL.match(HOST_PATTERN)?.[1] ?? 'localhost';
}

export function getApiUrl() {
  // babel.config.cjs inlines API_URL, and requires it for a release bundle.
  const configuredUrl = process.env.API_URL;
  if (__DEV__ && !configuredUrl) {
    return `http://${getMetroHost()}:${DEVELOPMENT_API_PORT}`;
  }
  return configuredUrl.replace(/\/+$/, '');
}
