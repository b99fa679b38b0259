// Hermes has no crypto.getRandomValues, so this import must precede uuid.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { getApiUrl } from './src/device/apiUrl';
import { createNativeDevice } from './src/device/createNativeDevice';

const apiUrl = getApiUrl();
const device = createNativeDevice({ apiUrl });

const PhoneApp = () => <App device={device} apiUrl={apiUrl} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
