import { DesktopError } from '../../apps/companion/src/desktop/desktop-error';
import {
  connectNodeClient,
  openNodeClient,
  pairNodeClient,
  streamWindow,
} from '../../dev/node-client/node-client';
import { revokeAllDevices } from '../browser/support/pairing';
import { openSession } from '../browser/support/session-page';
import { expect, test } from './fixtures';
import { listBlockers } from './list-blockers';
import { LONG_NAME } from './sample-hosts';

const EDITOR = /^Editor, /;
const MAIN_SCREEN = { isMainScreen: true };

test('streaming and its controls', async ({ phone, companion, desktop, captureScreen }) => {
  await phone.openPaired(companion, { settings: { hasSeenGestureGuide: false } });
  const session = await openSession(phone, EDITOR);
  await captureScreen('session-gesture-guide', MAIN_SCREEN);
  await phone.getButton('Got it').tap();
  await expect(session.latency).toBeVisible();
  await captureScreen('session-streaming', MAIN_SCREEN);

  await phone.getButton('Layout').tap();
  await captureScreen('session-layout-menu', MAIN_SCREEN);
  await session.openKeyboard();
  await session.tapModifier('Command');
  await captureScreen('session-keyboard', MAIN_SCREEN);
  await phone.getButton('Keyboard').tap();

  desktop.launchWindow();
  await expect(phone.getButton('Show Trails')).toBeVisible();
  await captureScreen('session-just-launched', MAIN_SCREEN);
  desktop.launchWindow({ appName: LONG_NAME, bundleId: 'long.name' });
  await expect(phone.getButton(`Show ${LONG_NAME}`)).toBeVisible();
  await captureScreen('session-just-launched-long-name');
});

test('gestures', async ({ phone, page, companion, desktop, captureScreen }) => {
  await phone.openPaired(companion);
  const session = await openSession(phone, EDITOR);
  // The feedback fades faster than a screenshot is taken.
  const content = '[data-testid="gesture-feedback"] > * { opacity: 1 !important }';
  const feedbackStyle = await page.addStyleTag({ content });
  await session.holdAt({ x: 150, y: 330 });
  await expect.poll(() => desktop.editor.contextMenu).not.toBeNull();
  await captureScreen('session-right-click');
  await feedbackStyle.evaluate((element: Element) => element.remove());
  await session.tapAt({ x: 40, y: 200 });

  await session.holdAt({ x: 330, y: 330 });
  await expect.poll(async () => (await session.measurePicture()).height).toBeLessThan(700);
  await captureScreen('session-context-menu');
  await session.tapAt({ x: 40, y: 300 });
  await expect.poll(() => desktop.editor.contextMenu).toBeNull();

  await session.selectMode('Trackpad');
  await session.pinchAt({ x: 120, y: 300 }, 2.2);
  await session.dragBetween({ x: 200, y: 500 }, { x: 120, y: 380 });
  await phone.getButton('Hide toolbar').tap();
  await captureScreen('session-zoomed-trackpad');

  await phone.getButton('Show toolbar').tap();
  desktop.shouldFailFocus = true;
  await session.tapAt({ x: 200, y: 400 });
  await expect(page.getByText('Input not delivered')).toBeVisible();
  await captureScreen('session-input-refused');
});

test('simulator', async ({ phone, companion, captureScreen }) => {
  await phone.openPaired(companion);
  await openSession(phone, /^Simulator, /);
  await captureScreen('session-simulator', MAIN_SCREEN);
});

test('terminal on Linux', async ({ phone, companion, desktop, captureScreen }) => {
  Object.assign(desktop, { platform: 'linux' });
  await phone.openPaired(companion);
  const session = await openSession(phone, /^Terminal, /);
  await session.openKeyboard();
  await session.tapModifier('Ctrl');
  await session.tapModifier('Ctrl');
  await captureScreen('session-keyboard-linux', MAIN_SCREEN);
});

test('menu palette', async ({ phone, page, companion, desktop, captureScreen }) => {
  await phone.openPaired(companion);
  const session = await openSession(phone, EDITOR);
  const readMenus = desktop.readMenus.bind(desktop);
  let rejectRead = (_error: Error): void => undefined;
  desktop.readMenus = () => new Promise((_resolve, reject) => (rejectRead = reject));
  await phone.getButton('Menus').tap();
  await captureScreen('menu-palette-loading');
  rejectRead(new DesktopError('TIMEOUT', 'The app does not answer'));
  await expect(phone.getHeading('Couldn’t read the menus')).toBeVisible();
  await captureScreen('menu-palette-failed');

  desktop.readMenus = readMenus;
  await phone.getButton('Try again').tap();
  const searchField = page.getByRole('searchbox', { name: 'Search commands' });
  await searchField.fill('save');
  await expect(session.getCommand('Save All')).toBeVisible();
  await captureScreen('menu-palette-search', MAIN_SCREEN);
  await searchField.fill('spreadsheet');
  await captureScreen('menu-palette-no-match');
  await searchField.fill('auto');
  await session.getCommand('Auto Save').tap();

  await expect(searchField).toBeHidden();
  await phone.getButton('Menus').tap();
  await captureScreen('menu-palette-recent');
  await phone.getButton('File menu').tap();
  await captureScreen('menu-palette-submenu');

  await phone.getButton('Close').tap();
  desktop.editor.customMenus = [];
  await phone.getButton('Menus').tap();
  await expect(phone.getHeading('No menus')).toBeVisible();
  await captureScreen('menu-palette-no-menus');
});

