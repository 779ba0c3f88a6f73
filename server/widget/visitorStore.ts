import type { ChatMessageInput } from '../src/schemas/webChat.ts';

interface VisitorState {
  /** The secret that identifies this visitor's chat to the server. */
  token: string;
  view: 'form' | 'chat' | 'textConfirmation';
  /** 0 while the panel is closed. */
  panelOpenedAtMs: number;
  name: string;
  phone: string;
  draft: string;
  unsentMessages: ChatMessageInput[];
  lastReadSequence: number;
}

export interface VisitorStore {
  readonly state: Readonly<VisitorState>;
  updateState(changes: Partial<VisitorState>): void;
}

/** `crypto.randomUUID` is unavailable on pages served over HTTP. */
export function createRandomId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(20));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Keeps the visitor's state in localStorage so that it survives a reload. */
export function createVisitorStore(dealershipId: string): VisitorStore {
  const storageKey = `lanebell-chat:${dealershipId}`;
  const state: VisitorState = {
    token: createRandomId(),
    view: 'form',
    panelOpenedAtMs: 0,
    name: '',
    phone: '',
    draft: '',
    unsentMessages: [],
    lastReadSequence: 0,
  };
  accessStorage((storage) => Object.assign(state, JSON.parse(storage.getItem(storageKey) ?? '{}')));

  return {
    state,
    updateState(changes) {
      // Re-reading first keeps this tab from overwriting a chat that was started in another one.
      accessStorage((storage) => Object.assign(state, JSON.parse(storage.getItem(storageKey) ?? '{}')));
      Object.assign(state, changes);
      accessStorage((storage) => storage.setItem(storageKey, JSON.stringify(state)));
    },
  };
}

function accessStorage(operation: (storage: Storage) => unknown): void {
  try {
    operation(localStorage);
  } catch {
    // The browser blocks site data, so the chat lasts until the page is reloaded.
  }
}
