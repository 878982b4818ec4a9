import { describe, expect, it } from 'vitest';

import { openTestMac } from '../../../../test/open-test-mac';

async function openSimulator() {
  const mac = await openTestMac();
  const { simulator } = mac.fake;
  await mac.desktop.focusWindow(simulator.windowId);
  const sendCommand = (command) => mac.desktop.sendSimulatorCommand(simulator.windowId, command);
  return { ...mac, simulator, windowId: simulator.windowId, sendCommand };
}

describe('Simulator', () => {
  it.each(['portrait', 'landscape'] as const)(
    'maps the corners of the %s device screen',
    async (orientation) => {
      const { desktop, fake, simulator, windowId, sendCommand } = await openSimulator();
      await sendCommand({ type: 'rotate', orientation });
      const corners = [
        { x: 1, y: 1 },
        { x: simulator.frame.width - 1, y: simulator.frame.height - 1 },
      ];
      for (const point of corners) {
        await desktop.focusWindow(windowId, point);
        await desktop.sendPointer(windowId, {
          type: 'down',
          point,
          button: 'left',
          clickCount: 1,
          modifiers: [],
        });
      }
      expect(simulator.orientation).toBe(orientation);
      expect(fake.inputLog.filter(({ type }) => type === 'down').map(({ point }) => point)).toEqual(
        corners,
      );
    },
  );

  it('goes to the home screen', async () => {
    const { simulator, sendCommand } = await openSimulator();
    await sendCommand({ type: 'home' });
    expect(simulator.screen).toBe('home');
  });

  it('pinches with an Option drag away from the center', async () => {
    const { fake, sendCommand } = await openSimulator();
    for (const [phase, scale] of [
      ['begin', 1],
      ['move', 2],
      ['end', 2],
    ])
      await sendCommand({ type: 'pinch', phase, scale });
    expect(
      fake.inputLog.map(({ type, point, modifiers }) => [
        type,
        Math.round(point.y - 437),
        modifiers,
      ]),
    ).toEqual([
      ['down', 105, ['alt']],
      ['move', 210, ['alt']],
      ['up', 210, ['alt']],
    ]);
  });

  it('types ASCII with real keys', async () => {
    const { app, desktop, fake, windowId } = await openSimulator();
    await desktop.typeText(windowId, 'Hi!');
    expect(fake.inputLog.map(({ text }) => text).join('')).toBe('Hi!');
    expect(app.programCalls).toEqual([]);
  });

  it("pastes other text through the device's own clipboard", async () => {
    const { context, desktop, fake, windowId } = await openSimulator();
    const calls = [];
    context.runProgram = async (...call) => {
      calls.push(call);
      return JSON.stringify({ devices: { iOS: [{ name: 'iPhone 17 Pro', udid: 'UDID' }] } });
    };
    await desktop.typeText(windowId, 'héllo; $(x)');
    expect(calls.at(-1)).toEqual(['/usr/bin/xcrun', ['simctl', 'pbcopy', 'UDID'], 'héllo; $(x)']);
    expect(fake.inputLog).toMatchObject([{ key: 'v', modifiers: ['meta'] }]);
  });
});

describe('Android emulator', () => {
  const ADB_CALL = ['/sdk/platform-tools/adb', '-s', 'emulator-5554'];

  async function openEmulator() {
    const mac = await openSimulator();
    mac.simulator.setTitle('Android Emulator - Pixel_9:5554');
    mac.app.server.applicationOverrides.set(mac.simulator.options.bundleId, {
      bundleId: undefined,
      executablePath: '/sdk/emulator/qemu/darwin-aarch64/qemu-system-aarch64',
    });
    return mac;
  }

  it('presses Home through adb', async () => {
    const { app, sendCommand } = await openEmulator();
    await sendCommand({ type: 'home' });
    expect(app.programCalls).toEqual([[...ADB_CALL, 'shell', 'input', 'keyevent', 'KEYCODE_HOME']]);
  });

  it('reports a rotation that adb accepts but that turns nothing', async () => {
    const { app, sendCommand } = await openEmulator();
    await expect(sendCommand({ type: 'rotate', orientation: 'landscape' })).rejects.toMatchObject({
      code: 'UNSUPPORTED',
    });
    expect(app.programCalls).toEqual([[...ADB_CALL, 'emu', 'rotate']]);
  });

  it("pastes through the Mac's clipboard and then restores it", async () => {
    const { context, desktop, fake, windowId } = await openEmulator();
    fake.clipboard = 'earlier';
    const pastedTexts = [];
    context.runProgram = async () => String(pastedTexts.push(fake.clipboard));
    await desktop.typeText(windowId, '你好');
    expect([pastedTexts, fake.clipboard]).toEqual([['你好'], 'earlier']);
  });

  it('restores a clipboard that holds no text', async () => {
    const { desktop, fake, windowId } = await openEmulator();
    fake.clipboard = null;
    await desktop.typeText(windowId, '你好');
    expect(fake.clipboard).toBeNull();
  });

  it('restores the clipboard when adb fails', async () => {
    const { context, desktop, fake, windowId } = await openEmulator();
    fake.clipboard = 'earlier';
    context.runProgram = () => Promise.reject(new Error('adb failed'));
    await expect(desktop.typeText(windowId, '你好')).rejects.toThrow('adb failed');
    expect(fake.clipboard).toBe('earlier');
  });

  it('pastes nothing when the emulator cannot be made to read the clipboard', async () => {
    const { app, desktop, windowId } = await openEmulator();
    app.server.shouldRefuseRaise = true;
    await expect(desktop.typeText(windowId, '你好')).rejects.toMatchObject({
      code: 'FOCUS_FAILED',
    });
    expect(app.programCalls).toEqual([]);
  });

  it("refuses to replace a password manager's clipboard entry", async () => {
    const { app, desktop, windowId } = await openEmulator();
    app.handlers.listClipboardTypes = () => ({ types: ['org.nspasteboard.ConcealedType'] });
    await expect(desktop.typeText(windowId, '你好')).rejects.toMatchObject({
      code: 'CLIPBOARD_NOT_TEXT',
    });
    expect(app.listRequests('writeTemporaryClipboard')).toEqual([]);
  });
});
