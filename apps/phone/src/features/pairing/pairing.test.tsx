import { fireEvent, screen } from '@testing-library/react-native';

import { SCRIPTED_HOST_ADDRESS, ScriptedHost } from '../../../../../dev/fakes/client/scripted-host';
import { createPairedPhone, createPhone, getButton, getHeading } from '../../../test/render-app';

const RETRY_DURATION_MS = 4000;

async function openPair({ phone = createPhone(), permission = 'granted' } = {}) {
  phone.services.camera.permission = permission;
  await phone.launchApp();
  await phone.pressControl('Pair a desktop');
  return phone;
}

function scanCode(phone, code = phone.host.createCode()) {
  const scanner = screen.getByTestId('scanner');
  return phone.applyChange(() => fireEvent(scanner, 'scan', code));
}

async function waitForApproval() {
  const phone = await openPair();
  phone.host.authenticationResult = 'pending';
  await scanCode(phone);
  return phone;
}

describe('the camera', () => {
  it('is explained before the system asks', async () => {
    const phone = await openPair({ permission: 'undetermined' });
    expect(getHeading('Scan a code to pair')).toBeOnTheScreen();

    await phone.pressControl('Continue');

    expect(getHeading('Scan the code on your desktop')).toBeOnTheScreen();
  });

  it('offers Open settings when it is denied', async () => {
    const phone = await openPair({ permission: 'denied' });

    await phone.pressControl('Open settings');

    expect(getHeading('Camera access is off')).toBeOnTheScreen();
    expect(phone.services.hasOpenedSystemSettings).toBe(true);
  });

  it('starts when the user returns from allowing it', async () => {
    const phone = await openPair({ permission: 'denied' });
    phone.services.camera.permission = 'granted';

    await phone.applyChange(() => phone.services.appState.setState('active'));

    expect(screen.getByTestId('scanner')).toHaveProp('isActive', true);
  });

  it('stops in the background', async () => {
    const phone = await openPair();

    await phone.applyChange(() => phone.services.appState.setState('background'));

    expect(screen.getByTestId('scanner')).toHaveProp('isActive', false);
  });

  it('has a message when the phone has none', async () => {
    await openPair();

    fireEvent(screen.getByTestId('scanner'), 'unavailable');

    expect(getHeading('No camera available')).toBeOnTheScreen();
  });
});

describe('a refused code', () => {
  it.each([
    ['That isn’t a Remote Mac code', { hostPublicKey: undefined }],
    ['Update Remote Mac', { v: 2 }],
    ['Code expired, refresh on desktop', { expiresAt: 0 }],
    ['This code has a public address', { addresses: ['203.0.113.7'] }],
  ])('shows "%s" and dials nothing', async (heading, overrides) => {
    const phone = await openPair();

    await scanCode(phone, phone.host.createCode(overrides));

    expect(getHeading(heading)).toBeOnTheScreen();
    expect(phone.services.network.dialledAddresses).toEqual([]);
  });

  it('returns to the scanner on Try again', async () => {
    const phone = await openPair();
    await scanCode(phone, 'https://example.com');

    await phone.pressControl('Try again');

    expect(getHeading('Scan the code on your desktop')).toBeOnTheScreen();
  });
});

describe('connecting', () => {
  it('names the host', async () => {
    const phone = await openPair();
    phone.services.network.endpoints.set(SCRIPTED_HOST_ADDRESS, 'silent');

    await scanCode(phone);

    expect(screen.getByText('Looking for “MacBook Pro” on your network.')).toBeOnTheScreen();
  });

  it.each([
    ['Can’t reach this desktop', ({ network }) => network.endpoints.clear()],
    [
      'Local Network access is off',
      ({ network }) => network.endpoints.set(SCRIPTED_HOST_ADDRESS, 'localNetworkDenied'),
    ],
    [
      'Host identity changed',
      ({ network, clock }) => network.endpoints.set(SCRIPTED_HOST_ADDRESS, new ScriptedHost(clock)),
    ],
    [
      'Connect to your home network or VPN',
      ({ network, networkStatus }) => {
        network.endpoints.clear();
        networkStatus.changeNetwork(false);
      },
    ],
    [
      'Couldn’t save this desktop',
      ({ secureStorage }) => (secureStorage.writeError = new Error('disk full')),
    ],
  ])('can fail with "%s"', async (heading, causeFailure) => {
    const phone = await openPair();
    causeFailure(phone.services);

    await scanCode(phone);
    await phone.advanceTime(RETRY_DURATION_MS);

    expect(getHeading(heading)).toBeOnTheScreen();
  });
});

describe('the approval', () => {
  it('counts down from 60 s', async () => {
    const phone = await waitForApproval();
    expect(getHeading('Waiting for approval on your desktop')).toBeOnTheScreen();
    expect(screen.getByLabelText('60 seconds left')).toBeOnTheScreen();

    phone.services.clock.skipTime(2000);
    await phone.advanceTime(250);

    expect(screen.getByLabelText('58 seconds left')).toBeOnTheScreen();
  });

  it.each([
    ['Pairing rejected', 'rejected'],
    ['Approval timed out', 'timedOut'],
    ['Another phone is waiting', 'busy'],
  ])('can end with "%s"', async (heading, result) => {
    const phone = await waitForApproval();

    await phone.applyChange(() => phone.host.sendAuthentication(result));

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  it('saves no host when it arrives after Cancel', async () => {
    const phone = await waitForApproval();
    await phone.pressControl('Cancel');

    await phone.applyChange(() => phone.host.sendAuthentication('accepted'));

    expect(getHeading('No desktops paired')).toBeOnTheScreen();
  });

  it('plays a haptic for the scan and one for the approval', async () => {
    const phone = await waitForApproval();

    await phone.applyChange(() => phone.host.sendAuthentication('accepted'));

    expect(phone.services.haptics).toEqual(['impact', 'success']);
  });
});

describe('the nickname', () => {
  it('is prefilled from the host', async () => {
    await scanCode(await openPair());

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('MacBook Pro');
  });

  it('is saved, and Hosts lists it', async () => {
    const phone = await openPair();
    await scanCode(phone);

    await phone.typeText('Nickname', 'Work Mac');
    await phone.pressControl('Save');

    expect(getButton(/^Work Mac, Online/)).toBeOnTheScreen();
  });
});

describe('a known host', () => {
  it('is updated, not added a second time', async () => {
    const phone = await openPair({ phone: await createPairedPhone() });
    await scanCode(phone);

    await phone.pressControl('Save');

    expect(screen.getAllByRole('button', { name: /^MacBook Pro, / })).toHaveLength(1);
  });

  it('takes a confirmation before its key is replaced', async () => {
    const phone = await openPair({ phone: await createPairedPhone() });
    const reinstalledHost = new ScriptedHost(phone.services.clock);
    phone.services.network.endpoints.set(SCRIPTED_HOST_ADDRESS, reinstalledHost);
    await scanCode(phone, reinstalledHost.createCode());
    expect(reinstalledHost.hellos).toEqual([]);

    await phone.pressControl('Trust and pair');

    expect(getHeading('Paired')).toBeOnTheScreen();
  });
});
