import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useSessionStore } from '../../hooks/useSession';
import { selectDraft } from '../../store/draftStore';
import type { RowTag } from './rowContent';

/** At most one tag for a reply that exists only on this device, so that it is not forgotten. */
export function useUnsentTags(conversationId: string): RowTag[] {
  const { t } = useTranslation('inbox');
  const statuses = useSessionStore(
    'outbox',
    useShallow((state) =>
      state.messages
        .filter((message) => message.conversationId === conversationId)
        .map(({ status }) => status),
    ),
  );
  const hasDraft = useSessionStore('drafts', (state) => {
    const { replyBody, photoUris } = selectDraft(state, conversationId);
    return replyBody.trim() !== '' || photoUris.length > 0;
  });

  if (statuses.includes('failed')) return [{ label: t('row.notSent'), tone: 'danger', icon: 'alert-circle' }];
  if (statuses.length > 0) return [{ label: t('row.sendPending'), tone: 'info', icon: 'clock-outline' }];
  return hasDraft ? [{ label: t('row.draft'), tone: 'info', icon: 'pencil' }] : [];
}
