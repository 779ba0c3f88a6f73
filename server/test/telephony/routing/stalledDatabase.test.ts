import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../../../src/logger.ts';
import { ROUTING_TIMEOUT_MS } from '../../../src/telephony/routing/inboundCall.ts';
import { createTestDealership } from '../../support/dealerships.ts';
import { WAIT_OPTIONS } from '../timeouts.ts';
import { APP_OFFER, DESK_NUMBER, isAudioForwarded, startCallTestServer } from './testCalls.ts';

const { server, appAudio, fireTimeout, receiveCall, startAiCall } = await startCallTestServer({
  logger: createLogger('silent'),
});

/** Blocks every query of `tableName` until `unlockTable` is called or the test ends. */
async function lockTable(tableName) {
  const client = await server.db.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; lock table ${tableName}`);

  async function hasBlockedQuery() {
    const { rowCount } = await client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return rowCount > 0;
  }
  return {
    waitForBlockedQuery: () => vi.waitUntil(hasBlockedQuery, WAIT_OPTIONS),
    unlockTable: () => client.query('rollback'),
  };
}

describe.each([
  ['finding the dealership', 'dealerships'],
  ['recording the call', 'messages'],
  ['preparing to ring staff', 'rate_limits'],
])('when the database stalls while %s', (_, tableName) => {
  async function receiveStalledCall() {
    const dealership = await createTestDealership(server, { deskNumber: DESK_NUMBER });
    const { waitForBlockedQuery, unlockTable } = await lockTable(tableName);
    const handle = receiveCall(dealership);
    onTestFinished(() => unlockTable().then(() => handle.waitForStatus('ended')));
    await waitForBlockedQuery();
    return { ...handle, unlockTable };
  }

  it('the call is rejected at the timeout', async () => {
    const { leg } = await receiveStalledCall();

    fireTimeout(ROUTING_TIMEOUT_MS);

    expect(await leg.waitForAnswer()).toBe(false);
  });

  it('the rejected call is flagged once the database responds', async () => {
    const { leg, unlockTable, waitForStatus, getConversation } = await receiveStalledCall();
    fireTimeout(ROUTING_TIMEOUT_MS);
    await leg.waitForEnd();

    await unlockTable();

    expect(await waitForStatus('ended')).toMatchObject({ handledBy: 'missed', endReason: 'failed' });
    expect(await getConversation()).toMatchObject({ needsAttention: true });
  });
});

it("connects a takeover while the write of the AI's summary is stalled", async () => {
  appAudio.connectsImmediately = false;
  const { advisor, path, leg } = await startAiCall();
  await advisor.api.post(`${path}/take-over`).send(APP_OFFER).expect(200);
  const [appLeg] = appAudio.legs;
  await lockTable('messages');

  await appLeg.answer();

  await expect.poll(() => isAudioForwarded(leg, appLeg), WAIT_OPTIONS).toBe(true);
});
