import type { TextSpan } from '../drawing/monospace';

export type TerminalLine = TextSpan[];

const COLORS = {
  plain: '#E3E6EC',
  dim: '#8A93A3',
  green: '#4AD6A0',
  yellow: '#FFC777',
  blue: '#86ABFF',
  red: '#FF8580',
};

export function createSpan(text: string, color: keyof typeof COLORS = 'plain'): TextSpan {
  return { text, color: COLORS[color] };
}

export function createCommandLine(command: string): TerminalLine {
  return [createSpan('~/trails ', 'blue'), createSpan('$ ', 'green'), createSpan(command)];
}
