import {
  errorTypeSchema,
  MAX_STACK_FRAME_COUNT,
  stackFrameSchema,
  type CrashProps,
  type StackFrame,
} from '@remote-mac/protocol';

// Hermes: "    at save (address at main.jsbundle:1:2345)". V8 also writes "at Editor.save (…)".
const FRAME_PATTERN = /^ {4}at (?<qualifiedName>[^(]+) \(.*:(?<line>\d+):(?<column>\d+)\)$/;

/** Reduces a thrown value to its type and stack frames. The message can hold user text. */
export function describeCrash(error: unknown): CrashProps {
  if (!(error instanceof Error)) return { errorType: 'NonError', frames: [] };
  return {
    errorType: errorTypeSchema.safeParse(error.name).data ?? 'Error',
    frames: readStackLines(error).flatMap(parseStackFrame).slice(0, MAX_STACK_FRAME_COUNT),
  };
}

/** `stack` starts with the message, whose own lines can look like frames. */
function readStackLines({ stack, message }: Error): string[] {
  if (typeof stack !== 'string' || !stack.includes(message)) return [];
  const messageLineCount = String(message).split('\n').length;
  return stack.split('\n').slice(messageLineCount);
}

function parseStackFrame(stackLine: string): StackFrame[] {
  const groups = FRAME_PATTERN.exec(stackLine)?.groups;
  const { data: frame } = stackFrameSchema.safeParse({
    functionName: groups?.qualifiedName?.split(/[. ]/).at(-1),
    line: Number(groups?.line),
    column: Number(groups?.column),
  });
  return frame ? [frame] : [];
}
