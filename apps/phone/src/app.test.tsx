import { screen } from '@testing-library/react-native';

import { createPairedPhone, getButton, getHeading, launchPairedPhone } from '../test/render-app';

const LOCK_HEADING = 'Remote Mac is locked';
const STORAGE_HEADING = 'Can’t read your saved data';

describe('the biometric lock', () => {
  async function launchLockedPhone(result) {
    const phone = await createPairedPhone();
    await phone.client.settings.updateSettings({ biometricLockEnabled: true });
    phone.services.biometrics.result = result;
    await phone.launchApp();
    return phone;
  }

  const setAppState = (phone, state) =>
    phone.applyChange(() => phone.services.appState.setState(state));

  it('hides the app after a failed check at launch', async () => {
    await launchLockedPhone('failed');

    expect(getHeading(LOCK_HEADING)).toBeOnTheScreen();
    expect(screen.queryByText('MacBook Pro')).toBeNull();
  });

  it('opens on Unlock', async () => {
    const phone = await launchLockedPhone('failed');
    phone.services.biometrics.result = 'succeeded';

    await phone.pressControl('Unlock');

    expect(screen.getByText('MacBook Pro')).toBeOnTheScreen();
  });

  it('locks in the background, and asks again on return', async () => {
    const phone = await launchLockedPhone('succeeded');
    await setAppState(phone, 'background');
    expect(getHeading(LOCK_HEADING)).toBeOnTheScreen();

    await setAppState(phone, 'active');

    expect(screen.queryByText(LOCK_HEADING)).toBeNull();
  });

  it('resumes a session only after it is unlocked', async () => {
    const phone = await launchLockedPhone('succeeded');
    await phone.pressControl(/^MacBook Pro, /);
    await phone.advanceTime();
    await phone.pressControl('Editor, Draft');
    await phone.layOutSession();
    phone.services.biometrics.result = 'failed';
    await setAppState(phone, 'background');
    await setAppState(phone, 'active');
    expect(phone.host.listMessages('session.resume')).toEqual([]);

    phone.services.biometrics.result = 'succeeded';
    await phone.pressControl('Unlock');

    expect(phone.host.listMessages('session.resume')).toHaveLength(1);
  });

  it('stops prompting once the app is unmounted', async () => {
    const phone = await launchLockedPhone('succeeded');
    const authenticateUser = jest.spyOn(phone.services.biometrics, 'authenticateUser');
    screen.unmount();

    await setAppState(phone, 'background');
    await setAppState(phone, 'active');

    expect(authenticateUser).not.toHaveBeenCalled();
  });

  it('does not lock for a system prompt', async () => {
    await setAppState(await launchLockedPhone('succeeded'), 'inactive');

    expect(screen.queryByText(LOCK_HEADING)).toBeNull();
  });

  it('does not lock when the setting is off', async () => {
    await setAppState(await launchPairedPhone(), 'background');

    expect(screen.queryByText(LOCK_HEADING)).toBeNull();
  });
});

describe('unreadable storage', () => {
  async function launchWithStorage(damageStorage) {
    const phone = await createPairedPhone();
    damageStorage(phone.services.secureStorage);
    await phone.launchApp();
    return phone;
  }

  const deleteKey = ({ items }) => items.delete('identity');

  it.each([
    [/key is missing/, deleteKey],
    [/data is damaged/, ({ items }) => items.set('identity', '{')],
    [/newer version/, ({ items }) => items.set('identity', '{"formatVersion":2,"value":{}}')],
    [/storage didn’t answer/, (storage) => (storage.readError = new Error('locked'))],
  ])('names the cause: %s', async (message, damageStorage) => {
    await launchWithStorage(damageStorage);

    expect(getHeading(STORAGE_HEADING)).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('loses nothing when the store answers on Try again', async () => {
    const phone = await launchWithStorage((storage) => (storage.readError = new Error('locked')));
    phone.services.secureStorage.readError = null;

    await phone.pressControl('Try again');

    expect(screen.getByText('MacBook Pro')).toBeOnTheScreen();
  });

  it('starts afresh after a confirmed Reset', async () => {
    await (await launchWithStorage(deleteKey)).pressControl('Reset');

    expect(getHeading('No desktops paired')).toBeOnTheScreen();
  });

  it('resets nothing when the user declines', async () => {
    const phone = await launchWithStorage(deleteKey);
    phone.services.shouldConfirm = false;

    await phone.pressControl('Reset');
    await phone.pressControl('Try again');

    expect(getHeading(STORAGE_HEADING)).toBeOnTheScreen();
  });
});

describe('a crash while rendering', () => {
  const error = new Error('camera service failed');

  async function crashApp() {
    const phone = await launchPairedPhone();
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    phone.services.camera.getPermission = () => {
      throw error;
    };
    await phone.pressControl('Pair a desktop');
    return phone;
  }

  afterEach(() => jest.restoreAllMocks());

  it('shows the error screen and is reported', async () => {
    const phone = await crashApp();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(phone.services.diagnostics.crashes).toEqual([error]);
  });

  it('returns to Hosts on Restart', async () => {
    await (await crashApp()).pressControl('Restart');

    expect(getButton(/^MacBook Pro, /)).toBeOnTheScreen();
  });
});
