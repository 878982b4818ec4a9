import type { PhoneDisplay, VideoSink } from '@remote-mac/client';
import type { DecoderLimits, VideoFrame } from '@remote-mac/protocol';

export const PHONE_DECODER_LIMITS: DecoderLimits = {
  maxWidth: 4096,
  maxHeight: 4096,
  maxPixelCount: 4096 * 2304,
};

export const PHONE_SCREEN: Omit<PhoneDisplay, 'sink'> = {
  viewportSize: { width: 390, height: 760 },
  pixelRatio: 3,
};

export class RecordingSink implements VideoSink {
  readonly limits = PHONE_DECODER_LIMITS;
  readonly frames: VideoFrame[] = [];

  enqueueFrame(frame: VideoFrame): void {
    this.frames.push(frame);
  }
}
