import { expect, test } from 'vitest';

import { BandwidthEstimator } from './bandwidth-estimator';

/** Each rate is one sample of 20 ms. */
function estimateBytesPerMs(rates: number[]): number {
  const estimator = new BandwidthEstimator();
  for (const bytesPerMs of rates) estimator.recordTransfer(bytesPerMs * 20, 20, 0);
  return estimator.bytesPerMs;
}

test('assumes 10 Mbit/s before a measurement', () => {
  expect(estimateBytesPerMs([])).toBe(1250);
});

test('ignores a stall and the burst after it', () => {
  expect(estimateBytesPerMs([5000, 5000, 5000, 50, 90_000])).toBe(5000);
});

test('follows a lasting drop after three samples', () => {
  expect(estimateBytesPerMs([5000, 5000, 5000, 5000, 5000, 250, 250, 250])).toBe(250);
});

test('only doubles for acknowledgements that arrive together', () => {
  const estimator = new BandwidthEstimator();
  estimator.recordTransfer(2048, 0, 0);

  expect(estimator.bytesPerMs).toBe(2500);
});

test('stays finite when transfers take no time', () => {
  const estimator = new BandwidthEstimator();
  estimator.recordTransfer(1_000_000, 0, 0);

  expect(estimator.bytesPerMs).toBe(125_000);
});
