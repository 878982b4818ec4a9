import type { CancelTimer, Modifier, Point } from '@remote-mac/protocol';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { APP_ICONS } from '../drawing/app-icon';
import { drawSpans } from '../drawing/monospace';
import { drawClipped, fillRect, type DrawingContext } from '../drawing/shapes';
import { drawTitleBar, TITLE_BAR_HEIGHT } from '../drawing/title-bar';
import { FakeWindow, type AppHost, type WindowOptions } from '../fake-window';
import type { MenuCommand } from '../menu-command';
import { clampNumber, createRectAtOrigin } from '../rect';
import {
  createAgentSteps,
  createBuildSteps,
  createPromptLines,
  OPENING_LINES,
  PROMPT_OPTIONS,
  type AppLauncher,
  type ScriptStep,
} from './agent-script';
import { createCommandLine, createSpan, type TerminalLine } from './terminal-line';

type TerminalState =
  | { type: 'prompt'; selectedIndex: number }
  | { type: 'running'; cancelTimer: CancelTimer }
  | { type: 'shell'; input: string };

const FONT_SIZE = 12.5;
const LINE_HEIGHT = 19;
const PADDING = 12;
const MAX_SCROLLBACK_LINE_COUNT = 500;
const MAX_INPUT_LENGTH = 4096;

const TERMINAL_OPTIONS: WindowOptions = {
  appName: 'Terminal',
  bundleId: 'dev.example.terminal',
  icon: APP_ICONS.terminal,
  title: 'npm run build',
  frame: { x: 240, y: 320, width: 640, height: 420 },
  minimumSize: { width: 280, height: 160 },
};

/** Opens on a coding agent's permission prompt, and starts no timer until that is answered. */
export class TerminalWindow extends FakeWindow {
  state: TerminalState = { type: 'prompt', selectedIndex: 0 };
  private lines = OPENING_LINES;
  private previousCommand = 'agent';
  /** Points scrolled back from the last line. */
  private scrollOffset = 0;

  constructor(
    host: AppHost,
    private readonly launcher: AppLauncher,
  ) {
    super(host, TERMINAL_OPTIONS);
    this.events.once('closed', () => this.stopScript());
  }

  get text(): string {
    const lines = this.getLines().map((line) => line.map((span) => span.text).join(''));
    return lines.join('\n');
  }

  stopScript(): void {
    if (this.state.type === 'running') this.state.cancelTimer();
  }

  override handleScroll(delta: Point): void {
    this.scrollOffset = clampNumber(this.scrollOffset + delta.y, 0, this.getOverflowHeight());
  }

  override handleText(text: string): void {
    const { state } = this;
    if (state.type === 'shell') state.input = (state.input + text).slice(0, MAX_INPUT_LENGTH);
    if (state.type === 'prompt') this.answerPrompt(Number(text) - 1);
    this.scrollOffset = 0;
  }

  protected override handleKey(key: string, modifiers: readonly Modifier[]): void {
    const { state } = this;
    const isControlC = modifiers.includes('control') && key.toLowerCase() === 'c';
    if (isControlC || (key === 'Escape' && state.type !== 'shell')) {
      this.interruptCommand();
    } else if (state.type === 'prompt') {
      if (key === 'ArrowUp') state.selectedIndex = Math.max(0, state.selectedIndex - 1);
      if (key === 'ArrowDown' || key === 'Tab') {
        state.selectedIndex = (state.selectedIndex + 1) % PROMPT_OPTIONS.length;
      }
      if (key === 'Enter') this.answerPrompt(state.selectedIndex);
    } else if (state.type === 'shell') {
      if (key === 'ArrowUp') state.input = this.previousCommand;
      if (key === 'Backspace') state.input = [...splitGraphemes(state.input)].slice(0, -1).join('');
      if (key === 'Enter') this.runShellCommand(state.input.trim());
    }
    this.scrollOffset = 0;
  }

