import { HostInputError, MAX_CUSTOM_ADDRESS_COUNT } from '@remote-mac/client';

import { EMPTY_NAME_MESSAGE } from '../../ui/problems';

const MESSAGES: Record<HostInputError['reason'], string> = {
  emptyName: EMPTY_NAME_MESSAGE,
  invalidAddress:
    'Enter a private address with no port, such as 100.88.12.7, or a name that ends in .local or .ts.net.',
  tooManyAddresses: `You can add up to ${MAX_CUSTOM_ADDRESS_COUNT} addresses. Remove one first.`,
};

export function describeHostInputError(error: unknown): string | undefined {
  return error instanceof HostInputError ? MESSAGES[error.reason] : undefined;
}
