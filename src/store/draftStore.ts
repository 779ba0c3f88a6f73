import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { StoreContext } from './storeContext';

// A note has its own text, so that switching modes can never turn it into a reply to the customer.
const DraftSchema = z.object({
  replyBody: z.string(),
  photoUris: z.array(z.string()),
  noteBody: z.string(),
  isNote: z.boolean(),
});

type Draft = z.infer<typeof DraftSchema>;

interface DraftState {
  draftsByConversationId: Record<string, Draft>;
  updateDraft: (conversationId: string, changes: Partial<Draft>) => void;
}

const EMPTY_DRAFT: Draft = { replyBody: '', photoUris: [], noteBody: '', isNote: false };

export function selectDraft(state: DraftState, conversationId: string): Draft {
  return state.draftsByConversationId[conversationId] ?? EMPTY_DRAFT;
}

export function selectNonEmptyDrafts({ draftsByConversationId }: DraftState): Record<string, Draft> {
  return Object.fromEntries(
    Object.entries(draftsByConversationId).filter(
      ([, draft]) => draft.replyBody || draft.noteBody || draft.photoUris.length > 0,
    ),
  );
}

export function createDraftStore({ unsentStorage }: StoreContext): StoreApi<DraftState> {
  const store = createStore<DraftState>((set, get) => ({
    draftsByConversationId: unsentStorage.read('drafts', z.record(z.string(), DraftSchema)) ?? {},
    updateDraft(conversationId, changes) {
      const draft = { ...selectDraft(get(), conversationId), ...changes };
      set({ draftsByConversationId: { ...get().draftsByConversationId, [conversationId]: draft } });
    },
  }));
  unsentStorage.persist('drafts', store, selectNonEmptyDrafts);
  return store;
}
