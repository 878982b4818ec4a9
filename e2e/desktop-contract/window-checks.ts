import assert from 'node:assert/strict';

import type { Size } from '@remote-mac/protocol';

import type { EncodedImage } from '../../apps/companion/src/desktop/desktop';
import { waitUntil } from '../../dev/fakes/wait-until';
import { CaptureRecorder } from './capture-recorder';
import type { CheckContext, CheckList } from './contract-fixture';
import { assertRejectsWith } from './editor-actions';

const UNKNOWN_WINDOW_ID = 0x1fff_fff0;
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

async function findEditorWindow({ desktop, windowId }: CheckContext) {
  return (await desktop.listWindows()).find((window) => window.windowId === windowId);
}

function readImageSize({ mimeType, data }: EncodedImage): Size {
  const view = new DataView(data.buffer, data.byteOffset, data.length);
  if (mimeType === 'image/png') {
    assert.equal(view.getUint32(0), 0x89504e47, 'PNG signature');
    return { width: view.getUint32(16), height: view.getUint32(20) };
  }
  // After the start marker, each JPEG segment is a marker and a length.
  let offset = 2;
  while (!JPEG_FRAME_MARKERS.includes(view.getUint16(offset)))
    offset += 2 + view.getUint16(offset + 2);
  return { width: view.getUint16(offset + 7), height: view.getUint16(offset + 5) };
}

export const WINDOW_CHECKS: CheckList = {
  'reports an unlocked, awake desktop with both permissions': async ({ desktop }) => {
    assert.deepEqual(await desktop.getStatus(), {
      isLocked: false,
      isAsleep: false,
      permissions: { screenRecording: 'granted', accessibility: 'granted' },
    });
  },

  'lists a window with its app, title and frame': async (context) => {
    const window = await findEditorWindow(context);
    assert.ok(window, 'the editor is listed');
    assert.ok(window.appName && window.bundleId && window.title, 'no name is empty');
    assert.deepEqual(window.frame, await context.desktop.getWindowFrame(context.windowId));
    assert.deepEqual([window.isSimulator, window.isFullScreen], [false, false]);
  },

  'lists the focused window first': async ({ desktop, windowId }) => {
    await desktop.focusWindow(windowId);
    await waitUntil(
      'the editor is first',
      async () => (await desktop.listWindows())[0]?.windowId === windowId,
    );
  },

  'reports that a window closed': async (context) => {
    let hasChanged = false;
    context.addCleanup(
      context.desktop.subscribe((event) => (hasChanged ||= event.type === 'windowsChanged')),
    );
    await context.closeEditor();
    await waitUntil(
      'the change is reported',
      async () => hasChanged && !(await findEditorWindow(context)),
    );
  },

  'refuses an unknown window': async ({ desktop }) => {
    await assertRejectsWith(() => desktop.getWindowFrame(UNKNOWN_WINDOW_ID), 'WINDOW_NOT_FOUND');
    await assertRejectsWith(
      () => CaptureRecorder.open(desktop, UNKNOWN_WINDOW_ID),
      'WINDOW_NOT_FOUND',
    );
    await assertRejectsWith(() => desktop.focusWindow(UNKNOWN_WINDOW_ID), 'WINDOW_NOT_FOUND');
  },

  'returns an icon of at most 128 pixels a side': async ({ desktop, windowId }) => {
    const icon = await waitUntil('there is an icon', () => desktop.getAppIcon(windowId));
    const { width, height } = readImageSize(icon);
    assert.ok(width > 0 && Math.max(width, height) <= 128, `icon is ${width}x${height}`);
  },

  'returns a thumbnail in the shape of the window': async ({ desktop, windowId }) => {
    const thumbnail = await waitUntil('there is a thumbnail', () =>
      desktop.captureThumbnail(windowId, 200),
    );
    const frame = await desktop.getWindowFrame(windowId);
    const { width, height } = readImageSize(thumbnail);
    assert.ok(width > 100 && width <= 200, `thumbnail width is ${width}`);
    assert.ok(Math.abs(height - (width * frame.height) / frame.width) <= 2, `height is ${height}`);
  },

  'resizes a window and restores it': async ({ desktop, windowId }) => {
    const originalFrame = await desktop.getWindowFrame(windowId);
    const requestedFrame = { ...originalFrame, width: 531, height: 457 };
    assert.deepEqual(await desktop.setWindowFrame(windowId, requestedFrame), requestedFrame);
    assert.deepEqual(await desktop.getWindowFrame(windowId), requestedFrame);
    assert.deepEqual(await desktop.setWindowFrame(windowId, originalFrame), originalFrame);
  },

  'returns the clamped frame when a size is below the minimum': async ({ desktop, windowId }) => {
    const originalFrame = await desktop.getWindowFrame(windowId);
    const frame = await desktop.setWindowFrame(windowId, {
      ...originalFrame,
      width: 10,
      height: 10,
    });
    assert.ok(frame.width > 10 && frame.height > 10, `frame is ${frame.width}x${frame.height}`);
    assert.deepEqual(await desktop.getWindowFrame(windowId), frame);
    await desktop.setWindowFrame(windowId, originalFrame);
  },

  'refuses a simulator command for an ordinary window': ({ desktop, windowId }) =>
    assertRejectsWith(
      () => desktop.sendSimulatorCommand(windowId, { type: 'home' }),
      'UNSUPPORTED',
    ),
};
