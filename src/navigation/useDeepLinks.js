import { getStateFromPath, StackActions } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useDevice } from '../hooks/useDevice';
import { consumeRestartFlag } from '../stores/languageStore';

// Tokens, ids and language codes are URL-safe, so any other character ends the path.
const LINK_PATTERN = /^domelda:\/\/([\w/?=-]+)/;

const LINKING_CONFIG = {
  screens: {
    AcceptInvite: 'invite/:token',
    MagicLink: 'magic/:token',
    Thread: 'threads/:threadId',
  },
};

function parseLink(url) {
  const path = url?.match(LINK_PATTERN)?.[1];
  return path && getStateFromPath(path, LINKING_CONFIG)?.routes[0];
}

// After a restart for a change of direction the system reports the launch URL
// again, and an invite or magic link works only once.
async function getLaunchRoute(device) {
  const route = parseLink(await device.links.getInitialUrl());
  const isRestart = await consumeRestartFlag(device);
  return isRestart && route?.params.token ? undefined : route;
}

// NavigationContainer's `linking` prop drops a link whose screen is not mounted.
// Here it stays pending, so a thread link is followed after sign-in.
// Returns the function to call whenever a navigator becomes ready.
export function useDeepLinks(navigationRef) {
  const device = useDevice();
  const pendingRouteRef = useRef(null);

  const followPendingLink = useCallback(() => {
    const route = pendingRouteRef.current;
    if (
      route &&
      navigationRef.isReady() &&
      navigationRef.getRootState().routeNames.includes(route.name)
    ) {
      pendingRouteRef.current = null;
      navigationRef.dispatch(StackActions.push(route.name, route.params));
    }
  }, [navigationRef]);

  useEffect(() => {
    const openRoute = route => {
      if (route) {
        pendingRouteRef.current = route;
        followPendingLink();
      }
    };
    getLaunchRoute(device).then(openRoute);
    return device.links.addUrlListener(url => openRoute(parseLink(url)));
  }, [device, followPendingLink]);

  return followPendingLink;
}
