import type { HostController, Session, SessionEvent } from '@remote-mac/client';
import type { FrameGeometry, Point, VideoFrame } from '@remote-mac/protocol';

import type { Companion } from '../../../apps/companion/src/companion';
import { PHONE_DECODER_LIMITS } from '../../../dev/fakes/client/recording-sink';
import { type DecodedPicture, getPixel, H264Decoder } from '../../../dev/node-client/h264-decoder';
import {
  connectNodeClient,
  pairNodeClient,
  streamWindow,
} from '../../../dev/node-client/node-client';

/** What the phone shows: the latest decoded frame. */
class PhoneScreen {
  readonly limits = PHONE_DECODER_LIMITS;
  /** Called for every frame, after `picture` is updated. */
  onFrame: (screen: PhoneScreen) => void = () => undefined;
  private readonly decoder = new H264Decoder();
  private latest: { picture: DecodedPicture; geometry: FrameGeometry } | null = null;

  get picture(): DecodedPicture {
    return this.getLatest().picture;
  }

  get geometry(): FrameGeometry {
    return this.getLatest().geometry;
  }

  enqueueFrame(frame: VideoFrame): void {
    this.latest = { picture: this.decoder.decodeFrame(frame), geometry: frame.geometry };
    this.onFrame(this);
  }

  /** The RGB color at a window point. */
  getColor({ x, y }: Point): number[] {
    const { captureRect, pixelSize } = this.geometry;
    const scale = pixelSize.width / captureRect.width;
    return getPixel(
      this.picture,
      Math.floor((x - captureRect.x) * scale),
      Math.floor((y - captureRect.y) * scale),
    );
  }

  private getLatest() {
    if (!this.latest) throw new Error('No frame has arrived');
    return this.latest;
  }
}

export interface PhoneSession {
  controller: HostController;
  session: Session;
  screen: PhoneScreen;
  events: SessionEvent[];
}

interface PhoneSessionOptions {
  shouldResizeWindow?: boolean;
  onFrame?: PhoneScreen['onFrame'];
}

/** Pairs the phone's real client, and streams a window at its native resolution. */
export async function startPhoneSession(
  companion: Companion,
  windowId: number,
  { shouldResizeWindow = false, onFrame }: PhoneSessionOptions = {},
): Promise<PhoneSession> {
  const phone = await pairNodeClient(companion);
  await phone.client.settings.updateSettings({ shouldResizeWindow, defaultLayout: 'readable' });
  const controller = await connectNodeClient(phone);
  const screen = new PhoneScreen();
  if (onFrame) screen.onFrame = onFrame;
  const session = await streamWindow(controller, (window) => window.windowId === windowId, {
    sink: screen,
  });
  const events: SessionEvent[] = [];
  session.subscribeToEvents((event) => events.push(event));
  return { controller, session, screen, events };
}
