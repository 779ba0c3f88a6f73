import { expect, it, vi } from 'vitest';
import { formatLargeTsvector } from '../../../src/services/search/tsvector.ts';

it('lets other callbacks run while it tokenizes many texts', async () => {
  const texts = Array.from({ length: 50 }, () => ({ field: 'message', text: 'brake pads '.repeat(100) }));
  const otherCallback = vi.fn();
  setImmediate(otherCallback);

  await formatLargeTsvector(texts);

  expect(otherCallback).toHaveBeenCalledOnce();
});
