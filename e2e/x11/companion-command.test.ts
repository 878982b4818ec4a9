// The production entry, with a real GNOME Keyring. It always listens on loopback here.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect } from 'vitest';

import { occupyPort } from '../../apps/companion/test/occupy-port';
import { waitUntil } from '../../dev/fakes/wait-until';
import { test } from './support/fixtures';
import { startScript } from './support/start-script';
import { stopProcess } from './support/virtual-desktop';
import { runTool } from './support/x-tools';

const WINDOW_URL_PATTERN = /http:\/\/127\.0\.0\.1:\d+\/#token=\S+(?=\n)/;

function startCompanion(virtualDesktop, { args = ['--no-open'], environment = {} } = {}) {
  const allArgs = ['--listen-host', '127.0.0.1', '--port', '0', ...args];
  return startScript(virtualDesktop, 'apps/companion/src/main-linux.ts', allArgs, environment);
}

function callBus(virtualDesktop, destination, path, method, ...args) {
  return runTool(
    virtualDesktop,
    'dbus-send',
    '--session',
    '--print-reply',
    `--dest=${destination}`,
    path,
    method,
    ...args,
  );
}

/** Starts the daemon as a login does: with the password, which creates or unlocks the login keyring. */
async function startKeyring(virtualDesktop) {
  const args = ['--foreground', '--unlock', '--components=secrets'];
  const daemon = virtualDesktop.startProcess('gnome-keyring-daemon', args, {
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  daemon.stdin.end('login password');
  await waitUntil('the keyring is on the bus', async () => {
    const reply = await callBus(
      virtualDesktop,
      'org.freedesktop.DBus',
      '/',
      'org.freedesktop.DBus.NameHasOwner',
      'string:org.freedesktop.secrets',
    );
    return reply.includes('true');
  });
  return daemon;
}

function lockKeyring(virtualDesktop) {
  const collection = 'array:objpath:/org/freedesktop/secrets/collection/login';
  return callBus(
    virtualDesktop,
    'org.freedesktop.secrets',
    '/org/freedesktop/secrets',
    'org.freedesktop.Secret.Service.Lock',
    collection,
  );
}

function readIdentity(virtualDesktop) {
  return runTool(
    virtualDesktop,
    'secret-tool',
    'lookup',
    'service',
    'Remote Mac',
    'username',
    'identity',
  );
}

async function startAndStop(virtualDesktop) {
  const companion = startCompanion(virtualDesktop);
  await companion.waitForOutput(WINDOW_URL_PATTERN);
  companion.child.kill('SIGINT');
  return companion.waitForExit();
}

async function expectFailure(companion, messagePattern) {
  const { exitCode, stderr } = await companion.waitForExit();
  // Lines of JSON are the log.
  expect(stderr.split('\n').filter((line) => /^[^{]/.test(line))).toEqual([
    expect.stringMatching(messagePattern),
  ]);
  expect(exitCode).toBe(1);
}

describe('the Secret Service', () => {
  test('keeps the identity across a restart of the keyring and the companion', async ({
    virtualDesktop,
  }) => {
    const keyring = await startKeyring(virtualDesktop);
    expect(await startAndStop(virtualDesktop)).toMatchObject({ exitCode: 0 });
    const identity = await readIdentity(virtualDesktop);
    expect(identity).toContain('privateKey');

    await stopProcess(keyring, 'SIGTERM');
    await startKeyring(virtualDesktop);
    await startAndStop(virtualDesktop);
    expect(await readIdentity(virtualDesktop)).toBe(identity);
  });

  test('stops the start while it is locked, and keeps its identity', async ({ virtualDesktop }) => {
    const keyring = await startKeyring(virtualDesktop);
    await startAndStop(virtualDesktop);
    const identity = await readIdentity(virtualDesktop);
    await lockKeyring(virtualDesktop);
    await expectFailure(startCompanion(virtualDesktop), /needs an unlocked Secret Service/);

    await stopProcess(keyring, 'SIGTERM');
    await startKeyring(virtualDesktop);
    expect(await readIdentity(virtualDesktop)).toBe(identity);
  });

  test('is required', async ({ virtualDesktop }) => {
    await expectFailure(startCompanion(virtualDesktop), /needs an unlocked Secret Service/);
  });
});

test('a second start makes the first open its window, with no token on a command line', async ({
  virtualDesktop,
}) => {
  await startKeyring(virtualDesktop);
  const browserPath = join(virtualDesktop.homeDirectory, 'xdg-open');
  await writeFile(browserPath, '#!/bin/sh\necho "$1" > "$0.url"\n', { mode: 0o755 });
  const first = startCompanion(virtualDesktop, {
    environment: { PATH: `${virtualDesktop.homeDirectory}:${process.env.PATH}` },
  });
  const windowUrl = await first.waitForOutput(WINDOW_URL_PATTERN);

  const second = await startCompanion(virtualDesktop, { args: [] }).waitForExit();
  expect(second).toMatchObject({ exitCode: 0, stdout: 'The companion is already running.\n' });
  const openedUrl = await waitUntil(
    'the browser starts',
    async () => (await readFile(`${browserPath}.url`, 'utf8').catch(() => '')) || null,
  );
  expect(openedUrl).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/\n$/);
  expect((await fetch(openedUrl, { redirect: 'manual' })).headers.get('location')).toBe(windowUrl);
  expect((await fetch(windowUrl)).status).toBe(200);
});

test('stops with a message when the X server does', async ({ virtualDesktop }) => {
  await startKeyring(virtualDesktop);
  const companion = startCompanion(virtualDesktop);
  await companion.waitForOutput(WINDOW_URL_PATTERN);
  await virtualDesktop.stopXServer();
  await expectFailure(companion, /X server closed the connection/);
});

test('names a busy port', async ({ virtualDesktop }) => {
  await startKeyring(virtualDesktop);
  const args = ['--no-open', '--port', String(await occupyPort())];
  await expectFailure(startCompanion(virtualDesktop, { args }), /^Port \d+ is not available/);
});

test.for([
  { name: 'Wayland', environment: { XDG_SESSION_TYPE: 'wayland' }, message: /needs X11/ },
  {
    name: 'a missing session bus',
    environment: { DBUS_SESSION_BUS_ADDRESS: '' },
    message: /No D-Bus session bus/,
  },
])('explains $name in one line', async ({ environment, message }, { virtualDesktop }) => {
  await expectFailure(startCompanion(virtualDesktop, { environment }), message);
});
