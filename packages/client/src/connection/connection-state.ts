export type ConnectionFailure =
  'unreachable' | 'noNetwork' | 'localNetworkDenied' | 'identityChanged' | 'revoked';

export type ConnectionStatus =
  | { type: 'connecting' }
  | { type: 'connected'; address: string }
  /** `attempt` counts from 1. */
  | { type: 'reconnecting'; attempt: number; maxAttemptCount: number }
  | { type: 'failed'; reason: ConnectionFailure };
