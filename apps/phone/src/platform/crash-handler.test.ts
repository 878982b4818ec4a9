import { FakeClock } from '../../../../dev/fakes/fake-clock';
import { installCrashHandler } from './crash-handler';

const error = new TypeError('x is undefined');
const originalHandler = ErrorUtils.getGlobalHandler();

let clock, defaultHandler, reportCrash, finishSending;

beforeEach(() => {
  clock = new FakeClock();
  defaultHandler = jest.fn();
  reportCrash = jest.fn();
  const sending = new Promise((resolve) => (finishSending = resolve));
  ErrorUtils.setGlobalHandler(defaultHandler);
  installCrashHandler({ reportCrash, waitUntilIdle: () => sending }, clock);
});

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

it('reports a non-fatal error and passes it on at once', () => {
  ErrorUtils.getGlobalHandler()(error, false);

  expect(reportCrash).toHaveBeenCalledWith(error);
  expect(defaultHandler).toHaveBeenCalledWith(error, false);
});

it('passes a fatal error on only after its report is sent', async () => {
  ErrorUtils.getGlobalHandler()(error, true);
  await clock.advanceTime(0);
  expect(defaultHandler).not.toHaveBeenCalled();

  finishSending();
  await clock.advanceTime(0);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

it('waits at most 2 s for the report of a fatal error', async () => {
  ErrorUtils.getGlobalHandler()(error, true);
  await clock.advanceTime(2000);

  expect(defaultHandler).toHaveBeenCalledTimes(1);
});
