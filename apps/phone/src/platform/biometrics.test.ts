import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  ['a match', { success: true }, SecurityLevel.BIOMETRIC_STRONG, 'succeeded'],
  [
    'a cancellation',
    { success: false, error: 'user_cancel' },
    SecurityLevel.BIOMETRIC_STRONG,
    'failed',
  ],
  [
    'disabled biometrics with a passcode',
    { success: false, error: 'not_available' },
    SecurityLevel.SECRET,
    'failed',
  ],
  [
    'a device without a passcode',
    { success: false, error: 'not_enrolled' },
    SecurityLevel.NONE,
    'unavailable',
  ],
])('reports %s', async (_, result, enrolledLevel, expectedOutcome) => {
  authenticateAsync.mockResolvedValue(result);
  getEnrolledLevelAsync.mockResolvedValue(enrolledLevel);

  expect(await biometrics.authenticateUser('Unlock')).toBe(expectedOutcome);
});
