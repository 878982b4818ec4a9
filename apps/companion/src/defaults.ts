import envPaths from 'env-paths';

export const DEFAULT_PORT = 47_820;

export function getDataDirectory(): string {
  return envPaths('remote-mac', { suffix: '' }).data;
}
