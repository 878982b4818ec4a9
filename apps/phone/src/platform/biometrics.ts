import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { Biometrics } from '../services';

export const biometrics: Biometrics = {
  async getMethodName() {
    if (!(await isEnrolledAsync())) return null;
    // Android lists the sensors that the device has, not the one that is enrolled.
    if (Platform.OS === 'android') return 'biometrics';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'Face ID' : 'Touch ID';
  },

  async authenticateUser(reason) {
    const result = await authenticateAsync({ promptMessage: reason });
    if (result.success) return 'succeeded';
    // No error code decides this: a lockout or a denied permission must not open the lock.
    return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'unavailable' : 'failed';
  },
};
