import type { Display, Orientation, Size } from '@remote-mac/protocol';

import { clampNumber, computeScale } from '../layout';
import type { SessionState, VideoSink } from './session-state';

const MIN_PIXELS_PER_POINT = 0.05;
const MAX_PIXELS_PER_POINT = 16;

/** The phone's video area. */
export interface PhoneDisplay {
  sink: VideoSink;
  viewportSize: Size;
  /** Pixels per phone point. */
  pixelRatio: number;
}

/** What the host needs to size the window and its video. */
export function computeDisplay(
  { sink, viewportSize, pixelRatio }: PhoneDisplay,
  state: SessionState,
): Display {
  const shouldResizeWindow = state.shouldResizeWindow && !state.window.isSimulator;
  const expectedWindowSize = shouldResizeWindow ? viewportSize : state.window;
  const windowSize = state.geometry?.windowSize ?? expectedWindowSize;
  const scale = computeScale(state.view.layoutMode, viewportSize, windowSize) * state.view.zoom;
  return {
    viewportSize: {
      width: Math.max(1, viewportSize.width),
      height: Math.max(1, viewportSize.height),
    },
    pixelsPerPoint: clampNumber(scale * pixelRatio, MIN_PIXELS_PER_POINT, MAX_PIXELS_PER_POINT),
    decoderLimits: sink.limits,
    shouldResizeWindow,
  };
}

export function getOrientation({ width, height }: Size): Orientation {
  return width > height ? 'landscape' : 'portrait';
}
