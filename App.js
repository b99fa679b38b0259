import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/common/ErrorBoundary';
import { showErrorToast } from './src/components/common/toast';
import ToastHost from './src/components/common/ToastHost';
import ServicesProvider from './src/components/ServicesProvider';
import { COLORS } from './src/constants/theme';
import i18n from './src/locales/i18n';
import RootNavigator from './src/navigation/RootNavigator';

const App = ({ device, apiUrl }) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <ServicesProvider
          device={device}
          apiUrl={apiUrl}
          onRetryableError={showErrorToast}
        >
          <StatusBar barStyle="light-content" />
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
          <ToastHost />
        </ServicesProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.page },
});
