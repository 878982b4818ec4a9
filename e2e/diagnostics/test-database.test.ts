import { expect, it } from 'vitest';

import { createTestDatabase } from './test-database';

it('says what to start and how to set the address when DATABASE_URL is missing', async () => {
  await expect(createTestDatabase('')).rejects.toThrow(
    /DATABASE_URL is not set.*PostgreSQL.*export DATABASE_URL=/s,
  );
});
