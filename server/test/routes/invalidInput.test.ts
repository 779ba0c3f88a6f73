import { expect, it } from 'vitest';
import { rateLimits } from '../../src/db/schema/rateLimits.ts';
import { createLogger } from '../../src/logger.ts';
import { OPERATIONS, seedExampleValues } from '../support/operations.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer({ logger: createLogger('silent') });
const { manager, sendRequest } = await seedExampleValues(server);

const UNUSUAL_VALUES = [
  null,
  '',
  'a\0b',
  `%_'"\\;--:*&|!(`,
  '😀'.repeat(900),
  -1,
  2 ** 40,
  [['nested']],
  { constructor: 'x' },
  '0000-01-01',
  '9999-12-31',
  '9999-12-31T23:59:59-12:00',
  '00000000-0000-0000-0000-000000000000',
];

it.each(OPERATIONS.filter((operation) => operation.inputs.length > 0))(
  '$name answers no input with a 500',
  async (operation) => {
    const failures = [];
    for (const { name } of operation.inputs) {
      for (const value of UNUSUAL_VALUES) {
        // A 429 would hide what the handler does with the value.
        await server.db.delete(rateLimits);
        const { status } = await sendRequest(manager.api, operation, { [name]: value });
        if (status >= 500) failures.push({ name, value });
      }
    }

    expect(failures).toEqual([]);
  },
);
