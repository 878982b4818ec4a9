import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
export const PHONE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/phone');
export const MODULES_DIRECTORY = path.join(PHONE_DIRECTORY, 'modules');
export const DRIVERS_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'e2e/native/drivers');
