import { useState } from 'react';
import type { Conversation } from '../../api/generated';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { usePlatform } from '../../platform';
import type { PhotoSource } from '../../platform/media';
import { selectDraft } from '../../store/draftStore';
import { ignoreError } from '../../utils/ignoreError';

export const MAX_PHOTO_COUNT = 5;

export type PhotoError =
  'unsupportedChannel' | 'limitReached' | 'cameraDenied' | 'libraryDenied' | 'pickerFailed';

interface DraftPhotos {
  uris: string[];
  error: PhotoError | null;
  isPicking: boolean;
  /** Returns whether a photo can be added, and sets `error` if not. */
  checkCanAdd: () => boolean;
  addPhotos: (source: PhotoSource) => void;
  removePhoto: (index: number) => void;
  clearError: () => void;
}

export function useDraftPhotos({ id: conversationId, channel }: Conversation): DraftPhotos {
  const { drafts } = useSession().stores;
  const { photoPicker, haptics } = usePlatform();
  const uris = useSessionStore('drafts', (state) => selectDraft(state, conversationId).photoUris);
  const [error, setError] = useState<PhotoError | null>(null);

  const picker = useSubmit(
    async (source: PhotoSource) => {
      const result = await photoPicker.pickPhotos(source, MAX_PHOTO_COUNT - uris.length);
      if (result.status === 'denied') return setError(`${source}Denied`);
      // The draft may have changed while the photos were being resized.
      const { photoUris } = selectDraft(drafts.getState(), conversationId);
      drafts.getState().updateDraft(conversationId, { photoUris: [...photoUris, ...result.uris] });
    },
    () => setError('pickerFailed'),
  );

  function findAddError(): PhotoError | null {
    if (channel === 'webchat') return 'unsupportedChannel';
    return uris.length >= MAX_PHOTO_COUNT ? 'limitReached' : null;
  }

  return {
    uris,
    error,
    isPicking: picker.isSubmitting,
    checkCanAdd() {
      const addError = findAddError();
      setError(addError);
      if (addError) haptics.trigger('error');
      return addError === null;
    },
    addPhotos: picker.submit,
    removePhoto(removedIndex) {
      const removedUri = uris[removedIndex];
      drafts
        .getState()
        .updateDraft(conversationId, { photoUris: uris.filter((_uri, index) => index !== removedIndex) });
      setError(null);
      if (removedUri) photoPicker.deletePhoto(removedUri).catch(ignoreError);
    },
    clearError: () => setError(null),
  };
}
