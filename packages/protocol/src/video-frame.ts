import { concatBytes } from './bytes';
import type { FrameGeometry } from './geometry';
import { ProtocolError } from './protocol-error';

export interface VideoFrame {
  /** The reply that starts a session can overtake frames of the previous window. */
  windowId: number;
  isKeyframe: boolean;
  /** Increments when `geometry.windowSize` changes. Presses name the generation they were mapped on. */
  geometryGeneration: number;
  geometry: FrameGeometry;
  /** One H.264 access unit in Annex B format. A keyframe starts with its SPS and PPS. */
  data: Uint8Array;
}

// Big-endian:
//   0 u8  codec        1 u8  flags          2 u32 geometryGeneration
//   6 u16 pixel width  8 u16 pixel height  10 f32 window width, height
//  18 f32 capture x, y, width, height      34 f64 windowId
//  42 access unit
const HEADER_BYTES = 42;
const CODEC_H264 = 1;
const KEYFRAME_FLAG = 1;

export function encodeVideoFrame(frame: VideoFrame): Uint8Array {
  const { pixelSize, windowSize, captureRect } = frame.geometry;
  const header = new Uint8Array(HEADER_BYTES);
  const view = new DataView(header.buffer);
  view.setUint8(0, CODEC_H264);
  view.setUint8(1, frame.isKeyframe ? KEYFRAME_FLAG : 0);
  view.setUint32(2, frame.geometryGeneration);
  view.setUint16(6, pixelSize.width);
  view.setUint16(8, pixelSize.height);
  view.setFloat32(10, windowSize.width);
  view.setFloat32(14, windowSize.height);
  view.setFloat32(18, captureRect.x);
  view.setFloat32(22, captureRect.y);
  view.setFloat32(26, captureRect.width);
  view.setFloat32(30, captureRect.height);
  view.setFloat64(34, frame.windowId);
  return concatBytes([header, frame.data]);
}

/** The result's `data` is a view of `payload`. */
export function decodeVideoFrame(payload: Uint8Array): VideoFrame {
  if (payload.length <= HEADER_BYTES) {
    throw new ProtocolError(`Video frame of ${payload.length} bytes holds no access unit`);
  }
  const view = new DataView(payload.buffer, payload.byteOffset, HEADER_BYTES);
  if (view.getUint8(0) !== CODEC_H264) {
    throw new ProtocolError(`Video frame has unknown codec ${view.getUint8(0)}`);
  }
  const geometry: FrameGeometry = {
    pixelSize: { width: view.getUint16(6), height: view.getUint16(8) },
    windowSize: { width: view.getFloat32(10), height: view.getFloat32(14) },
    captureRect: {
      x: view.getFloat32(18),
      y: view.getFloat32(22),
      width: view.getFloat32(26),
      height: view.getFloat32(30),
    },
  };
  if (!isValidGeometry(geometry)) {
    throw new ProtocolError('Video frame has an empty or non-finite geometry');
  }
  return {
    windowId: view.getFloat64(34),
    isKeyframe: (view.getUint8(1) & KEYFRAME_FLAG) !== 0,
    geometryGeneration: view.getUint32(2),
    geometry,
    data: payload.subarray(HEADER_BYTES),
  };
}

function isValidGeometry({ pixelSize, windowSize, captureRect }: FrameGeometry): boolean {
  const hasArea = [pixelSize, windowSize, captureRect].every(
    ({ width, height }) => width > 0 && height > 0 && Number.isFinite(width * height),
  );
  return hasArea && Number.isFinite(captureRect.x + captureRect.y);
}
