import { screen } from '@testing-library/react-native';
import { Image, RefreshControl } from 'react-native';

import {
  createRunningWindow,
  SCRIPTED_HOST_ADDRESS,
  ScriptedHost,
} from '../../../../../dev/fakes/client/scripted-host';
import { createPairedPhone, getButton, getHeading } from '../../../test/render-app';

const EDITOR = createRunningWindow();
const TERMINAL = createRunningWindow({
  windowId: 42,
  appName: 'Terminal',
  bundleId: 'example.terminal',
  title: 'npm run build',
});
const SEARCH_LABEL = 'Search apps and windows';

/** `prepareHost` runs before the picker connects. */
async function openPicker(prepareHost = (_phone) => undefined) {
  const phone = await createPairedPhone();
  phone.host.windows = [EDITOR, TERMINAL];
  await phone.client.settings.updateSettings({ hasSeenGestureGuide: true });
  await phone.launchApp();
  prepareHost(phone);
  await phone.pressControl(/^MacBook Pro, /);
  await phone.advanceTime();
  return phone;
}

function setWindows(phone, windows) {
  return phone.applyChange(() => phone.host.setWindows(windows));
}

describe('the window list', () => {
  it('is a skeleton while connecting', async () => {
    await openPicker(({ services }) =>
      services.network.endpoints.set(SCRIPTED_HOST_ADDRESS, 'silent'),
    );

    expect(screen.getByText('Connecting…')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading apps')).toBeOnTheScreen();
  });

  it('shows apps and titles before any image arrives', async () => {
    await openPicker(({ host }) => host.replies.set('image.get', null));

    expect(getButton('Editor, Draft')).toBeOnTheScreen();
    expect(getButton('Terminal, npm run build')).toBeOnTheScreen();
  });

  it('shows an icon and a thumbnail for each window', async () => {
    const dataUri = 'data:image/png;base64,AAAA';
    const phone = await openPicker(({ host }) =>
      host.replies.set('image.get', { t: 'image', dataUri }),
    );

    await phone.advanceTime();

    expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri)).toEqual(
      Array(4).fill(dataUri),
    );
  });

  it('groups the windows of one app', async () => {
    await setWindows(await openPicker(), [EDITOR, { ...EDITOR, windowId: 43, title: '' }]);

    expect(screen.getByText('2 windows')).toBeOnTheScreen();
    expect(getButton('Editor, Untitled window')).toBeOnTheScreen();
  });

  it('marks an app that has just launched', async () => {
    await setWindows(await openPicker(), [EDITOR, { ...TERMINAL, isJustLaunched: true }]);

    expect(getButton(/^Terminal, /)).toHaveTextContent(/Just launched/);
  });

  it('says so when no window is open', async () => {
    await setWindows(await openPicker(), []);

    expect(getHeading('No open windows')).toBeOnTheScreen();
  });

  it('says so when the host truncated it', async () => {
    const phone = await openPicker();

    await phone.applyChange(() =>
      phone.host.sendMessage({ t: 'windows', items: [EDITOR], isTruncated: true }),
    );

    expect(screen.getByText(/^Only the first 500 windows/)).toBeOnTheScreen();
  });

  it('is requested again on pull to refresh', async () => {
    const phone = await openPicker();
    phone.host.windows = [TERMINAL];

    await phone.applyChange(() =>
      screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh(),
    );

    expect(screen.queryByText('Editor')).toBeNull();
  });

  it('keeps only the windows that match the search', async () => {
    const phone = await openPicker();

    await phone.typeText(SEARCH_LABEL, 'BUILD ');

    expect(screen.queryByText('Editor')).toBeNull();
    expect(getButton(/^Terminal, /)).toBeOnTheScreen();
  });

  it('says so when nothing matches', async () => {
    const phone = await openPicker();

    await phone.typeText(SEARCH_LABEL, 'spreadsheet');

    expect(getHeading('No match')).toBeOnTheScreen();
  });

  it('stays on screen while reconnecting', async () => {
    const phone = await openPicker();

    await phone.applyChange(() => phone.host.closeConnection());

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    expect(getButton('Editor, Draft')).toBeOnTheScreen();
  });

  it('offers Retry when the host cannot list', async () => {
    const phone = await openPicker(({ host }) =>
      host.replies.set('list', { t: 'error', code: 'INTERNAL' }),
    );
    expect(getHeading('Couldn’t list the windows')).toBeOnTheScreen();
    phone.host.replies.clear();

    await phone.pressControl('Retry');

    expect(getButton('Editor, Draft')).toBeOnTheScreen();
  });
});

describe('an unreachable host', () => {
  async function openUnreachablePicker() {
    const phone = await openPicker(({ services }) => services.network.endpoints.clear());
    phone.services.network.endpoints.set(SCRIPTED_HOST_ADDRESS, phone.host);
    return phone;
  }

  it('shows the VPN hint', async () => {
    await openUnreachablePicker();

    expect(getHeading('Can’t reach this desktop')).toBeOnTheScreen();
    expect(screen.getByText('Away from home?')).toBeOnTheScreen();
  });

  it('connects on Retry', async () => {
    await (await openUnreachablePicker()).pressControl('Retry');

    expect(getButton('Editor, Draft')).toBeOnTheScreen();
  });

  it('connects by itself when it is back', async () => {
    await (await openUnreachablePicker()).advanceTime(3000);

    expect(getButton('Editor, Draft')).toBeOnTheScreen();
  });
});

