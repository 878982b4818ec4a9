import { readConfig } from './config';
import { describeError } from './describe-error';
import { startDiagnosticsServer } from './start-diagnostics-server';

try {
  const server = await startDiagnosticsServer(readConfig(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`Diagnostics endpoint: ${server.url}/v1/events`);
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
