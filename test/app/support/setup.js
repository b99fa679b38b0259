import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  AppState.currentState = 'active';
  // Responses and socket events of the real server arrive at any time, so act() cannot wrap them.
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
