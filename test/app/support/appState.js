import { AppState } from 'react-native';

// Calls the listeners that React Native's AppState mock has recorded.
export function setAppState(appState) {
  for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
    if (eventName === 'change') {
      listener(appState);
    }
  }
}

afterEach(() => {
  AppState.addEventListener.mockClear();
});
