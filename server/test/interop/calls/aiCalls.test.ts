import { expect, it, onTestFinished } from 'vitest';
import { startFakeSpeechServer } from '../../fakes/fakeSpeechServer.ts';
import { CUSTOMER_PHONE } from '../../support/conversations.ts';
import { signInStaffMember } from '../../support/dealerships.ts';
import { spawnServer } from '../../support/serverProcess.ts';
import { callAfterHours } from './afterHoursCall.ts';
import { WAIT_OPTIONS } from './softphone.ts';
import { createScheduleAtHour, startTelephoneNetwork } from './telephoneNetwork.ts';

it('acceptance check 8: an after-hours caller books an oil change in Spanish', async () => {
  const speechServer = await startFakeSpeechServer({ spokenLanguage: 'es' });
  onTestFinished(() => speechServer.close());
  const { phone, callId, speakUtterance, waitForStatus } = await callAfterHours({
    variables: { TRANSCRIPTION_URL: speechServer.transcriptionUrl },
  });

  await speakUtterance('Hola, me llamo Lucía Herrera y necesito un cambio de aceite para mi Honda CR-V 2019');
  await speakUtterance('La primera');
  await speakUtterance('Sí, por favor');
  phone.sendCommand('hangup');

  const call = await waitForStatus(callId, 'ended');
  expect(call).toMatchObject({
    appointments: [{ serviceName: 'Oil change', bookedBy: 'ai' }],
    transcript: expect.stringContaining('necesito un cambio de aceite'),
  });
  expect(call.turns.at(-1)).toMatchObject({ speaker: 'ai', language: 'es' });
});

it('acceptance check 9: the AI answers when nobody has after overflowRingSec', async () => {
  const settings = { ...createScheduleAtHour(12), overflowRingSec: 20 };
  const { callDealership, waitForStatus } = await startTelephoneNetwork({ settings });

  const { phone, callId } = await callDealership({ number: CUSTOMER_PHONE });
  await phone.waitForEvent('CALL_ESTABLISHED');

  const call = await waitForStatus(callId, 'withAi');
  const ringDurationSec = (Date.parse(call.answeredAt) - Date.parse(call.startedAt)) / 1000;
  expect(call.aiReason).toBe('overflow');
  expect(ringDurationSec).toBeCloseTo(20, -1);
});

it('a call goes on after hold and resume', async () => {
  const { phone, callId, pressOfferedKey, waitForStatus } = await callAfterHours();
  const countSdpAnswers = () => phone.listEvents().filter(({ type }) => type === 'CALL_REMOTE_SDP').length;

  phone.sendCommand('hold');
  await expect.poll(countSdpAnswers, WAIT_OPTIONS).toBe(2);
  phone.sendCommand('resume');
  await expect.poll(countSdpAnswers, WAIT_OPTIONS).toBe(3);
  await pressOfferedKey(/book a service visit, press (\d)/);

  expect((await waitForStatus(callId, 'withAi')).turns.at(-1).text).toMatch(/oil change/i);
});

it('a restart after a crash closes and flags the call, and keeps its turns', async () => {
  const { server, dealership, callId, pressOfferedKey } = await callAfterHours();
  await pressOfferedKey(/book a service visit, press (\d)/);

  process.kill(server.logEntries[0].pid, 'SIGKILL');
  const restartedServer = await spawnServer(server.variables);
  onTestFinished(() => restartedServer.stop());

  const { api } = await signInStaffMember({ ...server, url: restartedServer.url }, dealership.manager);
  const { body: call } = await api.get(`/calls/${callId}`);
  expect(call).toMatchObject({ status: 'ended', endReason: 'interrupted', turns: { length: 3 } });
  expect((await api.get(`/conversations/${call.conversationId}`)).body.needsAttention).toBe(true);
});
