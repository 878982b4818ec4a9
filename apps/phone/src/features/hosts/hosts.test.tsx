import { fireEvent, screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  createRunningWindow,
  SCRIPTED_HOST_ADDRESS,
  ScriptedHost,
} from '../../../../../dev/fakes/client/scripted-host';
import {
  createPairedPhone,
  createPhone,
  getButton,
  getHeading,
  launchPairedPhone,
} from '../../../test/render-app';

const LAST_WINDOW = {
  windowId: 41,
  bundleId: 'example.editor',
  appName: 'Editor',
  view: { layoutMode: 'fitHeight', zoom: 2 },
};

describe('Hosts without a host', () => {
  it('shows the empty state with the Pair button', async () => {
    await createPhone().launchApp();

    expect(getHeading('No desktops paired')).toBeOnTheScreen();
    expect(getButton('Pair a desktop')).toBeOnTheScreen();
  });

  it('links to the setup steps', async () => {
    const phone = createPhone();
    await phone.launchApp();

    await phone.pressControl('Set up the companion app');

    expect(screen.getByText('Install the companion')).toBeOnTheScreen();
  });
});

describe('the host list', () => {
  it('shows the name, status, address and last connection', async () => {
    const phone = await createPairedPhone();
    phone.services.clock.skipTime(12 * 60_000);

    await phone.launchApp();

    expect(
      getButton('MacBook Pro, Online, 192.168.1.24, Connected 12 minutes ago'),
    ).toBeOnTheScreen();
  });

  it('shows "Checking…" until the host answers', async () => {
    const phone = await createPairedPhone();
    phone.services.network.endpoints.set(SCRIPTED_HOST_ADDRESS, 'silent');

    await phone.launchApp();

    expect(screen.getByText('Checking…')).toBeOnTheScreen();
  });

  it('notices by itself that a host has gone offline', async () => {
    const phone = await launchPairedPhone();
    phone.services.network.endpoints.clear();

    await phone.advanceTime(10_000);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('sends no probe from the background', async () => {
    const phone = await launchPairedPhone();
    await phone.applyChange(() => phone.services.appState.setState('background'));
    phone.services.network.dialledAddresses.length = 0;

    await phone.advanceTime(10_000);

    expect(phone.services.network.dialledAddresses).toEqual([]);
  });

  it('asks for the home network or VPN when there is none', async () => {
    const phone = await launchPairedPhone();
    phone.services.network.endpoints.clear();

    await phone.applyChange(() => phone.services.networkStatus.changeNetwork(false));

    expect(screen.getByText('Connect to your home network or VPN')).toBeOnTheScreen();
  });

  it('does not ask for a network when a host answers over an invisible VPN', async () => {
    const phone = await launchPairedPhone();

    await phone.applyChange(() => phone.services.networkStatus.changeNetwork(false));

    expect(screen.queryByText('Connect to your home network or VPN')).toBeNull();
  });

  it('offers to pair a revoked host again', async () => {
    const phone = await createPairedPhone();
    phone.host.authenticationResult = 'revoked';
    await phone.launchApp();
    expect(screen.getByText('Revoked')).toBeOnTheScreen();

    await phone.pressControl('Pair again');

    expect(getHeading('Scan the code on your desktop')).toBeOnTheScreen();
  });

  it('warns when the host answers with another key', async () => {
    const phone = await createPairedPhone();
    phone.services.network.endpoints.set(
      SCRIPTED_HOST_ADDRESS,
      new ScriptedHost(phone.services.clock),
    );

    await phone.launchApp();

    expect(screen.getByText('Host identity changed')).toBeOnTheScreen();
  });

  async function pressResume(runningWindows) {
    const phone = await createPairedPhone();
    phone.host.windows = runningWindows;
    await phone.client.hosts.saveHost({
      ...phone.client.hosts.getHost('host-1'),
      lastWindow: LAST_WINDOW,
    });
    await phone.launchApp();
    await phone.pressControl('Resume Editor');
    await phone.advanceTime();
    return phone;
  }

  it('says so when the app to resume has quit', async () => {
    await pressResume([]);

    expect(screen.getByText(/^Editor isn’t open on the desktop/)).toBeOnTheScreen();
  });

  it('resumes the last app with one tap', async () => {
    const phone = await pressResume([createRunningWindow()]);

    await phone.layOutSession();

    expect(phone.host.listMessages('session.start')).toMatchObject([{ windowId: 41 }]);
  });
});

describe('swiping a host left', () => {
  const swipeHost = (phone) =>
    phone.applyChange(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen());

  it('removes it and sends a revoke request after a confirmation', async () => {
    const phone = await launchPairedPhone();

    await swipeHost(phone);

    expect(phone.services.confirmationRequests).toMatchObject([{ title: 'Remove “MacBook Pro”?' }]);
    expect(phone.host.listMessages('device.revoke')).toHaveLength(1);
    expect(getHeading('No desktops paired')).toBeOnTheScreen();
  });

  it('keeps it when the user declines', async () => {
    const phone = await launchPairedPhone();
    phone.services.shouldConfirm = false;

    await swipeHost(phone);

    expect(screen.getByText('MacBook Pro')).toBeOnTheScreen();
  });

  it('keeps it and says so when the removal cannot be saved', async () => {
    const phone = await launchPairedPhone();
    phone.services.secureStorage.writeError = new Error('disk full');

    await swipeHost(phone);

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByText('MacBook Pro')).toBeOnTheScreen();
  });

  it('has a screen reader action as its alternative', async () => {
    const phone = await launchPairedPhone();
    const card = getButton(/^MacBook Pro, /);

    await phone.applyChange(() =>
      fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } }),
    );

    expect(getHeading('No desktops paired')).toBeOnTheScreen();
  });
});

