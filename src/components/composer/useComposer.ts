import type { Conversation } from '../../api/generated';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { usePlatform } from '../../platform';
import { selectDraft } from '../../store/draftStore';
import { useTypingSignal } from './useTypingSignal';

export interface ComposerState {
  /** The text of the note or of the reply, whichever is being written. */
  body: string;
  isNote: boolean;
  characterLimit: number;
  canSend: boolean;
  setBody: (body: string) => void;
  setIsNote: (isNote: boolean) => void;
  sendDraft: () => void;
}

const MAX_TEXT_LENGTH = 1600;
const MAX_EMAIL_OR_NOTE_LENGTH = 10_000;

export function useComposer(
  { id: conversationId, replyKind }: Conversation,
  onSend: () => void,
): ComposerState {
  const { stores } = useSession();
  const { haptics } = usePlatform();
  const signalTyping = useTypingSignal(conversationId);
  const draft = useSessionStore('drafts', (state) => selectDraft(state, conversationId));
  const updateDraft = useSessionStore('drafts', (state) => state.updateDraft);

  const { isNote } = draft;
  const body = isNote ? draft.noteBody : draft.replyBody;
  const photoUris = isNote ? [] : draft.photoUris;
  const characterLimit = isNote || replyKind === 'email' ? MAX_EMAIL_OR_NOTE_LENGTH : MAX_TEXT_LENGTH;

  return {
    body,
    isNote,
    characterLimit,
    canSend: (body.trim() !== '' || photoUris.length > 0) && body.length <= characterLimit,
    setBody(newBody) {
      updateDraft(conversationId, isNote ? { noteBody: newBody } : { replyBody: newBody });
      if (!isNote && newBody !== '') signalTyping();
    },
    setIsNote: (newIsNote) => updateDraft(conversationId, { isNote: newIsNote }),
    sendDraft() {
      // The second tap of a double tap can arrive before the render that disables the button.
      if (selectDraft(stores.drafts.getState(), conversationId) !== draft) return;
      stores.outbox.getState().enqueueMessage({ conversationId, body: body.trim(), isNote, photoUris });
      updateDraft(conversationId, isNote ? { noteBody: '' } : { replyBody: '', photoUris: [] });
      haptics.trigger('impact');
      onSend();
    },
  };
}
