import { createCommandLine, createSpan, type TerminalLine } from './terminal-line';

export interface ScriptStep {
  /** After the previous step. */
  delayMs: number;
  lines: TerminalLine[];
  run?: () => void;
}

/** Controls the sample app, which the build launches. */
export interface AppLauncher {
  quitApp(): void;
  launchApp(rowHeight: number): void;
}

export const PROMPT_OPTIONS = [
  { label: 'Yes', answer: 'yes' },
  { label: 'Yes, and skip the tests', answer: 'skipTests' },
  { label: 'No (esc)', answer: 'no' },
] as const;

/** Long enough to switch to the launched app and watch the second build relaunch it. */
const SECOND_EDIT_DELAY_MS = 12_000;

export const OPENING_LINES: TerminalLine[] = [
  createCommandLine('agent "make the rows taller"'),
  [],
  createActionLine('Read', 'src/trail-list.tsx'),
  [createSpan('  80 lines', 'dim')],
  [],
  ...createEditLines(72, 84),
];

export function createPromptLines(selectedIndex: number): TerminalLine[] {
  const optionLines = PROMPT_OPTIONS.map(({ label }, index) =>
    index === selectedIndex
      ? createSpan(`❯ ${index + 1}. ${label}`, 'blue')
      : createSpan(`  ${index + 1}. ${label}`),
  );
  const spans = [
    createSpan('Run a command', 'yellow'),
    createSpan('  npm run build && open Trails.app'),
    createSpan(''),
    createSpan('Do you want to proceed?'),
    ...optionLines,
  ];
  return spans.map((span) => [createSpan('│ ', 'yellow'), span]);
}

export function createBuildSteps(
  launcher: AppLauncher,
  rowHeight: number,
  shouldRunTests: boolean,
): ScriptStep[] {
  const createStageStep = (stage: string, detail: string): ScriptStep => ({
    delayMs: 700,
    lines: [[createSpan('  ✓ ', 'green'), createSpan(stage), createSpan(` ${detail}`, 'dim')]],
  });
  return [
    { ...createStageStep('compiled', '214 modules'), run: () => launcher.quitApp() },
    createStageStep('linked', 'Trails.app'),
    ...(shouldRunTests ? [createStageStep('tested', '48 passed')] : []),
    {
      delayMs: 700,
      lines: [[createSpan('  Build finished. Opening Trails', 'green')], []],
      run: () => launcher.launchApp(rowHeight),
    },
  ];
}

/** Builds and launches the app, then edits it again and relaunches it. */
export function createAgentSteps(launcher: AppLauncher, shouldRunTests: boolean): ScriptStep[] {
  const runLine = createActionLine('Run', 'npm run build');
  return [
    { delayMs: 0, lines: [runLine] },
    ...createBuildSteps(launcher, 84, shouldRunTests),
    { delayMs: 700, lines: [createActionLine('Checking', 'the rows in Trails…'), []] },
    { delayMs: SECOND_EDIT_DELAY_MS, lines: [...createEditLines(84, 104), runLine] },
    ...createBuildSteps(launcher, 104, shouldRunTests),
    { delayMs: 700, lines: [createActionLine('Done.', 'Type "agent" to run again.'), []] },
  ];
}

function createActionLine(verb: string, detail: string): TerminalLine {
  return [createSpan('● ', 'green'), createSpan(verb), createSpan(` ${detail}`, 'dim')];
}

function createEditLines(previousHeight: number, nextHeight: number): TerminalLine[] {
  return [
    createActionLine('Edit', 'src/trail-list.tsx'),
    [createSpan(`  - const ROW_HEIGHT = ${previousHeight};`, 'red')],
    [createSpan(`  + const ROW_HEIGHT = ${nextHeight};`, 'green')],
    [],
  ];
}
