import { describe, expect } from 'vitest';

import { XConnection } from '../../apps/companion/src/desktop/x11/connection/x-connection';
import { sendKeyEvent } from '../../apps/companion/src/desktop/x11/input/fake-input';
import { waitUntil } from '../../dev/fakes/wait-until';
import { launchEditor } from './support/editors';
import { launchEventWindow } from './support/event-window';
import { test } from './support/fixtures';
import { createDistinctText, createMixedText } from './support/mixed-text';
import { launchRecordingTerminal } from './support/terminal';
import { activateWindow, findPopupRect, listHeldInput, runTool } from './support/x-tools';

const SAVE = { t: 'key', key: 's', modifiers: ['control'] };

const KEYCODE = { a: 38, capsLock: 66 };

/** As the desktop's own keyboard does. xdotool would switch the layout around the key. */
async function pressKeycode(virtualDesktop, keycode) {
  const connection = await XConnection.open(virtualDesktop.displayName);
  sendKeyEvent(connection, keycode, 'down');
  sendKeyEvent(connection, keycode, 'up');
  await connection.synchronize();
  connection.close();
}

const editorTest = test.extend({
  /** Sends messages from the phone to Mousepad, and reads what Mousepad saves. */
  async editor({ virtualDesktop, desktop, startSession }, provideFixture) {
    const editor = await launchEditor(virtualDesktop, desktop, 'mousepad');
    const phone = await startSession(editor.windowId);
    await provideFixture({
      ...editor,
      ...phone,
      sendInput: (...messages) => messages.forEach((message) => phone.session.sendInput(message)),
      async expectText(expectedText) {
        phone.session.sendInput(SAVE);
        await expect.poll(editor.readSavedText).toBe(expectedText);
      },
    });
  },
});

describe('text in an editor', () => {
  editorTest('replaces a Hangul syllable while it is composed', async ({ editor }) => {
    editor.sendInput(
      { t: 'text', s: 'ㅎ' },
      { t: 'text', s: '하', deleteCount: 1 },
      { t: 'text', s: '한', deleteCount: 1 },
    );
    await editor.expectText('한');
  });

  editorTest('replaces pinyin and a dead key with their composed text', async ({ editor }) => {
    editor.sendInput({ t: 'text', s: 'ni hao' }, { t: 'text', s: '你好', deleteCount: 6 });
    editor.sendInput({ t: 'text', s: '´' }, { t: 'text', s: 'é', deleteCount: 1 });
    await editor.expectText('你好é');
  });

  editorTest('deletes an emoji with a skin tone by one backspace', async ({ editor }) => {
    editor.sendInput({ t: 'text', s: 'a👍🏽' }, { t: 'text', s: '', deleteCount: 1 });
    await editor.expectText('a');
  });

  editorTest('keeps quotes, dashes and double spaces', async ({ editor }) => {
    editor.sendInput({ t: 'text', s: `x= --flag "a" 'b'  c` });
    await editor.expectText(`x= --flag "a" 'b'  c`);
  });

  editorTest(
    'types digits, letters and select-all on an AZERTY layout',
    async ({ editor, virtualDesktop }) => {
      await runTool(virtualDesktop, 'setxkbmap', 'fr');
      editor.sendInput(
        { t: 'text', s: 'replaced' },
        { t: 'key', key: 'a', modifiers: ['control'] },
      );
      editor.sendInput({ t: 'text', s: '1234 azqwm AZ é@#{}^€' });
      await editor.expectText('1234 azqwm AZ é@#{}^€');
    },
  );

  editorTest(
    'types Latin text and shortcuts on a Russian layout',
    async ({ editor, virtualDesktop }) => {
      await runTool(virtualDesktop, 'setxkbmap', 'ru');
      editor.sendInput({ t: 'text', s: 'Hello, мир' });
      await editor.expectText('Hello, мир');
    },
  );

  editorTest(
    'types in the first layout and leaves the second one active',
    async ({ editor, virtualDesktop }) => {
      await runTool(virtualDesktop, 'setxkbmap', 'us,ru', '-option', 'grp:caps_toggle');
      await pressKeycode(virtualDesktop, KEYCODE.capsLock);
      editor.sendInput({ t: 'text', s: 'abc ' });
      await editor.expectText('abc ');
      await pressKeycode(virtualDesktop, KEYCODE.a);
      await editor.expectText('abc ф');
    },
  );

  editorTest('types more distinct characters than fit on the spare keys', async ({ editor }) => {
    const text = createDistinctText(400);
    editor.sendInput({ t: 'text', s: text });
    await editor.expectText(text);
  });

  editorTest('ignores Caps Lock and leaves it on', async ({ editor, virtualDesktop }) => {
    await runTool(virtualDesktop, 'xdotool', 'key', 'Caps_Lock');
    editor.sendInput({ t: 'text', s: 'Hello é' });
    await editor.expectText('Hello é');
    expect(await runTool(virtualDesktop, 'xset', 'q')).toMatch(/Caps Lock:\s+on/);
  });

  editorTest('types at the tapped position without losing earlier text', async ({ editor }) => {
    editor.sendInput({ t: 'text', s: '123' }, { t: 'key', key: 'Home' });
    editor.sendInput({ t: 'input', kind: 'tap', x: 300, y: 300 }, { t: 'text', s: '4' });
    await editor.expectText('1234');
  });

  editorTest('pastes 1 MB that was sent immediately before', async ({ editor, desktop }) => {
    await desktop.writeClipboard('old text');
    const text = `${'é'.repeat(31)}.\n`.repeat(16_384);
    const sending = editor.session.sendClipboard(text);
    editor.sendInput({ t: 'key', key: 'v', modifiers: ['control'] });
    await sending;
    await waitUntil(
      'the file holds the new text',
      async () => (await editor.readText()) === text,
      60_000,
    );
  });

  editorTest(
    'types 2,000 mixed-script characters in order, before a later tap',
    async ({ editor }) => {
      const text = createMixedText(2_000);
      editor.sendInput({ t: 'text', s: text }, { t: 'input', kind: 'tap', x: 300, y: 300 });
      await editor.expectText(text);
    },
  );
});

