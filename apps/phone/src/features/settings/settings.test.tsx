import { openClient } from '@remote-mac/client';
import { fireEvent, screen } from '@testing-library/react-native';

import { createPhone, getButton } from '../../../test/render-app';

async function openSettings(phone = createPhone()) {
  await phone.launchApp();
  const tab = screen.getByText('Settings');
  await phone.applyChange(() => fireEvent.press(tab));
  return phone;
}

async function readStoredSettings({ services }) {
  return (await openClient(services)).settings.state;
}

it.each([
  ['Resize windows to this phone', 'shouldResizeWindow'],
  ['Show latency', 'showLatency'],
  ['Anonymous diagnostics', 'diagnosticsEnabled'],
])('"%s" starts on and can be switched off', async (name, key) => {
  const phone = await openSettings();
  expect(screen.getByRole('switch', { name })).toBeChecked();

  await phone.pressControl(name, 'switch');

  expect(screen.getByRole('switch', { name })).not.toBeChecked();
  expect(await readStoredSettings(phone)).toMatchObject({ [key]: false });
});

it('saves the default layout', async () => {
  const phone = await openSettings();

  await phone.pressControl('Readable', 'radio');

  expect(screen.getByRole('radio', { name: 'Readable' })).toBeChecked();
  expect(await readStoredSettings(phone)).toMatchObject({ defaultLayout: 'readable' });
});

it('shows a failed save and keeps the stored value', async () => {
  const phone = await openSettings();
  phone.services.appStorage.writeError = new Error('disk full');

  await phone.pressControl('Show latency', 'switch');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Show latency' })).toBeChecked();
});

it('shows the version in About', async () => {
  await (await openSettings()).pressControl('About');

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

describe('renaming the phone', () => {
  async function saveName(name) {
    const phone = await openSettings();
    await phone.pressControl('Rename Test phone');
    await phone.typeText('Name', name);
    await phone.pressControl('Save');
  }

  it('shows the new name', async () => {
    await saveName(' Kitchen iPad ');

    expect(getButton('Rename Kitchen iPad')).toBeOnTheScreen();
  });

  it('refuses an empty name', async () => {
    await saveName(' ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });
});

describe('the biometric lock switch', () => {
  async function pressLockSwitch(result) {
    const phone = await openSettings();
    phone.services.biometrics.result = result;
    await phone.pressControl('Require Face ID', 'switch');
    return phone;
  }

  it('turns on after a successful check', async () => {
    await pressLockSwitch('succeeded');

    expect(screen.getByRole('switch', { name: 'Require Face ID' })).toBeChecked();
  });

  it('stays off after a failed check', async () => {
    await pressLockSwitch('failed');

    expect(screen.getByRole('switch', { name: 'Require Face ID' })).not.toBeChecked();
  });

  it('asks for a passcode on a phone without one', async () => {
    await pressLockSwitch('unavailable');

    expect(screen.getByText('Set a passcode on this phone first')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Require Face ID' })).not.toBeChecked();
  });

  it('stays on when the check for turning it off fails', async () => {
    const phone = await pressLockSwitch('succeeded');
    phone.services.biometrics.result = 'failed';

    await phone.pressControl('Require Face ID', 'switch');

    expect(screen.getByRole('switch', { name: 'Require Face ID' })).toBeChecked();
  });
});
