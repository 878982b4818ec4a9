import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';

import { waitUntil } from '../../dev/fakes/wait-until';
import { ACCESS_UNIT_CASES, recordAccessUnits } from './support/access-units';
import { describeFileStore } from './support/file-store-contract';
import { DRIVERS_DIRECTORY, MODULES_DIRECTORY } from './support/paths';
import { runCommand } from './support/run-command';
import { createSuiteDirectory } from './support/temporary-directory';
import { getKotlinTool, KOTLIN_ENVIRONMENT, OKHTTP_CLASSPATH } from './support/toolchains';

const SDK_FREE_FILES = {
  'video-decoder': ['ParameterSets.kt', 'VendorKeys.kt'],
  'host-socket': ['NameResolver.kt', 'NoDelaySocketFactory.kt', 'WebSocketConnection.kt'],
  'app-storage': ['FileStore.kt'],
};

const directory = createSuiteDirectory();
const jarPath = path.join(directory, 'driver.jar');
const javaArguments = ['-cp', `${jarPath}:${OKHTTP_CLASSPATH}`, 'remotemac.driver.PhoneDriverKt'];

beforeAll(async () => {
  const sourcePaths = Object.entries(SDK_FREE_FILES).flatMap(([moduleName, fileNames]) => {
    const packagePath = `android/src/main/java/remotemac/${moduleName.replace('-', '')}`;
    return fileNames.map((name) => path.join(MODULES_DIRECTORY, moduleName, packagePath, name));
  });
  const driverPath = path.join(DRIVERS_DIRECTORY, 'PhoneDriver.kt');
  await runCommand(
    getKotlinTool('kotlinc'),
    [
      ...sourcePaths,
      driverPath,
      '-Werror',
      '-cp',
      OKHTTP_CLASSPATH,
      '-include-runtime',
      '-d',
      jarPath,
    ],
    { env: KOTLIN_ENVIRONMENT },
  );
});

const formatCommand = (words) => `${words.join('\t')}\n`;

async function runCommands(...commands) {
  const input = commands.map(formatCommand).join('');
  const output = await runCommand(getKotlinTool('java'), javaArguments, { input });
  const lines = output.split('\n').slice(0, -1);
  return lines.map((line) => (line === 'null' ? null : line));
}

describe('readParameterSets', () => {
  it.each(ACCESS_UNIT_CASES)('parses $name', async ({ accessUnit, sps, pps }) => {
    const [result] = await runCommands([
      'parse',
      Buffer.from(accessUnit, 'hex').toString('base64'),
    ]);
    expect(result).toBe(sps ? `00000001${sps} 00000001${pps}` : null);
  });

  it("finds the sets that start the companion's keyframe", async () => {
    const [keyframe] = await recordAccessUnits();

    const [result] = await runCommands(['parse', keyframe.toString('base64')]);

    const [sps, pps] = result.split(' ');
    expect(keyframe.toString('hex')).toMatch(new RegExp(`^${sps}${pps}(00)?000001`));
    expect([sps.slice(8, 10), pps.slice(8, 10)]).toEqual(['67', '68']);
  });
});

it.each([
  ['c2.qti.avc.decoder', /^vendor\.qti-\S+ vendor\.qti-\S+$/],
  ['OMX.qcom.video.decoder.avc', /^vendor\.qti-\S+ vendor\.qti-\S+$/],
  ['OMX.Exynos.avc.dec', /^vendor\.rtc-ext-dec-low-latency\.enable$/],
  ['c2.mtk.avc.decoder', /^vdec-lowlatency$/],
  ['c2.android.avc.decoder', /^$/],
])("gives %s only its own vendor's keys", async (decoderName, expectedKeys) => {
  expect(await runCommands(['vendorKeys', decoderName])).toEqual([
    expect.stringMatching(expectedKeys),
  ]);
});

it('resolves a name to IP literals', async () => {
  const [addresses] = await runCommands(['resolve', 'localhost']);
  expect(addresses.split(' ')).toContain('127.0.0.1');
});

it("creates sockets without Nagle's algorithm", async () => {
  expect(await runCommands(['noDelay'])).toEqual(['true']);
});

describeFileStore(directory, runCommands);

describe('WebSocketConnection', () => {
  async function listenOnLoopback(server) {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void server.close());
    return `ws://127.0.0.1:${server.address().port}/`;
  }

  function connectPhone(url) {
    const child = spawn(getKotlinTool('java'), javaArguments);
    onTestFinished(() => void child.kill());
    const events = [];
    createInterface(child.stdout).on('line', (line) => events.push(line));
    const sendCommand = (...words) => child.stdin.write(formatCommand(words));
    sendCommand('connect', url);
    return {
      sendCommand,
      async readEvents(count) {
        await waitUntil(`${count} events arrive`, () => events.length >= count);
        return events.slice(0, count);
      },
    };
  }

  async function openConnection() {
    const server = createServer();
    const connection = once(new WebSocketServer({ server }), 'connection');
    const phone = connectPhone(await listenOnLoopback(server));
    const [hostSocket] = await connection;
    await phone.readEvents(1);
    return { phone, hostSocket };
  }

  it('receives binary messages in order', async () => {
    const { phone, hostSocket } = await openConnection();
    hostSocket.send(Buffer.from('00ff', 'hex'));
    hostSocket.send(Buffer.from('80', 'hex'));

    expect(await phone.readEvents(3)).toEqual(['open', 'message 00ff', 'message 80']);
  });

  it('sends queued messages before it closes', async () => {
    const { phone, hostSocket } = await openConnection();
    const messages = [];
    hostSocket.on('message', (data, isBinary) => messages.push([data.toString('hex'), isBinary]));
    phone.sendCommand('send', '00ff');
    phone.sendCommand('send', '80');
    phone.sendCommand('close');

    const [closeCode] = await once(hostSocket, 'close');

    expect(messages).toEqual([
      ['00ff', true],
      ['80', true],
    ]);
    expect(closeCode).toBe(1000);
  });

  it.each([
    ['a close frame', (socket) => socket.close(), 'close closed'],
    ['a dropped connection', (socket) => socket.terminate(), 'close failed'],
    ['a text message', (socket) => socket.send('hello'), 'close failed'],
    ['a message past the limit', (socket) => socket.send(Buffer.alloc(1025)), 'close failed'],
  ])('reports %s', async (_, actOnSocket, expectedEvent) => {
    const { phone, hostSocket } = await openConnection();
    actOnSocket(hostSocket);

    expect(await phone.readEvents(2)).toEqual(['open', expectedEvent]);
  });

  it('follows no redirect', async () => {
    let requestCount = 0;
    const server = createServer((_, response) => {
      requestCount += 1;
      response.writeHead(302, { location: '/elsewhere' }).end();
    });
    const phone = connectPhone(await listenOnLoopback(server));

    expect(await phone.readEvents(1)).toEqual(['close failed']);
    expect(requestCount).toBe(1);
  });

  it('reports a URL that OkHttp cannot parse as a failure', async () => {
    expect(await connectPhone('ws://[::1%25lo]:1/').readEvents(1)).toEqual(['close failed']);
  });
});
