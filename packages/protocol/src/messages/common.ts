import { z } from 'zod';

import { sanitizeDisplayName } from '../display-name';

const MAX_COORDINATE = 1_000_000;
const MAX_DIMENSION = 32_768;

export const requestIdSchema = z.int().nonnegative();
export const windowIdSchema = z.int().nonnegative();
export const sessionIdSchema = z.string().min(1).max(64);
export const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);
export const dimensionSchema = z.number().min(1).max(MAX_DIMENSION);
export const sizeSchema = z.object({ width: dimensionSchema, height: dimensionSchema });
export const displayNameSchema = z.string().transform(sanitizeDisplayName);

export const layoutModeSchema = z.enum(['fitWidth', 'fitHeight', 'readable']);
export type LayoutMode = z.infer<typeof layoutModeSchema>;

export const orientationSchema = z.enum(['portrait', 'landscape']);
export type Orientation = z.infer<typeof orientationSchema>;

export const hostPlatformSchema = z.enum(['macos', 'linux']);
export type HostPlatform = z.infer<typeof hostPlatformSchema>;
