import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../app';
import { installCrashHandler } from './crash-handler';
import { createServices } from './create-services';

const services = createServices();
installCrashHandler(services.diagnostics, services.clock);

/** The app with the phone's real services. */
export function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}