it.each([
  ['Revoked', 'Pair again', ({ host }) => (host.authenticationResult = 'revoked')],
  [
    'Host identity changed',
    'Pair again',
    ({ services }) =>
      services.network.endpoints.set(SCRIPTED_HOST_ADDRESS, new ScriptedHost(services.clock)),
  ],
  [
    'Local Network access is off',
    'Open settings',
    ({ services }) => services.network.endpoints.set(SCRIPTED_HOST_ADDRESS, 'localNetworkDenied'),
  ],
  [
    'Connect to your home network or VPN',
    'Retry',
    ({ services }) => {
      services.network.endpoints.clear();
      services.networkStatus.hasLocalNetwork = () => false;
    },
  ],
])('shows "%s" with %s', async (heading, action, prepareHost) => {
  await openPicker(prepareHost);

  expect(getHeading(heading)).toBeOnTheScreen();
  expect(getButton(action)).toBeOnTheScreen();
});

it.each([
  ['The desktop is locked', 'HOST_LOCKED'],
  ['The desktop is asleep', 'HOST_ASLEEP'],
  ['Screen Recording permission is missing', 'SCREEN_RECORDING_DENIED'],
  ['Accessibility permission is missing', 'ACCESSIBILITY_DENIED'],
  ['The desktop is pairing a phone', 'PAIRING_IN_PROGRESS'],
])('shows "%s" until the host recovers', async (heading, blocker) => {
  const phone = await openPicker(({ host }) => host.setBlocker(blocker));
  expect(getHeading(heading)).toBeOnTheScreen();

  await phone.applyChange(() => phone.host.setBlocker(null));

  expect(getButton('Editor, Draft')).toBeOnTheScreen();
});

describe('after a session', () => {
  async function streamEditor() {
    const phone = await openPicker();
    await phone.pressControl('Editor, Draft');
    await phone.layOutSession();
    return phone;
  }

  async function closeStreamedWindow(remainingWindows = [TERMINAL]) {
    const phone = await streamEditor();
    await phone.applyChange(() => {
      phone.host.sendMessage({
        t: 'session.ended',
        sessionId: phone.host.sessionId,
        reason: 'windowClosed',
      });
      phone.host.setWindows(remainingWindows);
    });
    return phone;
  }

  it('the first row resumes the window', async () => {
    const phone = await streamEditor();
    await phone.pressControl('Switch app');

    await phone.pressControl('Resume Editor');
    await phone.layOutSession();

    expect(phone.host.listMessages('session.start')).toMatchObject([
      { windowId: 41 },
      { windowId: 41 },
    ]);
  });

  it('Disconnect ends it and returns to Hosts', async () => {
    const phone = await streamEditor();

    await phone.pressControl('Disconnect');

    expect(phone.host.listMessages('session.end')).toHaveLength(1);
    expect(getHeading('Hosts')).toBeOnTheScreen();
  });

  it('Pair again opens the scanner when the phone was revoked', async () => {
    const phone = await streamEditor();
    await phone.applyChange(() => phone.host.sendAuthentication('revoked'));

    await phone.pressControl('Pair again');

    expect(getHeading('Scan the code on your desktop')).toBeOnTheScreen();
  });

  it('the picker waits for an app that has quit', async () => {
    await closeStreamedWindow();

    expect(screen.getByText('Waiting for Editor to reopen')).toBeOnTheScreen();
  });

  it('the phone stays awake until the wait ends', async () => {
    const phone = await closeStreamedWindow();
    expect(phone.services.isKeptAwake).toBe(true);

    await phone.pressControl('Cancel');

    expect(phone.services.isKeptAwake).toBe(false);
  });

  it('the phone stays awake in the relaunched app', async () => {
    const phone = await closeStreamedWindow();

    await setWindows(phone, [TERMINAL, { ...EDITOR, windowId: 50 }]);
    await phone.layOutSession();

    expect(phone.services.isKeptAwake).toBe(true);
  });

  it('the relaunched app opens by itself', async () => {
    const phone = await closeStreamedWindow();

    await setWindows(phone, [TERMINAL, { ...EDITOR, windowId: 50 }]);
    await phone.layOutSession();

    expect(phone.host.listMessages('session.start').at(-1)).toMatchObject({ windowId: 50 });
  });

  it('an app that relaunches before the picker shows still opens', async () => {
    const phone = await closeStreamedWindow([TERMINAL, { ...EDITOR, windowId: 50 }]);

    await phone.layOutSession();

    expect(phone.host.listMessages('session.start').at(-1)).toMatchObject({ windowId: 50 });
  });

  it('Cancel ends the wait', async () => {
    const phone = await closeStreamedWindow();

    await phone.pressControl('Cancel');

    expect(screen.queryByText('Waiting for Editor to reopen')).toBeNull();
  });
});