  protected override createContextMenuCommands(): MenuCommand[] {
    const pasteText = () => this.handleText(this.host.clipboard?.replace(/\s/g, ' ') ?? '');
    return [
      { title: 'Copy All', shortcut: '⇧⌘C', run: () => (this.host.clipboard = this.text) },
      { title: 'Paste', shortcut: '⌘V', run: pasteText },
      { title: 'Clear', shortcut: '⌘K', run: () => (this.lines = []) },
    ];
  }

  protected createMenus(): MenuCommand[] {
    const isIdle = this.state.type === 'shell';
    const shellCommands = [
      {
        title: 'Build and Run',
        shortcut: '⌘R',
        isEnabled: isIdle,
        run: () => this.runShellCommand('npm run build'),
      },
      {
        title: 'Interrupt',
        shortcut: '⌘.',
        isEnabled: !isIdle,
        run: () => this.interruptCommand(),
      },
    ];
    return [
      { title: 'Shell', children: shellCommands },
      { title: 'Edit', children: this.createContextMenuCommands() },
    ];
  }

  protected drawContent(context: DrawingContext): void {
    const windowRect = createRectAtOrigin(this.frame);
    const hiddenHeight = Math.max(0, Math.round(this.getOverflowHeight() - this.scrollOffset));
    fillRect(context, windowRect, '#121418');
    drawClipped(context, windowRect, 0, () => {
      this.getLines().forEach((line, index) => {
        const y = TITLE_BAR_HEIGHT + PADDING + (index + 0.5) * LINE_HEIGHT - hiddenHeight;
        if (y > 0 && y < windowRect.height) drawSpans(context, line, { x: PADDING, y }, FONT_SIZE);
      });
    });
    drawTitleBar(context, this.frame.width, this.title, 'dark');
  }

  private getLines(): TerminalLine[] {
    const { state, lines } = this;
    if (state.type === 'prompt') return [...lines, ...createPromptLines(state.selectedIndex)];
    if (state.type === 'running') return lines;
    return [...lines, [...createCommandLine(state.input), createSpan('█', 'dim')]];
  }

  private getOverflowHeight(): number {
    return (
      TITLE_BAR_HEIGHT + 2 * PADDING + this.getLines().length * LINE_HEIGHT - this.frame.height
    );
  }

  private appendLines(lines: TerminalLine[]): void {
    this.lines = [...this.lines, ...lines].slice(-MAX_SCROLLBACK_LINE_COUNT);
  }

  private answerPrompt(optionIndex: number): void {
    const answer = PROMPT_OPTIONS[optionIndex]?.answer;
    if (answer === 'no') this.interruptCommand();
    else if (answer) this.runScript(createAgentSteps(this.launcher, answer === 'yes'));
  }

  private runShellCommand(command: string): void {
    this.appendLines([createCommandLine(command)]);
    this.state = { type: 'shell', input: '' };
    if (command === '') return;
    this.previousCommand = command;
    if (command === 'clear') {
      this.lines = [];
    } else if (command === 'npm run build') {
      this.runScript(createBuildSteps(this.launcher, 84, true));
    } else if (command.startsWith('echo ')) {
      this.appendLines([[createSpan(command.slice('echo '.length))]]);
    } else if (command.startsWith('agent')) {
      this.appendLines(OPENING_LINES.slice(1));
      this.state = { type: 'prompt', selectedIndex: 0 };
    } else {
      this.appendLines([[createSpan('Try: agent, npm run build, echo, clear', 'dim')]]);
    }
  }

  private runScript([step, ...remainingSteps]: ScriptStep[]): void {
    if (!step) {
      this.state = { type: 'shell', input: '' };
      return;
    }
    const cancelTimer = this.host.clock.startTimer(step.delayMs, () => {
      this.appendLines(step.lines);
      step.run?.();
      this.runScript(remainingSteps);
      this.invalidateContent();
    });
    this.state = { type: 'running', cancelTimer };
  }

  private interruptCommand(): void {
    const { state } = this;
    this.stopScript();
    const line =
      state.type === 'shell'
        ? createCommandLine(`${state.input}^C`)
        : [createSpan('Interrupted', 'red')];
    this.appendLines([line]);
    this.state = { type: 'shell', input: '' };
  }
}
