import fastify from 'fastify';

import { expect, test } from './support/companion-fixtures';

test('moves between pages with the keyboard', async ({ companionWindow, page }) => {
  await companionWindow.openWindow('devices');
  await expect(companionWindow.getHeading('Devices')).toBeVisible();
  for (const key of ['Tab', 'Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(companionWindow.getHeading('History')).toBeVisible();
});

test('opens the page that the menu-bar app requests, each time', async ({ companionWindow }) => {
  await companionWindow.openWindow('pair');
  await companionWindow.getButton('History').click();
  await companionWindow.openWindow('pair');
  await expect(companionWindow.qrCode).toBeVisible();
});

test('says when the companion has stopped', async ({ host, companionWindow }) => {
  await companionWindow.openWindow();
  await expect(companionWindow.qrCode).toBeVisible();
  await host.adminServer.close();
  await expect(companionWindow.getHeading('The companion isn’t running')).toBeVisible();
});

test('says when its link is from an earlier launch', async ({ host, companionWindow, page }) => {
  await page.goto(host.adminServer.url.replace(/token=.*/, 'token=earlier'));
  await expect(companionWindow.getHeading('This link is out of date')).toBeVisible();
});

test.describe('a page on another origin', () => {
  const otherServer = fastify({ forceCloseConnections: true });
  otherServer.get('/', (_request, reply) => reply.type('text/html').send('<body></body>'));
  test.beforeAll(() => otherServer.listen({ host: '127.0.0.1', port: 0 }));
  test.afterAll(() => otherServer.close());
  test.beforeEach(({ page }) => page.goto(otherServer.listeningOrigin));

  test('cannot frame the window', async ({ host, page }) => {
    const refusal = page.waitForEvent('requestfailed');
    await page.setContent(`<iframe src="${host.adminServer.url}"></iframe>`);
    expect((await refusal).failure().errorText).toBe('net::ERR_BLOCKED_BY_RESPONSE');
  });

  test('cannot read the state, even with the token', async ({ host, page }) => {
    const socketUrl = host.adminServer.url.replace('http:', 'ws:').replace('#', 'api/state?');
    const eventType = await page.evaluate(
      (url) =>
        new Promise((resolve) => {
          const socket = new WebSocket(url);
          socket.onmessage = socket.onerror = (event) => resolve(event.type);
        }),
      socketUrl,
    );
    expect(eventType).toBe('error');
  });
});