describe('focus', () => {
  test('causes no focus event in a window that has the focus', async ({
    virtualDesktop,
    desktop,
  }) => {
    const { windowId, listEvents, readOutput } = await launchEventWindow(virtualDesktop, desktop);
    await desktop.focusWindow(windowId);
    await desktop.focusWindow(windowId);
    await desktop.typeText(windowId, 'a');
    await expect.poll(() => listEvents(/KeyPress/)).toHaveLength(1);
    expect(readOutput()).not.toContain('FocusOut');
  });

  test('types into the streamed window after a sibling took the focus', async ({
    virtualDesktop,
    desktop,
    startSession,
  }) => {
    const editor = await launchEditor(virtualDesktop, desktop, 'mousepad');
    const { session } = await startSession(editor.windowId);
    session.sendInput({ t: 'key', key: 'N', modifiers: ['control'] });
    const sibling = await waitUntil('a second window opens', async () =>
      (await desktop.listWindows()).find(({ windowId }) => windowId !== editor.windowId),
    );
    await activateWindow(virtualDesktop, sibling.windowId);
    session.sendInput({ t: 'text', s: 'mine' });
    session.sendInput(SAVE);
    await expect.poll(editor.readSavedText).toBe('mine');
  });

  test("refuses keys while another app's menu grabs the keyboard", async ({
    virtualDesktop,
    desktop,
  }) => {
    const target = await launchEventWindow(virtualDesktop, desktop, {
      geometry: '200x200+1300+900',
    });
    const other = await launchEditor(virtualDesktop, desktop, 'mousepad');
    await desktop.focusWindow(other.windowId);
    await desktop.pressKey(other.windowId, 'f', ['alt']);
    await waitUntil('the menu opens', () => findPopupRect(virtualDesktop, 'mousepad'));
    await expect(desktop.focusWindow(target.windowId)).rejects.toMatchObject({
      code: 'FOCUS_FAILED',
    });
  });
});

describe('keys in a terminal', () => {
  test('sends the exact bytes of Return, Ctrl-C, Shift-Tab, Escape and Up', async ({
    virtualDesktop,
    desktop,
    startSession,
  }) => {
    const terminal = await launchRecordingTerminal(virtualDesktop, desktop);
    const { session } = await startSession(terminal.windowId);
    session.sendInput({ t: 'key', key: 'Enter' });
    session.sendInput({ t: 'key', key: 'c', modifiers: ['control'] });
    session.sendInput({ t: 'key', key: 'Tab', modifiers: ['shift'] });
    session.sendInput({ t: 'key', key: 'Escape' });
    session.sendInput({ t: 'key', key: 'ArrowUp' });
    await expect.poll(terminal.readInput).toBe('\r\x03\x1b[Z\x1b\x1b[A');
  });

  test('types many distinct characters into an app that does not answer pings', async ({
    virtualDesktop,
    desktop,
    startSession,
  }) => {
    const terminal = await launchRecordingTerminal(virtualDesktop, desktop);
    const { session } = await startSession(terminal.windowId);
    const text = createDistinctText(400);
    session.sendInput({ t: 'text', s: text });
    await expect.poll(terminal.readInput).toBe(text);
  });

  test('presses a repeated key once per message and leaves it up', async ({
    virtualDesktop,
    desktop,
    startSession,
  }) => {
    const terminal = await launchRecordingTerminal(virtualDesktop, desktop);
    const { session } = await startSession(terminal.windowId);
    for (let count = 0; count < 20; count++) session.sendInput({ t: 'key', key: 'ArrowLeft' });
    await expect.poll(terminal.readInput).toBe('\x1b[D'.repeat(20));
    expect(await listHeldInput(virtualDesktop)).toEqual([]);
  });
});

test('restores the keymap when the desktop closes', async ({ virtualDesktop, desktop }) => {
  const terminal = await launchRecordingTerminal(virtualDesktop, desktop);
  const readKeymap = () => runTool(virtualDesktop, 'xkbcomp', virtualDesktop.displayName, '-');
  await desktop.focusWindow(terminal.windowId);
  await desktop.typeText(terminal.windowId, 'a');
  const originalKeymap = await readKeymap();
  await desktop.typeText(terminal.windowId, createDistinctText(200));
  expect(await readKeymap()).not.toBe(originalKeymap);
  await desktop.close();
  expect(await readKeymap()).toBe(originalKeymap);
});
