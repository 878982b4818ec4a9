import { expect, it, onTestFinished } from 'vitest';

import { waitUntil } from '../../../../dev/fakes/wait-until';
import { openTestMac } from '../../test/open-test-mac';
import { AppShell } from './app-shell';

const ADMIN_URL = 'http://127.0.0.1:1/#token=t';
const DEVICE = { displayName: 'Café’s iPhone', isConnected: false };
const SESSION = { deviceName: 'Café’s iPhone', appName: 'Xcode', status: 'streaming' };
const MISSING_PERMISSION = {
  desktopStatus: { permissions: { screenRecording: 'stale', accessibility: 'granted' } },
};

async function startShell(initialState = {}) {
  const { app, context, desktop } = await openTestMac();
  let state = {
    desktopStatus: await desktop.getStatus(),
    devices: [DEVICE],
    session: null,
    approval: null,
    settings: { shouldKeepAwake: false },
    ...initialState,
  };
  let notifyChange = () => {};
  function setState(changes) {
    state = { ...state, ...changes };
    notifyChange();
  }
  const companion = {
    getState: () => state,
    subscribe: (listener) => ((notifyChange = listener), () => {}),
    endSession: () => setState({ session: null }),
    updateSettings: async (settings) => setState({ settings }),
  };
  const shell = new AppShell({ context, companion, desktop, adminUrl: ADMIN_URL });
  onTestFinished(() => shell.close());

  /** Requests are served in order, so earlier ones have arrived once this one is answered. */
  async function listRequests(method) {
    await context.bridge.sendRequest('getHostInfo', {});
    return app.listRequests(method);
  }
  async function readMenu() {
    const { items } = (await listRequests('setStatusMenu')).at(-1)!;
    return items.map(
      ({ label, command }) => (command?.isChecked ? '✓ ' : '') + ((label ?? command)?.title ?? '-'),
    );
  }
  const selectItem = (itemId) => app.sendEvent({ menuItemSelected: { itemId } });
  const waitForItem = (title) =>
    waitUntil(`the menu has "${title}"`, async () => (await readMenu()).includes(title));
  return { app, setState, listRequests, readMenu, selectItem, waitForItem };
}

it('starts without a window once a phone is paired', async () => {
  expect(await (await startShell()).listRequests('showWindow')).toEqual([]);
});

it('opens the window while no phone is paired', async () => {
  expect(await (await startShell({ devices: [] })).listRequests('showWindow')).toMatchObject([
    { url: ADMIN_URL },
  ]);
});

it('opens Permissions while one is missing', async () => {
  const { listRequests } = await startShell(MISSING_PERMISSION);
  expect(await listRequests('showWindow')).toMatchObject([
    { url: `${ADMIN_URL}&page=permissions` },
  ]);
});

it('brings the window forward once for an approval, without reloading it', async () => {
  const { setState, listRequests } = await startShell();
  setState({ approval: { approvalId: 'a' } });
  setState({ approval: { approvalId: 'a' } });
  expect(await listRequests('showWindow')).toEqual([{ url: ADMIN_URL, shouldReload: false }]);
});

it('offers Disconnect during a session', async () => {
  expect(await (await startShell({ session: SESSION })).readMenu()).toEqual([
    'Café’s iPhone is using Xcode',
    'Disconnect',
    '-',
    'Pair a Phone…',
    'Open Remote Mac…',
    '-',
    'Keep This Mac Awake',
    'Open at Login',
  ]);
});

it.each([
  [{}, 'No phone connected'],
  [{ devices: [{ ...DEVICE, isConnected: true }] }, 'Café’s iPhone is connected'],
  [{ session: { ...SESSION, status: 'paused' } }, 'Café’s iPhone is paused in Xcode'],
  [MISSING_PERMISSION, 'Permissions needed'],
])('describes the state %j as "%s"', async (state, title) => {
  expect((await (await startShell(state)).readMenu())[0]).toBe(title);
});

it.each([
  ['disconnect', 'No phone connected'],
  ['openAtLogin', '✓ Open at Login'],
  ['keepAwake', '✓ Keep This Mac Awake'],
])('runs the command %s', async (itemId, expectedTitle) => {
  const { selectItem, waitForItem } = await startShell({ session: SESSION });
  selectItem(itemId);
  expect(await waitForItem(expectedTitle)).toBe(true);
});

it('opens the Pair page from the menu', async () => {
  const { app, selectItem } = await startShell();
  selectItem('pair');
  expect(await waitUntil('the window opens', () => app.listRequests('showWindow')[0])).toEqual({
    url: `${ADMIN_URL}&page=pair`,
    shouldReload: true,
  });
});

it('applies a saved keep-awake setting at start', async () => {
  const { app } = await startShell({ settings: { shouldKeepAwake: true } });
  expect(await waitUntil('the activity starts', () => app.listRequests('setActivity')[0])).toEqual({
    mode: 'keepAwake',
  });
});
