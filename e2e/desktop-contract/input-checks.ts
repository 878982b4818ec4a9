import assert from 'node:assert/strict';

import { MAX_CLIPBOARD_BYTES } from '@remote-mac/protocol';

import type { CheckContext, CheckList } from './contract-fixture';
import {
  assertEditorText,
  assertSelectedText,
  pressKey,
  pressShortcut,
  typeText,
} from './editor-actions';

/** Sends one phase of a left click below the first line of text. */
async function sendButton({ desktop, windowId }: CheckContext, type: 'down' | 'up') {
  const { width, height } = await desktop.getWindowFrame(windowId);
  const point = { x: width * 0.6, y: height * 0.6 };
  if (type === 'down') await desktop.focusWindow(windowId, point);
  await desktop.sendPointer(windowId, {
    type,
    point,
    button: 'left',
    clickCount: 1,
    modifiers: [],
  });
}

export const INPUT_CHECKS: CheckList = {
  'types Unicode text': async (context) => {
    await typeText(context, 'héllo 👋 Привет 你好');
    await assertEditorText(context, 'héllo 👋 Привет 你好');
  },

  'presses named keys': async (context) => {
    await typeText(context, '13x');
    await pressKey(context, 'Backspace');
    await pressKey(context, 'ArrowLeft');
    await typeText(context, '2');
    await pressKey(context, 'Enter');
    await assertEditorText(context, '12\n3');
  },

  'holds modifiers for a named key': async (context) => {
    await typeText(context, '123');
    await pressKey(context, 'ArrowLeft', ['shift']);
    await assertSelectedText(context, '3');
  },

  'moves the caret with a click': async (context) => {
    await typeText(context, '123');
    await pressKey(context, 'ArrowLeft');
    await sendButton(context, 'down');
    await sendButton(context, 'up');
    await typeText(context, '4');
    await assertEditorText(context, '1234');
  },

  'ends a press on releaseInput': async (context) => {
    await typeText(context, '123');
    await sendButton(context, 'down');
    await context.desktop.releaseInput();
    // With the button still down, this move would select the text, and typing would replace it.
    const move = {
      type: 'move',
      point: { x: 1, y: 1 },
      button: 'left',
      clickCount: 1,
      modifiers: [],
    } as const;
    await context.desktop.sendPointer(context.windowId, move);
    await typeText(context, '4');
    await assertEditorText(context, '1234');
  },

  'pastes the text that was just written to the clipboard': async (context) => {
    await context.desktop.writeClipboard('old text');
    await context.desktop.writeClipboard('nëw text 👋');
    await pressShortcut(context, 'v');
    await assertEditorText(context, 'nëw text 👋');
  },

  'reads back clipboard text of the maximum size': async ({ desktop }) => {
    const text = 'é👋ab'.repeat(MAX_CLIPBOARD_BYTES / 8);
    await desktop.writeClipboard(text);
    assert.ok((await desktop.readClipboard()) === text, 'the text is unchanged');
  },
};
