import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { pino } from 'pino';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { startTestCompanion } from '../../../../dev/fakes/companion/start-test-companion';
import { waitUntil } from '../../../../dev/fakes/wait-until';
import { startAdminServer } from './start-admin-server';

const KEEP_AWAKE_COMMAND = { type: 'setKeepAwake', shouldKeepAwake: true };

async function startServer() {
  const host = await startTestCompanion();
  const uiDirectory = path.join(host.dataDirectory, 'ui');
  await mkdir(uiDirectory);
  await writeFile(path.join(uiDirectory, 'index.html'), 'The window');
  const { companion } = host;
  const server = await startAdminServer({
    companion,
    uiDirectory,
    port: 0,
    logger: pino({}, { write: (line) => host.logLines.push(line) }),
  });
  onTestFinished(async () => {
    await server.close();
    await host.close();
  });
  const { hostname, port, hash } = new URL(server.url);
  const tokenQuery = hash.slice(1);

  async function sendRequest(requestPath, { body = undefined, headers = {} } = {}) {
    const method = body ? 'POST' : 'GET';
    const allHeaders = { 'content-type': 'application/json', ...headers };
    const outgoing = request({ hostname, port, path: requestPath, method, headers: allHeaders });
    const [response] = await once(outgoing.end(JSON.stringify(body)), 'response');
    return { status: response.statusCode, headers: response.headers, body: await text(response) };
  }

  function openSocket(route, options = {}, query = tokenQuery) {
    return new WebSocket(`ws://${hostname}:${port}/api/${route}?${query}`, options);
  }

  const waitForOffer = (type) =>
    waitUntil(`the offer is ${type}`, () => companion.getState().offer.type === type);
  return { ...host, hostname, port, tokenQuery, sendRequest, openSocket, waitForOffer };
}

describe('access', () => {
  it('binds to loopback', async () => {
    expect((await startServer()).hostname).toBe('127.0.0.1');
  });

  it('runs a command that carries the token', async () => {
    const { companion, sendRequest, tokenQuery } = await startServer();
    await sendRequest(`/api/commands?${tokenQuery}`, { body: KEEP_AWAKE_COMMAND });
    expect(companion.getState().settings.shouldKeepAwake).toBe(true);
  });

  it.each(['/api/history', '/api/history?token=', '/%61pi/history'])(
    'refuses %s',
    async (requestPath) => {
      const { sendRequest } = await startServer();
      expect((await sendRequest(requestPath)).status).toBe(401);
    },
  );

  it('refuses the token of another launch', async () => {
    const [first, second] = [await startServer(), await startServer()];
    const response = await second.sendRequest(`/api/commands?${first.tokenQuery}`, {
      body: KEEP_AWAKE_COMMAND,
    });
    expect(response.status).toBe(401);
    expect(second.companion.getState().settings.shouldKeepAwake).toBe(false);
  });

  it.each(['http://page.example', 'http://127.0.0.1:1', 'null'])(
    'refuses a post from origin %s, even with the token',
    async (origin) => {
      const { companion, sendRequest, tokenQuery } = await startServer();
      const response = await sendRequest(`/api/commands?${tokenQuery}`, {
        body: KEEP_AWAKE_COMMAND,
        headers: { origin },
      });
      expect(response.status).toBe(403);
      expect(companion.getState().settings.shouldKeepAwake).toBe(false);
    },
  );

  it.each(['/', '/api/history'])(
    'refuses %s under a name that was rebound to loopback',
    async (route) => {
      const { sendRequest, tokenQuery, port } = await startServer();
      const response = await sendRequest(`${route}?${tokenQuery}`, {
        headers: { host: `page.example:${port}` },
      });
      expect(response.status).toBe(403);
    },
  );

  it('refuses a WebSocket from another origin', async () => {
    const { openSocket } = await startServer();
    await expect(
      once(openSocket('state', { origin: 'http://page.example' }), 'open'),
    ).rejects.toThrow('403');
  });

  it('creates no code for a WebSocket without the token', async () => {
    const { openSocket, companion } = await startServer();
    await expect(once(openSocket('offer', {}, ''), 'open')).rejects.toThrow('401');
    expect(companion.getState().offer.type).toBe('none');
  });

  it('forbids framing and foreign content', async () => {
    const { headers, body } = await (await startServer()).sendRequest('/');
    expect(body).toBe('The window');
    expect(headers['content-security-policy']).toContain("default-src 'none'");
    expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
  });

  it('serves no file outside the UI directory', async () => {
    const { sendRequest, dataDirectory } = await startServer();
    await writeFile(path.join(dataDirectory, 'private.txt'), 'Private text');
    expect((await sendRequest('/%2e%2e/private.txt')).body).not.toContain('Private text');
  });

  it('names the invalid field of a command', async () => {
    const { sendRequest, tokenQuery } = await startServer();
    const response = await sendRequest(`/api/commands?${tokenQuery}`, {
      body: { type: 'revokeDevice' },
    });
    expect(response).toMatchObject({ status: 400, body: expect.stringContaining('publicKey') });
  });
});

it('logs a failed command without the message of a foreign error', async () => {
  const { companion, sendRequest, tokenQuery, logLines } = await startServer();
  vi.spyOn(companion, 'updateSettings').mockRejectedValue(new TypeError('Salary review'));
  await sendRequest(`/api/commands?${tokenQuery}`, { body: KEEP_AWAKE_COMMAND });
  expect(logLines.join()).toContain('Admin command setKeepAwake failed');
  expect(logLines.join()).not.toContain('Salary review');
});

it('pushes each change of state', async () => {
  const { openSocket, desktop } = await startServer();
  const socket = openSocket('state');
  await once(socket, 'message');
  desktop.setLocked(true);
  const [message] = await once(socket, 'message');
  expect(JSON.parse(message).desktopStatus.isLocked).toBe(true);
});

describe('pairing code', () => {
  it('ends when the Pair page’s socket drops', async () => {
    const { openSocket, waitForOffer, companion } = await startServer();
    const socket = openSocket('offer');
    await once(socket, 'open');
    await waitForOffer('valid');
    socket.terminate();
    await waitForOffer('none');
    expect(companion.getState().blocker).toBeNull();
  });

  it('lasts while a second Pair page is open', async () => {
    const { openSocket, companion, sendRequest } = await startServer();
    const sockets = [openSocket('offer'), openSocket('offer')];
    await Promise.all(sockets.map((socket) => once(socket, 'open')));
    sockets[0].close();
    await once(sockets[0], 'close');
    await sendRequest('/');
    expect(companion.getState().offer.type).toBe('valid');
  });
});
