import { setTimeout as delay } from 'node:timers/promises';

import type { Session, VideoSink } from '@remote-mac/client';
import type { BirpcReturn } from 'birpc';

import { PHONE_DECODER_LIMITS } from '../../dev/fakes/client/recording-sink';
import { waitUntil } from '../../dev/fakes/wait-until';
import {
  connectNodeClient,
  streamWindow,
  type PairedNodeClient,
} from '../../dev/node-client/node-client';
import type { SoakProcess } from './soak-process';
import type { Usage } from './usage';

export const MIN_SAMPLE_COUNT = 4;
const MAX_SAMPLE_COUNT = 40;
const SCROLL_INTERVAL_MS = 50;
const SCROLL_STEP_POINTS = 60;
const SCROLL_STEPS_PER_DIRECTION = 8;

export interface Soak {
  companion: BirpcReturn<SoakProcess>;
  phone: PairedNodeClient;
  appName: string;
}

export interface PhaseResult {
  samples: Usage[];
  frameCount: number;
}

class CountingSink implements VideoSink {
  readonly limits = PHONE_DECODER_LIMITS;
  frameCount = 0;

  enqueueFrame(): void {
    this.frameCount += 1;
  }
}

async function openSession({ phone, appName }: Soak, sink: VideoSink) {
  const controller = await connectNodeClient(phone);
  const session = await streamWindow(controller, (window) => window.appName === appName, { sink });
  return { controller, session };
}

async function closeSession(
  { companion }: Soak,
  { controller }: Awaited<ReturnType<typeof openSession>>,
): Promise<void> {
  controller.endSession();
  await waitUntil('the session ends', async () => (await companion.getState()).session === null);
  controller.close();
}

function scrollWindow(session: Session, stepIndex: number): void {
  const isDownwards = Math.floor(stepIndex / SCROLL_STEPS_PER_DIRECTION) % 2 === 0;
  const deltaY = isDownwards ? -SCROLL_STEP_POINTS : SCROLL_STEP_POINTS;
  session.sendInput({ t: 'scroll', x: 200, y: 300, deltaX: 0, deltaY });
}

/** One session at the phone's full resolution, whose window never stops scrolling. */
export async function streamContinuously(soak: Soak, durationMs: number): Promise<PhaseResult> {
  const sink = new CountingSink();
  const opened = await openSession(soak, sink);
  const { session } = opened;
  const samples: Usage[] = [];
  const startMs = performance.now();
  let stepIndex = 0;

  while (samples.length < MAX_SAMPLE_COUNT) {
    const sampleAtMs = startMs + (durationMs * (samples.length + 1)) / MAX_SAMPLE_COUNT;
    for (; performance.now() < sampleAtMs; stepIndex += 1) {
      scrollWindow(session, stepIndex);
      await delay(SCROLL_INTERVAL_MS);
    }
    const { status } = session.state;
    if (status.type === 'ended') throw new Error(`The session ended with "${status.reason}"`);
    samples.push(await soak.companion.readUsage());
  }
  await closeSession(soak, opened);
  return { samples, frameCount: sink.frameCount };
}

/** Each cycle connects, resizes the window, receives a frame, ends the session and disconnects. */
export async function cycleConnections(soak: Soak, cycleCount: number): Promise<PhaseResult> {
  const sink = new CountingSink();
  const samples: Usage[] = [];
  const cyclesPerSample = Math.ceil(cycleCount / MAX_SAMPLE_COUNT);
  for (let cycleIndex = 0; cycleIndex < cycleCount; cycleIndex += 1) {
    const opened = await openSession(soak, sink);
    // Sampled while streaming, when the capture is in a known state.
    if (cycleIndex % cyclesPerSample === 0) samples.push(await soak.companion.readUsage());
    await closeSession(soak, opened);
  }
  return { samples, frameCount: sink.frameCount };
}
