import { decodeVideoFrame, type FrameGeometry } from '@remote-mac/protocol';
import { pino } from 'pino';

import type {
  CaptureListener,
  EncodedFrame,
  EncodeRequest,
  WindowCapture,
} from '../../apps/companion/src/desktop/desktop';
import { VideoStream } from '../../apps/companion/src/streaming/video-stream';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { NATIVE_RESOLUTION } from '../../dev/fakes/native-resolution';
import type { LinkConditions } from '../../dev/link-proxy/delay-line';
import { SimulatedLink } from '../../dev/link-proxy/simulated-link';
import {
  ENCODER_MODELS,
  KEYFRAME_COST,
  type ContentCost,
  type EncoderModel,
} from './simulated-encoders';

const ENCODE_DURATION_MS = 7;
const SOURCE_INTERVAL_MS = 1000 / 60;
/** Not a multiple of the frame or stall interval, so that requests meet every phase. */
const CONTROL_INTERVAL_MS = 37;
const WINDOW_SIZE = { width: 1280, height: 800 };
const GEOMETRY: FrameGeometry = {
  windowSize: WINDOW_SIZE,
  pixelSize: WINDOW_SIZE,
  captureRect: { x: 0, y: 0, ...WINDOW_SIZE },
};

interface SentFrame extends EncodeRequest {
  byteCount: number;
  /** When the content that it shows was painted. */
  paintedAtMs: number;
}

export interface ReceivedFrame extends SentFrame {
  receivedAtMs: number;
  ageMs: number;
}

/** The real `VideoStream` and `SecureLink` between a modelled encoder and a modelled link. */
export class StreamSimulation {
  readonly clock = new FakeClock();
  readonly link: SimulatedLink;
  readonly stream: VideoStream;
  readonly frames: ReceivedFrame[] = [];
  readonly controlReplies: { sentAtMs: number; durationMs: number }[] = [];
  readonly stopReasons: string[] = [];
  readonly latenciesMs: number[] = [];
  private readonly encoder: EncoderModel;
  private readonly framesInFlight: SentFrame[] = [];
  private readonly controlSendTimesMs: number[] = [];
  private captureListener: CaptureListener | null = null;
  private content = { paintedAtMs: 0, cost: KEYFRAME_COST };

  constructor(conditions: LinkConditions, encoderName: keyof typeof ENCODER_MODELS) {
    this.encoder = new ENCODER_MODELS[encoderName]();
    this.link = new SimulatedLink(this.clock, conditions);
    this.link.onHostMessage = (channel, payload) => this.link.host.sendMessage(channel, payload);
    this.link.onPhoneMessage = (channel, payload) =>
      channel === 'video' ? this.recordFrame(payload) : this.recordControlReply();
    this.stream = new VideoStream({
      desktop: { openCapture: async (_windowId, _limit, listener) => this.openCapture(listener) },
      windowId: 1,
      clock: this.clock,
      logger: pino({ enabled: false }),
      listener: {
        onLatency: (latencyMs) => this.latenciesMs.push(latencyMs),
        onStopped: (reason) => this.stopReasons.push(reason),
      },
    });
  }

  get nowMs(): number {
    return this.clock.getMonotonicMs();
  }

  async start(): Promise<void> {
    await this.stream.start(this.link.host, NATIVE_RESOLUTION);
    this.sendControlRequest();
  }

  paintContent(cost: ContentCost): void {
    this.content = { paintedAtMs: this.nowMs, cost };
    this.captureListener?.onContentChanged();
  }

  /** Paints at 60 Hz. */
  async playMotion(durationMs: number, cost: ContentCost): Promise<void> {
    for (let index = 0; index < Math.round(durationMs / SOURCE_INTERVAL_MS); index += 1) {
      this.paintContent(cost);
      await this.clock.advanceTime(SOURCE_INTERVAL_MS);
    }
  }

  listUpdatesSince(startMs: number): ReceivedFrame[] {
    return this.frames.filter(
      (frame) => frame.purpose === 'update' && frame.receivedAtMs >= startMs,
    );
  }

  private openCapture(listener: CaptureListener): WindowCapture {
    this.captureListener = listener;
    listener.onContentChanged();
    return {
      encodeFrame: (request) => this.encodeFrame(request),
      setResolutionLimit: () => undefined,
      close: async () => void (this.captureListener = null),
    };
  }

  private async encodeFrame(request: EncodeRequest): Promise<EncodedFrame> {
    const { paintedAtMs, cost } = this.content;
    const frameCost = request.isKeyframe ? KEYFRAME_COST : cost;
    const byteCount = this.encoder.encodeFrame(request, frameCost, this.nowMs);
    await new Promise<void>((resolve) => this.clock.startTimer(ENCODE_DURATION_MS, resolve));
    this.framesInFlight.push({ ...request, byteCount, paintedAtMs });
    const { isRefinable } = this.encoder;
    const data = new Uint8Array(byteCount);
    return { data, isKeyframe: request.isKeyframe, geometry: GEOMETRY, isRefinable };
  }

  private recordFrame(payload: Uint8Array): void {
    const frame = this.framesInFlight.shift();
    if (frame?.byteCount !== decodeVideoFrame(payload).data.length) {
      throw new Error('An encoded frame was dropped or reordered');
    }
    this.frames.push({ ...frame, receivedAtMs: this.nowMs, ageMs: this.nowMs - frame.paintedAtMs });
  }

  private sendControlRequest(): void {
    this.controlSendTimesMs.push(this.nowMs);
    this.link.phone.sendMessage('control', new Uint8Array(40));
    this.clock.startTimer(CONTROL_INTERVAL_MS, () => this.sendControlRequest());
  }

  private recordControlReply(): void {
    const sentAtMs = this.controlSendTimesMs.shift() ?? NaN;
    this.controlReplies.push({ sentAtMs, durationMs: this.nowMs - sentAtMs });
  }
}
