import type { HttpDiagnostics } from '@remote-mac/client';
import type { Clock } from '@remote-mac/protocol';

const FATAL_REPORT_TIMEOUT_MS = 2_000;

/** Reports uncaught JavaScript errors, then lets React Native handle them as it otherwise would. */
export function installCrashHandler(
  diagnostics: Pick<HttpDiagnostics, 'reportCrash' | 'waitUntilIdle'>,
  clock: Clock,
): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    diagnostics.reportCrash(error);
    if (!isFatal) {
      defaultHandler(error, isFatal);
      return;
    }
    // The default handler ends the process, and with it the request.
    const timeout = new Promise<void>((resolve) => {
      clock.startTimer(FATAL_REPORT_TIMEOUT_MS, resolve);
    });
    void Promise.race([diagnostics.waitUntilIdle(), timeout]).then(() =>
      defaultHandler(error, isFatal),
    );
  });
}
