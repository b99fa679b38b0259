import { Linking } from 'react-native';

export async function getInitialUrl() {
  return (await Linking.getInitialURL()) ?? null;
}

export function addUrlListener(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) =>
    listener(url),
  );
  return () => subscription.remove();
}

// Rejects when no installed app handles the scheme, such as tel: on a tablet.
export async function openUrl(url) {
  await Linking.openURL(url);
}