describe('host details', () => {
  async function openDetails() {
    const phone = await launchPairedPhone();
    await phone.pressControl('Details of MacBook Pro');
    return phone;
  }

  async function typeNickname(phone, text) {
    await phone.pressControl('Rename MacBook Pro');
    await phone.typeText('Nickname', text);
  }

  async function addAddress(phone, text) {
    await phone.pressControl('Add an address');
    await phone.typeText('Address', text);
    await phone.pressControl('Save');
  }

  it('shows the key fingerprint', async () => {
    const phone = await openDetails();

    expect(screen.getByLabelText(phone.client.getKeyFingerprint('host-1'))).toBeOnTheScreen();
  });

  it('shows a new nickname in the list', async () => {
    const phone = await openDetails();
    await typeNickname(phone, '  Work Mac ');

    await phone.pressControl('Save');
    await phone.pressControl('Back');

    expect(getButton(/^Work Mac, Online/)).toBeOnTheScreen();
    expect(phone.services.confirmationRequests).toEqual([]);
  });

  it('refuses an empty nickname', async () => {
    const phone = await openDetails();
    await typeNickname(phone, '   ');

    await phone.pressControl('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('keeps the typed text when the save fails', async () => {
    const phone = await openDetails();
    await typeNickname(phone, 'Work Mac');
    phone.services.secureStorage.writeError = new Error('disk full');

    await phone.pressControl('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Work Mac');
  });

  it('asks before it discards typed text', async () => {
    const phone = await openDetails();
    await typeNickname(phone, 'Work Mac');
    phone.services.shouldConfirm = false;

    await phone.pressControl('Back');

    expect(phone.services.confirmationRequests).toMatchObject([{ confirmLabel: 'Discard' }]);
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Work Mac');
  });

  it('adds an address whatever its spaces and letter case', async () => {
    await addAddress(await openDetails(), ' My-Mac.Tail1234.TS.net ');

    expect(screen.getByText('my-mac.tail1234.ts.net')).toBeOnTheScreen();
  });

  it('refuses a public address', async () => {
    await addAddress(await openDetails(), '203.0.113.7');

    expect(screen.getByText(/^Enter a private address/)).toBeOnTheScreen();
  });

  it('accepts a corrected address after a refused one', async () => {
    const phone = await openDetails();
    await addAddress(phone, '203.0.113.7');

    await phone.typeText('Address', '100.88.12.7');
    await phone.pressControl('Save');

    expect(getButton('Remove 100.88.12.7')).toBeOnTheScreen();
  });

  it('removes an added address', async () => {
    const phone = await openDetails();
    await addAddress(phone, '100.88.12.7');

    await phone.pressControl('Remove 100.88.12.7');

    expect(screen.queryByText('100.88.12.7')).toBeNull();
  });

  it('returns to Hosts after the host is removed', async () => {
    const phone = await openDetails();

    await phone.pressControl('Remove this desktop');

    expect(getHeading('No desktops paired')).toBeOnTheScreen();
  });
});
