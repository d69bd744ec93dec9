import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { NoticeHost } from './components/NoticeHost.js';
import { SpeechProvider } from './context/SpeechProvider.js';
import { StoreProvider } from './context/StoreProvider.js';
import { ThemeProvider } from './context/ThemeProvider.js';
import { RootNavigator } from './navigations/RootNavigator.js';
import { ErrorScreen } from './screens/ErrorScreen.js';

export function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StoreProvider>
        <ThemeProvider>
          <ErrorBoundary
            fallbackRender={({ error, resetErrorBoundary }) => (
              <ErrorScreen error={error} onRetry={resetErrorBoundary} />
            )}
          >
            <SpeechProvider>
              <RootNavigator />
            </SpeechProvider>
            <NoticeHost />
          </ErrorBoundary>
        </ThemeProvider>
      </StoreProvider>
    </SafeAreaProvider>
  );
}
