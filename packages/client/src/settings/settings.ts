import { displayNameSchema, layoutModeSchema } from '@remote-mac/protocol';
import { z } from 'zod';

export const settingsSchema = z.object({
  displayName: displayNameSchema.pipe(z.string().min(1)),
  defaultLayout: layoutModeSchema.default('fitWidth'),
  shouldResizeWindow: z.boolean().default(true),
  showLatency: z.boolean().default(true),
  diagnosticsEnabled: z.boolean().default(true),
  biometricLockEnabled: z.boolean().default(false),
  pointerMode: z.enum(['touch', 'trackpad']).default('touch'),
  hasSeenGestureGuide: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;
