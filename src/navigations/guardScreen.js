import { ErrorBoundary } from 'react-error-boundary';
import { logDrawingError } from '../context/host/errors.js';
import { ErrorScreen } from '../screens/ErrorScreen.js';

/**
 * Keeps an error to the screen that it happened in, with a way back.
 * @param {{ children: React.ReactNode, navigation: { canGoBack(): boolean, goBack(): void } }} props
 */
export const guardScreen = ({ children, navigation }) => (
  <ErrorBoundary
    onError={logDrawingError}
    fallbackRender={({ error, resetErrorBoundary }) => (
      <ErrorScreen
        error={error}
        onRetry={resetErrorBoundary}
        onBack={navigation.canGoBack() ? navigation.goBack : undefined}
      />
    )}
  >
    {children}
  </ErrorBoundary>
);
