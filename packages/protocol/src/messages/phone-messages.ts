import { z } from 'zod';

import {
  dimensionSchema,
  displayNameSchema,
  requestIdSchema,
  sessionIdSchema,
  sizeSchema,
  windowIdSchema,
} from './common';
import { inputMessageSchemas } from './input-messages';

/** The payload of handshake message 3. The handshake key identifies the device, not `deviceId`. */
export const helloSchema = z.object({
  t: z.literal('hello'),
  deviceId: z.string().min(1).max(64),
  displayName: displayNameSchema.default(''),
  model: displayNameSchema.default(''),
  nonce: z.string().max(64).optional(),
});
export type Hello = z.infer<typeof helloSchema>;

const decoderLimitsSchema = z.object({
  maxWidth: dimensionSchema,
  maxHeight: dimensionSchema,
  maxPixelCount: z.int().positive(),
});
export type DecoderLimits = z.infer<typeof decoderLimitsSchema>;

const displaySchema = z.object({
  /** The phone's video area in points, ignoring the keyboard. */
  viewportSize: sizeSchema,
  /** Phone pixels per window point at the current layout and zoom. */
  pixelsPerPoint: z.number().min(0.01).max(100),
  decoderLimits: decoderLimitsSchema,
  shouldResizeWindow: z.boolean(),
});
export type Display = z.infer<typeof displaySchema>;

/** The host copies `requestId` into its one reply. */
const requestFields = { requestId: requestIdSchema.optional() };

export const phoneMessageSchema = z.discriminatedUnion('t', [
  z.object({ t: z.literal('list'), ...requestFields }),
  z.object({
    t: z.literal('image.get'),
    ...requestFields,
    windowId: windowIdSchema,
    kind: z.enum(['icon', 'thumbnail']),
  }),
  z.object({
    t: z.literal('session.start'),
    ...requestFields,
    windowId: windowIdSchema,
    /** Only a user's selection preempts another phone; otherwise the reply is `HOST_BUSY`. */
    isUserSelection: z.boolean(),
    display: displaySchema,
  }),
  z.object({
    t: z.literal('session.resume'),
    ...requestFields,
    sessionId: sessionIdSchema,
    display: displaySchema,
  }),
  z.object({ t: z.literal('session.pause'), sessionId: sessionIdSchema }),
  z.object({ t: z.literal('session.end'), sessionId: sessionIdSchema }),
  z.object({ t: z.literal('display.update'), display: displaySchema }),
  z.object({ t: z.literal('keyframe.request') }),
  ...inputMessageSchemas,
  z.object({ t: z.literal('menu.list'), ...requestFields }),
  z.object({ t: z.literal('menu.run'), ...requestFields, id: z.string().min(1) }),
  z.object({ t: z.literal('clip.set'), ...requestFields, s: z.string() }),
  z.object({ t: z.literal('clip.get'), ...requestFields }),
  z.object({ t: z.literal('device.revoke'), ...requestFields }),
]);
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;
