// smpp and split-sms ship no types. These declare the parts of their documented APIs that are in use.

declare module 'smpp' {
  import type { EventEmitter } from 'node:events';
  import type { Server } from 'node:net';

  export interface ShortMessage {
    /** A Buffer when `data_coding` names an encoding that the library does not decode. */
    message: string | Buffer;
    /** One Buffer per information element of the user data header. */
    udh?: Buffer[];
  }

  export interface Pdu {
    command: string;
    command_status: number;
    message_id?: string;
    source_addr?: string;
    source_addr_ton?: number;
    destination_addr?: string;
    dest_addr_ton?: number;
    esm_class?: number;
    short_message?: ShortMessage;
    message_payload?: ShortMessage;
    sar_msg_ref_num?: number;
    sar_total_segments?: number;
    sar_segment_seqnum?: number;
    receipted_message_id?: string;
    message_state?: number;
    isResponse(): boolean;
    response(parameters?: { command_status?: number; message_id?: string }): Pdu;
  }

  export interface Session extends EventEmitter {
    /** Returns false when the socket is not writable. */
    send(pdu: Pdu, onResponse?: (response: Pdu) => void): boolean;
    close(): void;
    destroy(): void;
  }

  type CommandStatusName =
    | 'ESME_ROK'
    | 'ESME_RINVBNDSTS'
    | 'ESME_RINVDSTADR'
    | 'ESME_RINVMSGLEN'
    | 'ESME_RMSGQFUL'
    | 'ESME_RSYSERR'
    | 'ESME_RTHROTTLED'
    | 'ESME_RX_T_APPN';

  const smpp: Record<CommandStatusName, number> & {
    PDU: new (command: string, parameters?: object) => Pdu;
    /** Passes its options on to `net.connect`. */
    connect(options: { url: string; noDelay: boolean }): Session;
    createServer(onSession: (session: Session) => void): Server;
    ENCODING: Record<'SMSC_DEFAULT' | 'UCS2', number>;
    ESM_CLASS: Record<'MC_DELIVERY_RECEIPT', number>;
    MESSAGE_STATE: Record<'DELIVERED' | 'EXPIRED' | 'DELETED' | 'UNDELIVERABLE' | 'REJECTED', number>;
    NPI: Record<'ISDN', number>;
    REGISTERED_DELIVERY: Record<'FINAL', number>;
    TON: Record<'INTERNATIONAL', number>;
  };
  export default smpp;
}

declare module 'split-sms' {
  export function split(text: string): { characterSet: 'GSM' | 'Unicode'; parts: { content: string }[] };
}
