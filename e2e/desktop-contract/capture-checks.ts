import assert from 'node:assert/strict';

import { isSameSize } from '@remote-mac/protocol';

import type { EncodedFrame } from '../../apps/companion/src/desktop/desktop';
import { waitUntil } from '../../dev/fakes/wait-until';
import { CaptureRecorder, createResolutionLimit } from './capture-recorder';
import type { CheckContext, CheckList, ContractDecoder } from './contract-fixture';
import { pressShortcut, typeText } from './editor-actions';

const NAL_TYPE = { idrSlice: 5, sps: 7, pps: 8 };
const MAX_REFINEMENT_COUNT = 500;

async function openRecorder(context: CheckContext, onFrame?: (frame: EncodedFrame) => void) {
  const recorder = await CaptureRecorder.open(context.desktop, context.windowId, onFrame);
  context.addCleanup(() => recorder.capture.close());
  return recorder;
}

function assertKeyframe({ data, isKeyframe }: EncodedFrame): void {
  assert.ok(isKeyframe, 'the frame is marked as a keyframe');
  const nalUnits = Buffer.from(data).toString('latin1').split('\0\0\x01').slice(1);
  const nalTypes = nalUnits.map((unit) => unit.charCodeAt(0) & 0x1f);
  for (const [name, type] of Object.entries(NAL_TYPE)) {
    assert.ok(nalTypes.includes(type), `NAL types ${nalTypes.join()} include ${name}`);
  }
}

export const CAPTURE_CHECKS: CheckList = {
  'starts a capture with an Annex B keyframe': async (context) => {
    const recorder = await openRecorder(context);
    assertKeyframe(await recorder.waitForFrame());
  },

  'covers the whole window with an even pixel size': async (context) => {
    const { desktop, windowId } = context;
    const originalFrame = await desktop.getWindowFrame(windowId);
    const windowSize = { width: 601, height: 453 };
    await desktop.setWindowFrame(windowId, { ...originalFrame, ...windowSize });
    const recorder = await openRecorder(context);
    const { geometry } = await recorder.waitForFrame('a frame has the window size', (frame) =>
      isSameSize(frame.geometry.windowSize, windowSize),
    );
    // Padded at the window's native scale, or rounded when scaled down from it.
    assert.ok([600, 602].includes(geometry.pixelSize.width), 'the pixel width is even');
    assert.ok([452, 454].includes(geometry.pixelSize.height), 'the pixel height is even');
    const { x, y, width, height } = geometry.captureRect;
    assert.ok(x <= 0 && y <= 0 && x + width >= 601 && y + height >= 453, 'captureRect covers it');
  },

  'sends a change without a keyframe': async (context) => {
    const recorder = await openRecorder(context);
    await recorder.waitForFrame();
    await typeText(context, 'changed');
    assert.equal((await recorder.waitForFrame()).isKeyframe, false);
  },

  'sends a keyframe of an unchanged window on request': async (context) => {
    const recorder = await openRecorder(context);
    await recorder.waitForFrame();
    assertKeyframe(
      await waitUntil('a frame arrives', () => recorder.encodeFrame({ isKeyframe: true })),
    );
  },

  'stops refining after a bounded number of frames': async (context) => {
    const recorder = await openRecorder(context);
    let frame: EncodedFrame | null = await recorder.waitForFrame();
    for (let count = 0; frame?.isRefinable; count++) {
      assert.ok(count < MAX_REFINEMENT_COUNT, `still refinable after ${count} frames`);
      frame = await recorder.encodeFrame({ purpose: 'refine' });
    }
  },

  'lowers the pixel size to the resolution limit': async (context) => {
    const recorder = await openRecorder(context);
    const fullWidth = (await recorder.waitForFrame()).geometry.pixelSize.width;
    recorder.capture.setResolutionLimit(createResolutionLimit(0.5));
    const frame = await recorder.waitForFrame(
      'the pixel size shrinks',
      ({ geometry }) => geometry.pixelSize.width < fullWidth,
    );
    assertKeyframe(frame);
  },

  'follows a resized window': async (context) => {
    const { desktop, windowId } = context;
    const recorder = await openRecorder(context);
    await recorder.waitForFrame();
    const originalFrame = await desktop.getWindowFrame(windowId);
    const newFrame = await desktop.setWindowFrame(windowId, {
      ...originalFrame,
      width: 520,
      height: 440,
    });
    await recorder.waitForFrame('a frame has the new size', ({ geometry }) =>
      isSameSize(geometry.windowSize, newFrame),
    );
  },

  'stops a capture when its window closes': async (context) => {
    const recorder = await openRecorder(context);
    await recorder.waitForFrame();
    await context.closeEditor();
    assert.equal(await recorder.waitForStop(), 'windowClosed');
  },
};

/** The checks that look at decoded pixels. */
export function createPictureChecks(createDecoder: () => ContractDecoder): CheckList {
  async function openDecodedCapture(context: CheckContext) {
    const decoder = createDecoder();
    context.addCleanup(() => decoder.close());
    const pictures: ReturnType<ContractDecoder['decodeFrame']>[] = [];
    const recorder = await openRecorder(context, (frame) =>
      pictures.push(decoder.decodeFrame(frame)),
    );
    return { recorder, pictures };
  }

  return {
    'decodes to the announced pixel size': async (context) => {
      const { recorder, pictures } = await openDecodedCapture(context);
      const { geometry } = await recorder.waitForFrame();
      assert.deepEqual(pictures[0]?.pixelSize, geometry.pixelSize);
    },

    'shows typed text in the decoded picture': async (context) => {
      const { recorder, pictures } = await openDecodedCapture(context);
      await recorder.waitForFrame();
      await typeText(context, 'W'.repeat(40));
      await pressShortcut(context, 'a');
      await recorder.waitForFrame('more than a caret differs from the first picture', () => {
        const [firstPixels, lastPixels] = [pictures[0]?.pixels, pictures.at(-1)?.pixels];
        const changedValues = lastPixels?.filter(
          (value, index) => Math.abs(value - (firstPixels?.[index] ?? 0)) > 40,
        );
        return (changedValues?.length ?? 0) > 1_000;
      });
    },
  };
}
