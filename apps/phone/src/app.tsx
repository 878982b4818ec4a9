import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesContext } from './contexts';
import { RootNavigator } from './navigation/root-navigator';
import type { Services } from './services';
import { ClientProvider } from './startup/client-provider';
import { CrashScreen } from './startup/crash-screen';
import { Screen } from './ui/screen';
import { useAppFonts } from './ui/use-app-fonts';

/** The whole app. The entry point provides `services` and a SafeAreaProvider. */
export function App({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return <Screen />;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ClientProvider>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={(error) => services.diagnostics.reportCrash(error)}
            >
              <RootNavigator />
            </ErrorBoundary>
          </ClientProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
