import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { EXECUTABLE_NAME, getAppLayout } from '../../apps/companion/scripts/app-layout';
import { assembleMacApp } from '../../apps/companion/scripts/assemble-mac-app';
import { AD_HOC_IDENTITY, signMacApp } from '../../apps/companion/scripts/sign-mac-app';
import { BUNDLE_ID } from '../../apps/companion/src/desktop/macos/mac-context';
import { occupyPort } from '../../apps/companion/test/occupy-port';
import { RecordingSink } from '../../dev/fakes/client/recording-sink';
import { FakeMacApp } from '../../dev/fakes/macos/fake-mac-app';
import { waitUntil } from '../../dev/fakes/wait-until';
import { H264Decoder } from '../../dev/node-client/h264-decoder';
import {
  connectNodeClient,
  openNodeClient,
  pairWithCode,
  streamWindow,
} from '../../dev/node-client/node-client';

let directory: string;
let layout: ReturnType<typeof getAppLayout>;

beforeAll(async () => {
  directory = await mkdtemp(path.join(os.tmpdir(), 'remote-mac-bundle-'));
  const appPath = path.join(directory, 'Remote Mac.app');
  layout = getAppLayout(appPath);
  // Stands in for Apple's tools. Only `swift build --show-bin-path` has its output read.
  const runTool = async () => `${directory}\n`;
  await writeFile(path.join(directory, EXECUTABLE_NAME), '');
  await assembleMacApp(runTool, appPath, {
    'loopback-companion': path.join(import.meta.dirname, '../../dev/fakes/macos/companion-main.ts'),
    'self-test': path.join(import.meta.dirname, 'self-test-main.ts'),
  });
  await signMacApp(runTool, appPath, AD_HOC_IDENTITY);
}, 180_000);

afterAll(() => rm(directory, { recursive: true, force: true }));

/** Starts a bundled script under the bundled Node, as the Swift app does. */
async function startScript(name: string, port = 0) {
  const homeDirectory = await mkdtemp(path.join(directory, 'home-'));
  const scriptPath = path.join(layout.scriptDirectory, `${name}.mjs`);
  const child = spawn(layout.nodePath, [scriptPath, homeDirectory, String(port)], {
    cwd: '/',
    env: { HOME: homeDirectory },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  // Like the Swift app, the double may reply after the companion has exited.
  child.stdin.on('error', () => child.stdin.destroy());
  const exitStatus = once(child, 'exit').then(([status]) => status);
  const app = new FakeMacApp(child.stdout, child.stdin);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitStatus;
    await app.close();
  });
  return { app, child, exitStatus };
}

/** Does what the owner does in the window that the companion opened. */
async function pairThroughWindow(app: FakeMacApp) {
  const { url } = await waitUntil('the window opens', () => app.listRequests('showWindow')[0]);
  const getApiUrl = (route: string) => url.replace('/#', `/api/${route}?`);
  let state;
  const sockets = ['state', 'offer'].map((route) => new WebSocket(getApiUrl(route)));
  onTestFinished(() => sockets.forEach((socket) => socket.terminate()));
  sockets[0]!.on('message', (data) => (state = JSON.parse(String(data))));
  const code = await waitUntil('a code is shown', () => state?.offer.code);
  return pairWithCode(await openNodeClient(), code, async () => {
    const { approvalId } = await waitUntil('an approval is pending', () => state.approval);
    await fetch(getApiUrl('commands'), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ type: 'approveDevice', approvalId }),
    });
  });
}

async function startSession() {
  const script = await startScript('loopback-companion');
  const controller = await connectNodeClient(await pairThroughWindow(script.app));
  onTestFinished(() => controller.close());
  const sink = new RecordingSink();
  const session = await streamWindow(controller, ({ appName }) => appName === 'Editor', {
    sink,
    pixelRatio: 1,
  });
  return { ...script, sink, session };
}

it('pairs, streams a decodable picture and takes text', async () => {
  const { app, sink, session } = await startSession();
  const decoder = new H264Decoder();
  onTestFinished(() => decoder.close());
  const frame = sink.frames[0]!;
  expect(decoder.decodeFrame(frame).pixelSize).toEqual(frame.geometry.pixelSize);

  app.desktop.editor.setText('');
  session.sendInput({ t: 'text', s: 'héllo 👋' });
  await waitUntil('the text arrives', () => app.desktop.editor.text === 'héllo 👋');
});

it('restores the resized window before it exits on Quit', async () => {
  const { app, child, exitStatus } = await startSession();
  expect(app.desktop.editor.frame).toMatchObject({ width: 390, height: 760 });
  child.kill('SIGTERM');
  expect(await exitStatus).toBe(0);
  expect(app.desktop.editor.frame).toEqual({ x: 120, y: 80, width: 900, height: 700 });
});

it('serves the companion window', async () => {
  const { app } = await startScript('loopback-companion');
  const { url } = await waitUntil('the window opens', () => app.listRequests('showWindow')[0]);
  expect(await (await fetch(url)).text()).toContain('<div id="root">');
});

it('exits when the app is gone', async () => {
  const { app, child, exitStatus } = await startScript('loopback-companion');
  await waitUntil('the window opens', () => app.listRequests('showWindow')[0]);
  child.stdin.end();
  expect(await exitStatus).toBe(1);
});

it('tells the owner when its port is taken', async () => {
  const port = await occupyPort();
  const { app, exitStatus } = await startScript('loopback-companion', port);
  expect(await exitStatus).toBe(0);
  expect(app.listRequests('setExitMessage')).toEqual([
    { message: expect.stringContaining(`port ${port}`) },
  ]);
});

// Its first request stays unanswered, so that neither script touches this machine.
it.each(['companion', 'self-test'])('loads the production script %s', async (name) => {
  const { app } = await startScript(name);
  app.handlers.getHostInfo = () => new Promise(() => {});
  expect(await waitUntil('it sends a request', () => app.listRequests('getHostInfo')[0])).toEqual(
    {},
  );
});

it("holds none of the X11 backend's dependencies", async () => {
  const fileNames = await readdir(layout.scriptDirectory, { recursive: true });
  const scriptNames = fileNames.filter((name) => name.endsWith('.mjs'));
  const scripts = await Promise.all(
    scriptNames.map((name) => readFile(path.join(layout.scriptDirectory, name), 'utf8')),
  );
  expect(
    [...fileNames, ...scripts].join('\n').match(/node-av|koffi|dbus-next|node_modules\/x11\//g),
  ).toBeNull();
});

it('declares the bundle id and executable that the code uses', async () => {
  const info = await readFile(layout.infoPath, 'utf8');
  const readValue = (key: string) => new RegExp(`${key}</key>\\s*<string>(.*)<`).exec(info)?.[1];
  expect([readValue('CFBundleIdentifier'), readValue('CFBundleExecutable')]).toEqual([
    BUNDLE_ID,
    EXECUTABLE_NAME,
  ]);
});
