import { createStore, type StoreApi } from 'zustand';
import { getCall, listActiveCalls, postCallAction, postCallback } from '../api/calls';
import { getConversation } from '../api/conversations';
import type { Call } from '../api/generated';
import { ignoreError } from '../utils/ignoreError';
import type { StoreContext, SyncedState } from './storeContext';

interface CallState extends SyncedState {
  /** The dealership's calls in progress, and the last ones that ended. Never cached: it is stale at once. */
  callsById: Readonly<Record<string, Call>>;
  /** Keeps the higher `version`, because responses and events can arrive in either order. */
  upsertCall: (call: Call) => void;
  startCallback: (conversationId: string) => Promise<Call>;
  declineCall: (call: Call) => void;
  sendCallToAi: (callId: string) => Promise<void>;
}

/** A screen can still be showing a call after its end. */
const RETAINED_ENDED_COUNT = 100;

function selectActiveCalls(state: CallState): Call[] {
  return Object.values(state.callsById).filter((call) => call.status !== 'ended');
}

/** Includes a call for which the AI is ringing staff. */
export function isLiveAiCall(call: Call): boolean {
  return call.status !== 'ended' && call.handledBy === 'ai';
}

export function selectLiveAiCalls(state: CallState): Call[] {
  return Object.values(state.callsById).filter(isLiveAiCall);
}

/** The call that `userId` placed, answered or took over, on any of their phones. */
export function selectOwnCall(state: CallState, userId: string): Call | undefined {
  return selectActiveCalls(state).find((call) => call.staffId === userId);
}

/** A phone that is on a call does not ring. Neither does an offline one, which would never be told to stop. */
export function selectRingingCall(state: CallState, userId: string, isOffline: boolean): Call | undefined {
  if (isOffline || selectOwnCall(state, userId)) return undefined;
  return selectActiveCalls(state).find((call) => call.ringingUserIds.includes(userId));
}

export function createCallStore({ http, userId, getStores }: StoreContext): StoreApi<CallState> {
  /** A call names its customer only through its conversation, which may be older than the inbox's pages. */
  async function loadConversation({ conversationId }: Call): Promise<void> {
    const { conversationsById, upsertConversations } = getStores().conversations.getState();
    if (!conversationsById[conversationId])
      upsertConversations([await getConversation(http, conversationId)]);
  }

  return createStore<CallState>((set, get) => {
    function setCall(call: Call): void {
      const callsById = { ...get().callsById, [call.id]: call };
      const endedCalls = Object.values(callsById).filter(({ status }) => status === 'ended');
      for (const { id } of endedCalls.slice(0, -RETAINED_ENDED_COUNT)) delete callsById[id];
      set({ callsById });
    }

    function upsertCall(call: Call): void {
      if (call.version > (get().callsById[call.id]?.version ?? 0)) setCall(call);
      if (call.status !== 'ended') loadConversation(call).catch(ignoreError);
    }

    return {
      callsById: {},
      upsertCall,
      async startCallback(conversationId) {
        const call = await postCallback(http, conversationId);
        upsertCall(call);
        return call;
      },
      declineCall(call) {
        // This phone stops ringing even if the request fails; the call then goes on to its timeout.
        setCall({ ...call, ringingUserIds: call.ringingUserIds.filter((id) => id !== userId) });
        postCallAction(http, call.id, 'decline').then(upsertCall, ignoreError);
      },
      sendCallToAi: async (callId) => upsertCall(await postCallAction(http, callId, 'send-to-ai')),
      async resync() {
        const activeCalls = await listActiveCalls(http);
        const endedCalls = selectActiveCalls(get()).filter(
          ({ id }) => !activeCalls.some((call) => call.id === id),
        );
        activeCalls.forEach(upsertCall);
        await Promise.all(endedCalls.map(async ({ id }) => upsertCall(await getCall(http, id))));
      },
      applyEvent(event) {
        if (event.type === 'call.updated') upsertCall(event.call);
      },
    };
  });
}
