import { once } from 'node:events';
import smpp from 'smpp';

export const SMSC_CREDENTIALS = { SMPP_SYSTEM_ID: 'lanebell', SMPP_PASSWORD: 'secret' };

/** A carrier's SMSC on 127.0.0.1, speaking SMPP over a real socket. */
export async function startSmscPeer() {
  const peer = {
    url: '',
    bindRequests: [],
    /** The accepted `submit_sm` PDUs, each with the `message_id` that it was given. */
    submissions: [],
    /** Each entry is the `command_status` of one upcoming `submit_sm_resp`. */
    queuedSubmitStatuses: [],
    /** Requests with these commands get no response. */
    ignoredCommands: new Set(),
    /** Sends a `deliver_sm` and resolves with the `command_status` of its response. */
    deliverPdu: (parameters) =>
      new Promise((resolve) => {
        server.sessions.at(-1).deliver_sm(parameters, (response) => resolve(response.command_status));
      }),
    dropConnections: () => server.sessions.forEach((session) => session.destroy()),
    async stop() {
      peer.dropConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };

  function getResponseParameters(pdu) {
    if (pdu.command === 'bind_transceiver') {
      peer.bindRequests.push(pdu);
      return { command_status: pdu.password === SMSC_CREDENTIALS.SMPP_PASSWORD ? 0 : smpp.ESME_RINVPASWD };
    }
    if (pdu.command !== 'submit_sm') return {};
    if (peer.queuedSubmitStatuses.length > 0) return { command_status: peer.queuedSubmitStatuses.shift() };

    const messageId = `0A${peer.submissions.length}`;
    peer.submissions.push({ ...pdu, message_id: messageId });
    return { message_id: messageId };
  }

  const server = smpp.createServer((session) => {
    session.on('error', () => session.destroy());
    session.on('pdu', (pdu) => {
      if (pdu.isResponse() || peer.ignoredCommands.has(pdu.command)) return;
      session.send(pdu.response(getResponseParameters(pdu)));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  peer.url = `smpp://127.0.0.1:${server.address().port}`;
  return peer;
}

/** The `deliver_sm` parameters of a text between two E.164 numbers. */
export function createTextParameters({ from, to, body }) {
  return {
    source_addr_ton: smpp.TON.INTERNATIONAL,
    source_addr: from.slice(1),
    dest_addr_ton: smpp.TON.INTERNATIONAL,
    destination_addr: to.slice(1),
    short_message: body,
  };
}
