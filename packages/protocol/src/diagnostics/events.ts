import { z } from 'zod';

import { layoutModeSchema } from '../messages/common';

export const DIAGNOSTICS_FORMAT_VERSION = 1;
export const DISTINCT_ID_LENGTH = 21;
export const MAX_BATCH_EVENT_COUNT = 20;
export const MAX_STACK_FRAME_COUNT = 30;
const MAX_DURATION_SECONDS = 365 * 24 * 60 * 60;

export const pairingFailureSchema = z.enum([
  'notOurCode',
  'newerVersion',
  'expired',
  'publicAddress',
  'unreachable',
  'noNetwork',
  'localNetworkDenied',
  'identityChanged',
  'busy',
  'rejected',
  'timedOut',
  'saveFailed',
]);
export type PairingFailure = z.infer<typeof pairingFailureSchema>;

/** An error class's name. */
export const errorTypeSchema = z.string().regex(/^([A-Z][A-Za-z]{0,47})?(Error|Exception)$/);

/** A position in the app's bundle. The file name is omitted, because it can be a URL. */
export const stackFrameSchema = z.object({
  functionName: z.string().regex(/^[A-Za-z_$][\w$]{0,63}$/),
  line: z.int32().nonnegative(),
  column: z.int32().nonnegative(),
});
export type StackFrame = z.infer<typeof stackFrameSchema>;

const sessionStartedSchema = z.object({ layoutMode: layoutModeSchema });
const sessionEndedSchema = z.object({
  durationSeconds: z.number().min(0).max(MAX_DURATION_SECONDS).transform(Math.round),
  layoutMode: layoutModeSchema,
});
const pairingFailedSchema = z.object({ reason: pairingFailureSchema });
const crashSchema = z.object({
  errorType: errorTypeSchema,
  frames: z.array(stackFrameSchema).max(MAX_STACK_FRAME_COUNT),
});
export type CrashProps = z.infer<typeof crashSchema>;

/** Props are closed enums and numbers, so that a title, text or address cannot be expressed. */
export interface DiagnosticsEventProps {
  session_started: z.infer<typeof sessionStartedSchema>;
  session_ended: z.infer<typeof sessionEndedSchema>;
  pairing_failed: z.infer<typeof pairingFailedSchema>;
}

/** The phone parses each event before it is sent, and the server again. Both drop unknown fields. */
export const diagnosticsEventSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('session_started'), props: sessionStartedSchema }),
  z.object({ event: z.literal('session_ended'), props: sessionEndedSchema }),
  z.object({ event: z.literal('pairing_failed'), props: pairingFailedSchema }),
  z.object({ event: z.literal('crash'), props: crashSchema }),
]);
export type DiagnosticsEvent = z.infer<typeof diagnosticsEventSchema>;

export const distinctIdSchema = z
  .string()
  .length(DISTINCT_ID_LENGTH)
  .regex(/^[\w-]+$/);

/** The body of `POST /v1/events`. */
export const diagnosticsBatchSchema = z.object({
  version: z.literal(DIAGNOSTICS_FORMAT_VERSION),
  distinctId: distinctIdSchema,
  platform: z.enum(['ios', 'android']),
  appVersion: z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/),
  events: z.array(diagnosticsEventSchema).min(1).max(MAX_BATCH_EVENT_COUNT),
});
export type DiagnosticsBatch = z.infer<typeof diagnosticsBatchSchema>;
