import type { HostPlatform, InputMessage } from '@remote-mac/protocol';

/** Matches the executable path of a Linux terminal emulator, in which Ctrl+V is a control code. */
const TERMINAL_PATTERN = /(term|konsole|kitty|alacritty|tilix|ghostty|ptyxis|kgx)[^/]*$/i;

export function createPasteMessage(platform: HostPlatform, bundleId: string): InputMessage {
  if (platform === 'macos') return { t: 'key', key: 'v', modifiers: ['meta'] };
  const isTerminal = TERMINAL_PATTERN.test(bundleId);
  return { t: 'key', key: 'v', modifiers: isTerminal ? ['control', 'shift'] : ['control'] };
}
