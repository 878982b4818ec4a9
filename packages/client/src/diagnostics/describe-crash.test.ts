import { describe, expect, it } from 'vitest';

import { describeCrash } from './describe-crash';

function createError(message, frameLines) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frameLines].join('\n');
  return error;
}

describe('describeCrash', () => {
  it('reads the type and the frames of a Hermes release stack', () => {
    const error = createError('undefined is not a function', [
      '    at renderHost (address at index.android.bundle:1:48213)',
      '    at apply (native)',
      '    at anonymous (address at index.android.bundle:1:977)',
    ]);
    expect(describeCrash(error)).toEqual({
      errorType: 'TypeError',
      frames: [
        { functionName: 'renderHost', line: 1, column: 48213 },
        { functionName: 'anonymous', line: 1, column: 977 },
      ],
    });
  });

  it('omits the URL of a development bundle', () => {
    const error = createError('', ['    at save (http://192.168.1.24:8081/index.bundle:20:7)']);
    expect(describeCrash(error).frames).toEqual([{ functionName: 'save', line: 20, column: 7 }]);
  });

  it('omits message lines that look like frames', () => {
    const error = createError('Pasted:\n    at secretFunction (diary.js:3:4)', [
      '    at paste (main.jsbundle:1:5)',
    ]);
    expect(describeCrash(error).frames).toEqual([{ functionName: 'paste', line: 1, column: 5 }]);
  });

  it('omits all frames when the stack holds another message', () => {
    const error = createError('Pasted:\n    at secretFunction (diary.js:3:4)', []);
    error.message = 'Replaced';
    expect(describeCrash(error).frames).toEqual([]);
  });

  it('keeps the innermost 30 frames', () => {
    const lines = Array.from({ length: 50 }, (_, index) => `    at run (main.jsbundle:1:${index})`);
    const { frames } = describeCrash(createError('Stack overflow', lines));
    expect(frames.map((frame) => frame.column)).toEqual([...Array(30).keys()]);
  });

  it('replaces a name that is not an error type', () => {
    const error = Object.assign(new Error(), { name: 'Draft of my letter' });
    expect(describeCrash(error).errorType).toBe('Error');
  });

  it('reports nothing of a thrown string', () => {
    expect(describeCrash('Draft')).toEqual({ errorType: 'NonError', frames: [] });
  });
});
