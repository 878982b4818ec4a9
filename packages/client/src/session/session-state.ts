import type {
  DecoderLimits,
  ErrorCode,
  FrameGeometry,
  HostBlocker,
  RunningWindow,
  SessionEndReason,
  VideoFrame,
} from '@remote-mac/protocol';

import type { ConnectionFailure } from '../connection/connection-state';
import type { View } from '../hosts/host';

export type SessionEnd =
  | SessionEndReason
  | ConnectionFailure
  /** The user disconnected or chose another window. */
  | 'endedByUser'
  /** Another phone is streaming, and this session was not the user's selection. */
  | 'hostBusy';

export type SessionStatus =
  | { type: 'connecting' }
  | { type: 'streaming' }
  /** The app is in the background. */
  | { type: 'paused' }
  /** Streaming continues by itself when the host clears `blocker`. */
  | { type: 'blocked'; blocker: HostBlocker }
  | { type: 'reconnecting'; attempt: number; maxAttemptCount: number }
  | { type: 'ended'; reason: SessionEnd; deviceName?: string };

export interface SessionState {
  window: RunningWindow;
  status: SessionStatus;
  /** Of the latest frame. It is replaced only when a value changes, not on each frame. */
  geometry: FrameGeometry | null;
  latencyMs: number | null;
  view: View;
  shouldResizeWindow: boolean;
}

export type SessionEvent =
  /** Queued input was discarded, so the host's caret and held button are unknown. */
  | { type: 'inputReset' }
  /** Follows `inputReset` when the host refused input. */
  | { type: 'inputRefused'; code: ErrorCode };

/** Receives frames directly, so that they never pass through React or valtio. */
export interface VideoSink {
  readonly limits: DecoderLimits;
  enqueueFrame(frame: VideoFrame): void;
}