test('clipboard', async ({ phone, page, companion, desktop, captureScreen }) => {
  await phone.openPaired(companion);
  await openSession(phone, EDITOR);
  await phone.getButton('Clipboard').tap();
  await captureScreen('clipboard-initial');

  async function exchangeText(phoneText: string, desktopText: string | null) {
    await phone.setClipboard(phoneText ? { type: 'text', text: phoneText } : { type: 'empty' });
    desktop.clipboard = desktopText;
    await phone.getButton(/^Paste from/).tap();
    await phone.getButton('Get desktop text').tap();
    await expect(phone.getButton('Get desktop text')).toBeEnabled();
  }

  await exchangeText('', null);
  await captureScreen('clipboard-empty-and-not-text');
  await exchangeText('Make the trail rows a little taller 👋', 'git switch -c taller-rows');
  await captureScreen('clipboard', MAIN_SCREEN);
  await phone.getButton('Send phone text to desktop').tap();
  await phone.getButton('Copy').tap();
  await expect(page.getByText(/^Sent to/)).toBeVisible();
  await captureScreen('clipboard-sent');

  desktop.writeClipboard = () => Promise.reject(new DesktopError('TIMEOUT', 'No answer'));
  await phone.getButton('Send phone text to desktop').tap();
  await expect(page.getByText(/^Couldn’t send/)).toBeVisible();
  await captureScreen('clipboard-failed');

  await phone.getButton('Clear').tap();
  const longText = 'Compiling trail-list.tsx\n'.repeat(60_000);
  await exchangeText(longText, longText);
  await captureScreen('clipboard-too-large');
});

test('interruptions', async ({ phone, companion, desktop, captureScreen }) => {
  await phone.openPaired(companion);
  const session = await openSession(phone, EDITOR);
  const pause = {
    name: 'paused',
    heading: /^Paused$/,
    setActive: (isActive: boolean) => phone.setAppState(isActive ? 'inactive' : 'active'),
  };
  for (const { name, heading, setActive } of [pause, ...listBlockers(companion, desktop)]) {
    await setActive(true);
    await expect(phone.getHeading(heading)).toBeVisible();
    await captureScreen(`session-${name}`, { isMainScreen: name === 'locked' });
    await setActive(false);
    await expect(session.latency).toBeVisible();
  }

  await phone.setHasLocalNetwork(false);
  await expect(phone.getHeading('Reconnecting…')).toBeVisible();
  await captureScreen('session-reconnecting');
  await expect(phone.getButton('Reconnect')).toBeVisible();
  await captureScreen('session-no-network', MAIN_SCREEN);
});

test('endings', async ({ phone, companion, desktop, captureScreen }) => {
  const tablet = await openNodeClient();
  await tablet.client.settings.updateSettings({ displayName: 'Kitchen iPad' });
  const pairedTablet = await pairNodeClient(companion, tablet);
  await phone.openPaired(companion);
  const session = await openSession(phone, EDITOR);

  async function captureEndedState(name: string, heading: RegExp) {
    await expect(phone.getHeading(heading)).toBeVisible();
    await captureScreen(`session-${name}`);
  }
  async function reconnectSession() {
    await phone.getButton('Reconnect').tap();
    await expect(session.latency).toBeVisible();
  }

  const tabletController = await connectNodeClient(pairedTablet);
  await streamWindow(tabletController, ({ appName }) => appName === 'Terminal');
  await captureEndedState('preempted', /took over$/);
  tabletController.close();
  await reconnectSession();
  companion.endSession();
  await captureEndedState('ended-by-desktop', /ended this session$/);
  await reconnectSession();
  desktop.stopCaptures('captureFailed');
  await captureEndedState('capture-failed', /^Can’t capture/);

  const openCapture = desktop.openCapture.bind(desktop);
  let unblockCapture = (): void => undefined;
  const captureUnblocked = new Promise<void>((resolve) => (unblockCapture = resolve));
  desktop.openCapture = (...parameters) => captureUnblocked.then(() => openCapture(...parameters));
  await phone.getButton('Reconnect').tap();
  await captureEndedState('connecting', /^Connecting…$/);
  unblockCapture();
  await revokeAllDevices(companion);
  await captureEndedState('revoked', /^Revoked$/);
});
