import type { HostPlatform, Modifier } from '@remote-mac/protocol';

/** `oneShot` applies to the next key or click; `locked` applies until it is tapped again. */
export type ModifierState = 'off' | 'oneShot' | 'locked';

export const MODIFIERS: readonly Modifier[] = ['control', 'alt', 'meta', 'shift'];

export const MODIFIER_NAMES: Record<HostPlatform, Record<Modifier, string>> = {
  macos: { control: 'Control', alt: 'Option', meta: 'Command', shift: 'Shift' },
  linux: { control: 'Ctrl', alt: 'Alt', meta: 'Super', shift: 'Shift' },
};
