import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addChatOrigin, removeChatOrigin } from '../../api/channels';
import type { ChannelOverview } from '../../api/generated';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSession } from '../../hooks/useSession';
import { IconButton, ListCard, ListItem, Section, useToast } from '../ui';
import { ChatOriginSheet } from './ChatOriginSheet';

interface Props {
  origins: string[];
  onAdded: (overview: ChannelOverview) => void;
  onRemoved: () => Promise<void>;
}

export function ChatOriginsSection({ origins, onAdded, onRemoved }: Props): ReactElement {
  const { t } = useTranslation(['channels', 'common']);
  const { http } = useSession();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function addOrigin(origin: string): Promise<void> {
    onAdded(await addChatOrigin(http, origin));
  }

  async function removeOrigin(origin: string): Promise<void> {
    await removeChatOrigin(http, origin);
    await onRemoved();
    showToast({
      message: t('origins.removed', { website: formatOrigin(origin) }),
      action: { label: t('common:undo'), onPress: () => void addOrigin(origin).catch(showErrorToast) },
    });
  }

  return (
    <Section title={t('origins.title')} footnote={t('origins.footnote')}>
      <ListCard>
        {origins.map((origin) => (
          <ListItem
            key={origin}
            icon="web"
            tone="neutral"
            // Zero-width spaces let a long host name wrap before a dot.
            title={formatOrigin(origin).replace(/\./g, '\u200B.')}
            trailing={
              <IconButton
                icon="trash-can-outline"
                label={t('origins.remove', { website: formatOrigin(origin) })}
                onPress={() => void removeOrigin(origin).catch(showErrorToast)}
              />
            }
          />
        ))}
        <ListItem
          icon="plus"
          title={t('origins.add')}
          titleColor="primary"
          hasChevron={false}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && <ChatOriginSheet onSubmit={addOrigin} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}

function formatOrigin(origin: string): string {
  return origin.replace('https://', '');
}
