import { isDeepStrictEqual } from 'node:util';

import { isSameSize, type FrameGeometry } from '@remote-mac/protocol';

import type {
  CaptureListener,
  EncodedFrame,
  EncodeRequest,
  ResolutionLimit,
  WindowCapture,
} from '../desktop/desktop';
import { computeEncodedGeometry } from '../streaming/encoded-size';
import { PictureEncoder } from './picture-encoder';
import type { Picture, PictureSource } from './picture-source';

type PictureLayout = Pick<Picture, 'pixelSize' | 'windowSize' | 'captureRect'>;

interface Sequence {
  encoder: PictureEncoder;
  layout: PictureLayout;
  geometry: FrameGeometry;
}

/** Encodes a `PictureSource` with libx264. The source's owner reports changes to `listener`. */
export class SoftwareCapture implements WindowCapture {
  private sequence: Sequence | null = null;
  private pendingFrame: Promise<EncodedFrame | null> | null = null;
  private isClosed = false;

  constructor(
    private readonly source: PictureSource,
    private resolutionLimit: ResolutionLimit,
    private readonly listener: CaptureListener,
  ) {}

  setResolutionLimit(resolutionLimit: ResolutionLimit): void {
    this.resolutionLimit = resolutionLimit;
    if (!this.sequence) return;
    const { layout, geometry } = this.sequence;
    const { pixelSize } = this.computeGeometry(layout);
    if (!isSameSize(pixelSize, geometry.pixelSize)) this.listener.onContentChanged();
  }

  async encodeFrame(request: EncodeRequest): Promise<EncodedFrame | null> {
    if (this.isClosed) return null;
    const isUpdate = request.purpose === 'update' || request.isKeyframe;
    this.pendingFrame = isUpdate ? this.encodeUpdate(request) : this.encodeRefinement(request);
    return this.pendingFrame;
  }

  async close(): Promise<void> {
    if (this.isClosed) return;
    this.isClosed = true;
    // The encoder's thread may still be reading the frames that are freed below.
    await Promise.allSettled([this.pendingFrame]);
    this.sequence?.encoder.close();
    this.sequence = null;
    await this.source.close();
  }

  private async encodeUpdate(request: EncodeRequest): Promise<EncodedFrame | null> {
    const picture = await this.source.readPicture();
    if (!picture || this.isClosed) return null;

    const previous = this.sequence;
    const { encoder, geometry } = this.prepareSequence(picture, request.isKeyframe);
    const isKeyframe = encoder !== previous?.encoder;
    const changedRegions = encoder.loadPicture(picture);
    const hasChanged =
      changedRegions.length > 0 || !isDeepStrictEqual(geometry, previous?.geometry);
    if (!isKeyframe && !hasChanged) return null;

    const data = isKeyframe
      ? await encoder.encodeKeyframe(request.targetBytes)
      : await encoder.encodeUpdate(changedRegions, request.targetBytes);
    return { data, isKeyframe, geometry, isRefinable: encoder.isRefinable };
  }

  private async encodeRefinement(request: EncodeRequest): Promise<EncodedFrame | null> {
    if (!this.sequence?.encoder.isRefinable) return null;
    const { encoder, geometry } = this.sequence;
    const data = await encoder.encodeRefinement(request.targetBytes);
    return { data, isKeyframe: false, geometry, isRefinable: encoder.isRefinable };
  }

  /** Keeps the encoder if it fits `picture`. A keyframe starts a new sequence. */
  private prepareSequence(picture: Picture, isKeyframeRequested: boolean): Sequence {
    const { pixelSize, windowSize, captureRect } = picture;
    const layout = structuredClone({ pixelSize, windowSize, captureRect });
    const geometry = this.computeGeometry(layout);
    let encoder = this.sequence?.encoder;
    if (isKeyframeRequested || !encoder?.canEncode(picture, geometry.pixelSize)) {
      this.sequence = null;
      encoder?.close();
      encoder = new PictureEncoder(picture, geometry.pixelSize);
    }
    this.sequence = { encoder, layout, geometry };
    return this.sequence;
  }

  private computeGeometry({ pixelSize, windowSize, captureRect }: PictureLayout): FrameGeometry {
    return computeEncodedGeometry({
      windowSize,
      captureRect,
      nativePixelsPerPoint: pixelSize.width / captureRect.width,
      resolutionLimit: this.resolutionLimit,
    });
  }
}
