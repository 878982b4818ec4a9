// The entry point of `npm run dev`.
import { describeError } from '../apps/diagnostics/src/describe-error';
import { startDiagnosticsServer } from '../apps/diagnostics/src/start-diagnostics-server';
import { parseDevOptions, type DevOptions } from './dev-options';
import { assignPorts, LOOPBACK_HOST } from './ports';
import { ResourceStack } from './resource-stack';
import { startDevCompanion } from './start-dev-companion';
import { startPhonePreview } from './start-phone-preview';

const MIN_NODE_VERSION = '20.20';

const resources = new ResourceStack();
let isStopping = false;

async function stopProcess(failureMessage?: string): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  if (failureMessage) console.error(failureMessage);
  await resources.close();
  process.exit(failureMessage ? 1 : 0);
}

function checkNodeVersion(): void {
  const version = process.versions.node;
  if (version.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    throw new Error(`This is Node ${version}. Install Node ${MIN_NODE_VERSION} or later.`);
  }
}

async function startDiagnostics(databaseUrl: string, port: number): Promise<string> {
  const server = await resources.addResource(
    startDiagnosticsServer({ databaseUrl, host: LOOPBACK_HOST, port }),
  );
  return `${server.url}/v1/events`;
}

async function startServers(options: DevOptions): Promise<void> {
  checkNodeVersion();
  const databaseUrl = process.env.DATABASE_URL;
  const ports = await assignPorts(options.port, Boolean(databaseUrl));
  const onDisplayClosed = () => void stopProcess('The X server closed the connection.');
  const { windowUrl, devApiUrl } = await startDevCompanion(
    options,
    ports,
    resources,
    onDisplayClosed,
  );
  const diagnosticsUrl = databaseUrl
    ? await startDiagnostics(databaseUrl, ports.diagnostics)
    : undefined;
  if (isStopping) return;

  const onExited = () => void stopProcess('The phone preview’s server stopped.');
  const preview = await resources.addResource(
    startPhonePreview({ port: ports.preview, devApiUrl, onExited }),
  );
  console.log('Bundling the phone preview. The first time takes about a minute…');
  await preview.waitUntilBundled();

  console.log(`\n  Companion window  ${windowUrl}\n  Phone preview     ${preview.url}`);
  if (diagnosticsUrl) console.log(`  Diagnostics       ${diagnosticsUrl}`);
  console.log(`\n${getInstructions(options)} Ctrl-C stops everything.`);
}

function getInstructions({ paired, lan }: DevOptions): string {
  if (lan) return 'Open the companion window and scan its code with your phone.';
  if (paired) return 'Open the preview and pick an app.';
  return 'Open both. Tap “Pair a desktop” in the preview, then approve in the companion window.';
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopProcess());
startServers(parseDevOptions()).catch((error: unknown) => stopProcess(describeError(error)));
