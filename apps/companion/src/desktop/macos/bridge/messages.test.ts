import { expect, it } from 'vitest';

import fixtures from '../../../../macos/bridge-fixtures.json';
import { eventsSchema, methods, parseAppMessage } from './messages';

const exchanges = fixtures.requests.map(({ request, result }) => {
  const [method, params] = Object.entries(request)[0]!;
  return { method, params, result };
});

function parseHeader(message) {
  return parseAppMessage(Buffer.from(JSON.stringify(message)));
}

it('has a fixture for every method', () => {
  expect([...new Set(exchanges.map(({ method }) => method))]).toEqual(Object.keys(methods));
});

it('has a fixture for every event', () => {
  expect(fixtures.events.flatMap(Object.keys)).toEqual(Object.keys(eventsSchema.shape));
});

it.each(exchanges)(
  'accepts the params and result of $method unchanged',
  ({ method, params, result }) => {
    expect(methods[method].params.parse(params)).toEqual(params);
    expect(methods[method].result.parse(result)).toEqual(result);
  },
);

it.each(fixtures.events)('accepts the event %j unchanged', (event) => {
  expect(parseHeader({ event })).toEqual({ event });
});

it.each(fixtures.errors)('accepts the error %j unchanged', (error) => {
  expect(parseHeader({ id: 1, error })).toEqual({ id: 1, error });
});

it('does not quote a malformed header in its error', () => {
  expect(() => parseAppMessage(Buffer.from('{"title":"Secret'))).toThrow(
    /^Bridge header of 16 bytes is malformed$/,
  );
});
