import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { concatenatedTexts } from '../../../src/db/schema/concatenatedTexts.ts';
import { decryptValue } from '../../../src/utils/encryption.ts';
import { createMessagingFixture } from '../../support/messaging.ts';
import { startTestServer } from '../../support/testServer.ts';

const server = await startTestServer();
let fixture;

beforeEach(async () => {
  fixture = await createMessagingFixture(server);
});

/** Delivers the parts at `indexes`, in that order, as segments of one text. */
async function receiveSegments(parts, indexes, reference = 7) {
  for (const index of indexes) {
    const segment = { reference, segmentCount: parts.length, sequenceNumber: index + 1 };
    await fixture.receiveText(parts[index], { segment });
  }
}

async function listBodies() {
  return (await fixture.listMessages()).map((message) => message.body);
}

async function getStoredSegments() {
  const [text] = await server.db
    .select()
    .from(concatenatedTexts)
    .where(eq(concatenatedTexts.dealershipId, fixture.dealership.id));
  return text.segments;
}

describe('reassembling a concatenated SMS', () => {
  it('joins shuffled and repeated segments into the original text', async () => {
    // Splitting every 7 UTF-16 code units also splits emoji between segments.
    const deliveries = fc
      .string({
        unit: fc.constantFrom('a', 'é', 'ñ', ' ', '\n', '車', '🚗', '👍🏽'),
        minLength: 8,
        maxLength: 20,
      })
      .map((text) => text.match(/.{1,7}/gs))
      .chain((parts) => {
        const indexes = [...parts.keys(), ...parts.keys()];
        return fc.tuple(fc.constant(parts), fc.shuffledSubarray(indexes, { minLength: indexes.length }));
      });
    const expectedBodies = [];

    await fc.assert(
      fc.asyncProperty(deliveries, async ([parts, indexes]) => {
        await receiveSegments(parts, indexes, expectedBodies.length);
        expectedBodies.push(parts.join(''));

        expect(await listBodies()).toEqual(expectedBodies);
      }),
      { seed: 20270108, numRuns: 15, endOnFailure: true },
    );
  });

  it('joins segments that arrive at the same time', async () => {
    const parts = ['one ', 'two ', 'three'];

    await Promise.all([0, 1, 2].map((index) => receiveSegments(parts, [index])));

    expect(await listBodies()).toEqual(['one two three']);
  });

  it('shows nothing while a segment is outstanding', async () => {
    await receiveSegments(['one ', 'two'], [0]);

    await server.runJobs();

    expect(await fixture.listConversations()).toEqual([]);
  });

  it('shows the rest after the timeout when a segment never comes', async () => {
    await receiveSegments(['one', 'two', 'three', 'four'], [0, 3]);

    await server.runDelayedJobs();

    expect(await listBodies()).toEqual(['one […] four']);
  });

  it('fills the gap when the segment comes after the timeout', async () => {
    const parts = ['one ', 'two ', 'three'];
    await receiveSegments(parts, [0, 2]);
    await server.runDelayedJobs();

    await receiveSegments(parts, [1]);

    expect(await listBodies()).toEqual(['one two three']);
  });

  it('keeps apart two texts that use the same reference', async () => {
    await receiveSegments(['first ', 'text'], [0, 1]);

    await receiveSegments(['second ', 'text'], [0, 1]);

    expect(await listBodies()).toEqual(['first text', 'second text']);
  });

  it('masks a card number that spans two segments', async () => {
    await receiveSegments(['Card 4111 1111 ', '1111 1111'], [0, 1]);

    expect(await listBodies()).toEqual(['Card •••• •••• •••• 1111']);
  });

  it('masks the digits beside a gap, which can be most of a card number', async () => {
    await receiveSegments(['RO 10442, card 4111 1111 1111 11', '11'], [0]);

    await server.runDelayedJobs();

    expect(await listBodies()).toEqual(['RO 10442, card •••• •••• •••• •• […] ']);
  });

  it("stores a waiting segment encrypted with the server's secret", async () => {
    await receiveSegments(['Card 4111 1111 ', '1111 1111'], [0]);

    const [{ content }] = await getStoredSegments();
    await expect(decryptValue(server.context.config.tokenSecret, content)).resolves.toBe('Card 4111 1111 ');
    await expect(decryptValue('another secret', content)).rejects.toThrow();
  });

  it('keeps no segment content once the text is complete', async () => {
    await receiveSegments(['one ', 'two'], [0, 1]);

    expect(await getStoredSegments()).toMatchObject([{ content: '' }, { content: '' }]);
  });
});
