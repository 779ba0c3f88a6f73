import { onTestFinished, vi } from 'vitest';
import { createTestDealership } from '../../support/dealerships.ts';
import { startProductionServer } from '../../support/serverProcess.ts';
import { createResponse, getHeader } from '../../telephony/sip/sipMessages.ts';
import { findFreeUdpPort, openUdpSocket } from '../../telephony/udpSockets.ts';
import { startSoftphone, WAIT_OPTIONS } from './softphone.ts';

/** Stands in for the carrier: passes the server's requests, unchanged, to the phone that their To header names. */
async function startTrunkRelay(serverPort, phones) {
  const socket = await openUdpSocket();
  const relayedMessages = [];
  socket.on('message', (datagram, { port }) => {
    const message = datagram.toString();
    const phone = phones.find(({ number }) => getHeader(message, 'To').includes(number));
    if (port !== serverPort) {
      socket.send(datagram, serverPort, '127.0.0.1');
    } else if (phone) {
      relayedMessages.push({ to: phone.number, message });
      socket.send(datagram, phone.sipPort, '127.0.0.1');
    } else {
      socket.send(createResponse(message, message.startsWith('OPTIONS') ? 200 : 404), port, '127.0.0.1');
    }
  });
  return { port: socket.address().port, relayedMessages };
}

/** Starts the production entry with a SIP trunk on the loopback address, and one dealership. */
export async function startTelephoneNetwork({
  settings = {},
  variables = {},
  createDealership = createTestDealership,
} = {}) {
  const phones = [];
  const sipPort = await findFreeUdpPort();
  const relay = await startTrunkRelay(sipPort, phones);
  const server = await startProductionServer({
    SIP_TRUNK_HOST: '127.0.0.1',
    SIP_TRUNK_PORT: String(relay.port),
    SIP_PORT: String(sipPort),
    TELEPHONY_BIND_ADDRESS: '127.0.0.1',
    TELEPHONY_PUBLIC_ADDRESS: '127.0.0.1',
    ...variables,
  });
  onTestFinished(() => server.stop());
  const dealership = await createDealership(server, settings);
  const getResource = async (path) => (await dealership.manager.api.get(path).expect(200)).body;

  async function addPhone(options) {
    const phone = await startSoftphone(options);
    phones.push(phone);
    return phone;
  }

  async function callDealership(phoneOptions) {
    const phone = await addPhone(phoneOptions);
    phone.sendCommand('dial', `sip:${dealership.dealershipNumber}@127.0.0.1:${sipPort}`);
    const call = await vi.waitUntil(async () => (await getResource('/calls/active')).items[0], WAIT_OPTIONS);
    return { phone, callId: call.id };
  }

  function waitForCall(callId, matches) {
    return vi.waitUntil(
      () => getResource(`/calls/${callId}`).then((call) => matches(call) && call),
      WAIT_OPTIONS,
    );
  }
  const waitForStatus = (callId, status) => waitForCall(callId, (call) => call.status === status);

  return {
    server,
    dealership,
    relayedMessages: relay.relayedMessages,
    getResource,
    addPhone,
    callDealership,
    waitForCall,
    waitForStatus,
  };
}

/** Hours of 08:00 to 18:00 every day, in a time zone where it is now `localHour`: the server's clock is real. */
export function createScheduleAtHour(localHour) {
  const offsetHours = ((localHour - new Date().getUTCHours() + 36) % 24) - 12;
  return {
    // The sign of an Etc/GMT zone is the opposite of its UTC offset.
    timezone: `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`,
    businessHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open: '08:00', close: '18:00' })),
  };
}
