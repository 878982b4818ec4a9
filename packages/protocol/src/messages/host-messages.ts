import { z } from 'zod';

import { MAX_MENU_ITEM_COUNT, MAX_WINDOW_COUNT } from '../limits';
import {
  displayNameSchema,
  hostPlatformSchema,
  requestIdSchema,
  sessionIdSchema,
  windowIdSchema,
} from './common';
import { errorCodeSchema, hostBlockerSchema } from './error-codes';

const runningWindowSchema = z.object({
  windowId: windowIdSchema,
  appName: z.string(),
  /** The bundle identifier, else the executable path. It identifies the app across relaunches. */
  bundleId: z.string().default(''),
  title: z.string(),
  width: z.number().nonnegative(),
  height: z.number().nonnegative(),
  isSimulator: z.boolean(),
  isJustLaunched: z.boolean().default(false),
});
export type RunningWindow = z.infer<typeof runningWindowSchema>;

/** A command. `path` holds the titles of its ancestor menus, outermost first. */
const menuItemSchema = z.object({
  id: z.string(),
  path: z.array(z.string()),
  title: z.string(),
  shortcut: z.string().nullable(),
  enabled: z.boolean(),
  checked: z.boolean(),
});
export type MenuItem = z.infer<typeof menuItemSchema>;

/** `pending` is followed by a second result. Every other result but `accepted` ends the connection. */
const authenticationResultSchema = z.enum([
  'accepted',
  'pending',
  'rejected',
  'timedOut',
  'busy',
  'expired',
  'revoked',
]);
export type AuthenticationResult = z.infer<typeof authenticationResultSchema>;

const sessionEndReasonSchema = z
  .enum(['windowClosed', 'preempted', 'endedByHost', 'expired', 'captureFailed'])
  .catch('endedByHost');
export type SessionEndReason = z.infer<typeof sessionEndReasonSchema>;

const replyFields = { requestId: requestIdSchema.optional() };

export const hostMessageSchema = z.discriminatedUnion('t', [
  /** The first message. `revoked` is also sent when a connected device is revoked. */
  z.object({ t: z.literal('authentication'), result: authenticationResultSchema }),
  /** Sent after `accepted`, and whenever a field changes. */
  z.object({
    t: z.literal('host.status'),
    hostName: displayNameSchema,
    platform: hostPlatformSchema,
    addresses: z.array(z.string()),
    blocker: hostBlockerSchema.nullable(),
  }),
  z.object({ t: z.literal('ok'), ...replyFields }),
  z.object({ t: z.literal('error'), ...replyFields, code: errorCodeSchema }),
  /** The reply to `list`. After one `list`, the host also sends it whenever the list changes. */
  z.object({
    t: z.literal('windows'),
    ...replyFields,
    items: z.array(runningWindowSchema).max(MAX_WINDOW_COUNT),
    isTruncated: z.boolean().default(false),
  }),
  z.object({
    t: z.literal('image'),
    ...replyFields,
    // Inline data only, so that a host cannot make the phone fetch a URL.
    dataUri: z
      .string()
      .regex(/^data:image\/(png|jpeg);base64,/)
      .nullable(),
  }),
  /** The reply to `session.start` and `session.resume`. The input epoch restarts at 0. */
  z.object({ t: z.literal('session.started'), ...replyFields, sessionId: sessionIdSchema }),
  z.object({
    t: z.literal('session.ended'),
    sessionId: sessionIdSchema,
    reason: sessionEndReasonSchema,
    /** The preempting device. */
    deviceName: displayNameSchema.optional(),
  }),
  z.object({ t: z.literal('session.latency'), latencyMs: z.int().nonnegative() }),
  /** The host discarded its input queue. Later input must carry this `inputEpoch`. */
  z.object({
    t: z.literal('input.refused'),
    code: errorCodeSchema,
    inputEpoch: z.int().nonnegative(),
  }),
  z.object({
    t: z.literal('menu.items'),
    ...replyFields,
    items: z.array(menuItemSchema).max(MAX_MENU_ITEM_COUNT),
    isTruncated: z.boolean(),
  }),
  /** The reply to `clip.get`. `text` is empty when the clipboard is. */
  z.object({ t: z.literal('clip.text'), ...replyFields, text: z.string() }),
]);
export type HostMessage = z.infer<typeof hostMessageSchema>;
