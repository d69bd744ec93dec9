import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { NoticeHost } from './components/ui/NoticeHost.js';
import { logDrawingError } from './context/host/errors.js';
import { SpeechProvider } from './context/speech/SpeechProvider.js';
import { StoreProvider } from './context/store/StoreProvider.js';
import { ThemeProvider } from './context/theme/ThemeProvider.js';
import { RootNavigator } from './navigations/RootNavigator.js';
import { ErrorScreen } from './screens/ErrorScreen.js';

export function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StoreProvider>
        <ThemeProvider>
          <NoticeHost>
            <ErrorBoundary
              onError={logDrawingError}
              fallbackRender={({ error, resetErrorBoundary }) => (
                <ErrorScreen error={error} onRetry={resetErrorBoundary} />
              )}
            >
              <SpeechProvider>
                <GestureHandlerRootView>
                  <RootNavigator />
                </GestureHandlerRootView>
              </SpeechProvider>
            </ErrorBoundary>
          </NoticeHost>
        </ThemeProvider>
      </StoreProvider>
    </SafeAreaProvider>
  );
}
