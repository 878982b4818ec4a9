import { describe, expect, it } from 'vitest';

import { diagnosticsEventSchema } from './events';

const createCrash = (props) => ({
  event: 'crash',
  props: { errorType: 'TypeError', frames: [], ...props },
});
const createFrames = (functionName) => [{ functionName, line: 1, column: 2 }];

describe('diagnosticsEventSchema', () => {
  it('drops unknown fields', () => {
    const event = { event: 'session_started', props: { layoutMode: 'readable', title: 'Draft' } };
    expect(diagnosticsEventSchema.parse(event)).toEqual({
      event: 'session_started',
      props: { layoutMode: 'readable' },
    });
  });

  it('rounds a duration to whole seconds', () => {
    const props = { durationSeconds: 61.7, layoutMode: 'fitWidth' };
    expect(diagnosticsEventSchema.parse({ event: 'session_ended', props }).props).toEqual({
      durationSeconds: 62,
      layoutMode: 'fitWidth',
    });
  });

  it.each([
    ['an unknown event', { event: 'typed', props: {} }],
    ['text as a reason', { event: 'pairing_failed', props: { reason: 'Draft' } }],
    ['text as a layout mode', { event: 'session_started', props: { layoutMode: 'Draft' } }],
    ['text as an error type', createCrash({ errorType: 'Draft' })],
    ['text as a function name', createCrash({ frames: createFrames('my diary') })],
    ['an address as a function name', createCrash({ frames: createFrames('192.168.1.24') })],
    ['a host name as a function name', createCrash({ frames: createFrames('studio.local') })],
  ])('refuses %s', (_, event) => {
    expect(diagnosticsEventSchema.safeParse(event).success).toBe(false);
  });
});
